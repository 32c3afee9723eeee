import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { TitleBar } from '@/components/TitleBar';
import type { Transaction } from '@/data/api/schema';
import { useTransactionQuery } from '@/data/queries/transactions';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { PhraseEditor } from '../components/PhraseEditor';
import { useTemplateForm } from '../hooks/useTemplateForm';

export function NewTemplateScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useTransactionQuery(transactionId);
  if (query.data?.repeatable) return <TemplateForm transaction={query.data} />;

  return (
    <ScreenLayout header={<Header />}>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {() => (
          <EmptyState
            icon={Repeat}
            tone="neutral"
            title={t('repeats.notRepeatableTitle')}
            message={t('repeats.notRepeatableMessage')}
          >
            <Button
              label={t('repeats.addFromHistory')}
              onPress={() => router.replace('/transactions')}
            />
          </EmptyState>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function TemplateForm({ transaction }: { transaction: Transaction }) {
  const { editorProps, saveButtonProps } = useTemplateForm(transaction, navigateBack);
  return (
    <ScreenLayout header={<Header />} footer={<Button {...saveButtonProps} />}>
      <PhraseEditor {...editorProps} />
    </ScreenLayout>
  );
}

function Header() {
  return <TitleBar kind="close" title={t('repeats.saveAsRepeat')} />;
}
