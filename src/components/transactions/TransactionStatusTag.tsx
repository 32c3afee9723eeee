import type { Transaction } from '@/data/api/schema';
import { t } from '@/i18n';
import { StatusTag } from '../StatusTag';
import { getDisplayStatus, STATUS_ICONS } from './transactionLabels';

export function TransactionStatusTag({ transaction }: { transaction: Transaction }) {
  const status = getDisplayStatus(transaction);
  return (
    <StatusTag tone={STATUS_ICONS[status].tone} label={t(`transactions.statuses.${status}`)} />
  );
}
