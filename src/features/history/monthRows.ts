import type { Transaction } from '@/data/api/schema';
import { MONTH_FORMAT, toAmmanTime } from '@/domain/time/calendar';

export type MonthRow =
  | { kind: 'heading'; key: string; month: string }
  | {
      kind: 'transaction';
      key: string;
      transaction: Transaction;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens sorted transactions into list rows, with a heading before each month in Amman. */
export function buildMonthRows(transactions: Transaction[]): MonthRow[] {
  const months = transactions.map(({ createdAt }) => toAmmanTime(createdAt).format(MONTH_FORMAT));
  return transactions.flatMap((transaction, index): MonthRow[] => {
    const month = months[index]!;
    const isFirst = month !== months[index - 1];
    const isLast = month !== months[index + 1];
    const row: MonthRow = {
      kind: 'transaction',
      key: transaction.id,
      transaction,
      isFirst,
      isLast,
    };
    return isFirst ? [{ kind: 'heading', key: month, month }, row] : [row];
  });
}
