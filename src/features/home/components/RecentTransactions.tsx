import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { LinkButton } from '@/components/LinkButton';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import { TransactionItem } from '@/components/transactions/TransactionItem';
import type { Line, Transaction } from '@/data/api/schema';
import { RepeatButton } from '@/features/checkout';
import { t } from '@/i18n';

export function RecentTransactions({
  transactions,
  lines,
}: {
  transactions: Transaction[];
  lines: Line[];
}) {
  return (
    <ListSection
      title={t('home.recentActivity')}
      trailing={
        transactions.length > 0 && (
          <LinkButton label={t('common.seeAll')} onPress={() => router.navigate('/transactions')} />
        )
      }
    >
      {transactions.length === 0 && (
        <ListItem
          leading={<TintedIcon icon={History} tone="neutral" />}
          title={t('home.noActivityTitle')}
          subtitle={t('home.noActivityMessage')}
        />
      )}
      {transactions.map(transaction => (
        <TransactionItem
          key={transaction.id}
          transaction={transaction}
          lines={lines}
          action={<RepeatButton transaction={transaction} />}
          onPress={() => router.navigate(`/transactions/${transaction.id}`)}
        />
      ))}
    </ListSection>
  );
}
