import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { t } from '@/i18n';

export function InvoiceNotFound() {
  return (
    <ScreenLayout header={<TitleBar title={t('bills.invoice.title')} />}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('bills.invoice.notFoundTitle')}
        message={t('history.detail.notFoundMessage')}
      >
        <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenLayout>
  );
}
