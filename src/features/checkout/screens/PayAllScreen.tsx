import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { TitleBar } from '@/components/TitleBar';
import type { Line } from '@/data/api/schema';
import { useHomeQuery } from '@/data/queries/home';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { PayAllConfirmation } from '../components/PayAllConfirmation';

export function PayAllScreen() {
  const homeQuery = useHomeQuery();
  const dueLines = homeQuery.data?.lines.filter(line => line.amountDueFils > 0) ?? [];
  // The list is fixed once it is known, so that a line stays on screen after it is paid.
  const [linesToPay, setLinesToPay] = useState<Line[]>();
  if (!linesToPay && dueLines.length > 0) setLinesToPay(dueLines);

  if (linesToPay) return <PayAllConfirmation lines={linesToPay} />;
  return (
    <ScreenLayout header={<TitleBar kind="close" title={t('bills.payAll.title')} />}>
      <QueryContent query={homeQuery} skeleton={<SkeletonList rowCount={3} />}>
        {() => (
          <EmptyState
            icon={CircleCheck}
            title={t('bills.payAll.allPaidTitle')}
            message={t('bills.payAll.allPaidMessage')}
          >
            <Button label={t('common.done')} onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
