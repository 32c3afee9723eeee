import { router } from 'expo-router';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from '@/components/Card';
import { TransactionItem } from '@/components/transactions/TransactionItem';
import type { Line, Transaction } from '@/data/api/schema';
import { RADII } from '@/design-system/metrics';
import { RepeatButton } from '@/features/checkout';

interface TransactionRowProps {
  transaction: Transaction;
  lines: Line[];
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a month's card. The list recycles rows, so the card cannot be their parent. */
export function TransactionRow({ transaction, lines, isFirst, isLast }: TransactionRowProps) {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      <TransactionItem
        transaction={transaction}
        lines={lines}
        action={<RepeatButton transaction={transaction} />}
        onPress={() => router.navigate(`/transactions/${transaction.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create(theme => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderStartStartRadius: RADII.card,
    borderStartEndRadius: RADII.card,
  },
  last: { borderBottomWidth: 1, borderEndStartRadius: RADII.card, borderEndEndRadius: RADII.card },
}));
