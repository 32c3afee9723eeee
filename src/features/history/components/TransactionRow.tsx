import { router } from 'expo-router';

import { CardSlice } from '@/components/CardSlice';
import { TransactionItem } from '@/components/transactions/TransactionItem';
import type { Line, Transaction } from '@/data/api/schema';
import { RepeatButton } from '@/features/checkout';

interface TransactionRowProps {
  transaction: Transaction;
  lines: Line[];
  isFirst: boolean;
  isLast: boolean;
}

export function TransactionRow({ transaction, lines, isFirst, isLast }: TransactionRowProps) {
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <TransactionItem
        transaction={transaction}
        lines={lines}
        omitsYear
        action={<RepeatButton transaction={transaction} />}
        onPress={() => router.navigate(`/transactions/${transaction.id}`)}
      />
    </CardSlice>
  );
}
