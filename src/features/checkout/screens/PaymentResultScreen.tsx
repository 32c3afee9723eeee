import { useLocalSearchParams } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { TitleBar } from '@/components/TitleBar';
import { t } from '@/i18n';
import { useCheckoutStore } from '../checkoutStore';
import { CardActionResult } from '../components/CardActionResult';
import { FailedResult } from '../components/FailedResult';
import { PendingResult } from '../components/PendingResult';
import { SucceededResult } from '../components/SucceededResult';
import { UnconfirmedResult } from '../components/UnconfirmedResult';
import { usePaymentProgress } from '../hooks/usePaymentProgress';

export function PaymentResultScreen() {
  const { key } = useLocalSearchParams<{ key: string }>();
  const { query, attempt, hasTimedOut } = usePaymentProgress(key);
  const intent = useCheckoutStore(state => state.intentsByKey[key]);
  const transaction = query.data;

  if (transaction?.status === 'succeeded') return <SucceededResult transaction={transaction} />;
  if (transaction?.status === 'failed')
    return <FailedResult transaction={transaction} intent={intent} />;
  if (transaction?.actionUrl) {
    return (
      <CardActionResult
        idempotencyKey={key}
        transaction={transaction}
        actionUrl={transaction.actionUrl}
      />
    );
  }
  if (transaction) return <PendingResult payment={transaction} hasTimedOut={hasTimedOut} />;
  if (attempt && !query.isFetched) {
    const { request, targetMsisdn } = attempt;
    return <PendingResult payment={{ amountFils: request.quotedTotalFils, targetMsisdn }} />;
  }
  if (attempt) {
    return (
      <UnconfirmedResult
        attempt={attempt}
        notFoundAt={query.isSuccess ? query.dataUpdatedAt : undefined}
      />
    );
  }
  return (
    <ScreenLayout header={<TitleBar kind="close" />}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {() => (
          <EmptyState
            icon={Compass}
            tone="info"
            title={t('shell.notFoundTitle')}
            message={t('shell.notFoundMessage')}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
