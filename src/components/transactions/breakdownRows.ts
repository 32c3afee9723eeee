import type { Transaction } from '@/data/api/schema';
import { formatFils, formatSignedFils } from '@/domain/money/amount';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import type { ValueRowProps } from '../ValueRow';
import { describePaymentMethod } from './transactionLabels';

type BalanceEffect = Pick<Transaction, 'debtRepaidFils' | 'creditedFils' | 'balanceAfterFils'>;

/** What a quote or a transaction does to the user's own line. */
export function listBalanceEffectRows({
  debtRepaidFils,
  creditedFils,
  balanceAfterFils,
}: BalanceEffect): ValueRowProps[] {
  const rows: ValueRowProps[] = [];
  if (debtRepaidFils) {
    rows.push({
      label: t('transactions.debtRepaid'),
      value: isolateLtr(formatFils(-debtRepaidFils)),
    });
  }
  if (creditedFils) {
    // Only a billed line has no balance afterwards.
    const label = t(
      balanceAfterFils === undefined ? 'transactions.creditForNextBill' : 'transactions.credited',
    );
    rows.push({ label, value: isolateLtr(formatSignedFils(creditedFils)), color: 'primary' });
  }
  if (balanceAfterFils !== undefined) {
    rows.push({ label: t('transactions.newBalance'), value: formatFils(balanceAfterFils) });
  }
  return rows;
}

export function listFeeRows({
  amountFils,
  feeFils,
}: Pick<Transaction, 'amountFils' | 'feeFils'>): ValueRowProps[] {
  if (feeFils === 0) return [];
  return [
    { label: t('transactions.amount'), value: formatFils(amountFils) },
    { label: t('transactions.fee'), value: formatFils(feeFils) },
  ];
}

/** The figures of a transaction, for its result, its detail and its receipt. */
export function listBreakdownRows(transaction: Transaction): ValueRowProps[] {
  const totalRow = {
    label: getTotalLabel(transaction),
    value: formatFils(transaction.amountFils + transaction.feeFils),
  };
  const effectRows = transaction.status === 'failed' ? [] : listBalanceEffectRows(transaction);
  return [...listFeeRows(transaction), totalRow, ...effectRows];
}

function getTotalLabel(transaction: Transaction): string {
  const method = describePaymentMethod(transaction);
  if (transaction.type === 'renewal_deferred') return t('transactions.owed');
  if (!method || transaction.status !== 'succeeded') return t('transactions.total');
  if (transaction.type === 'refund') return t('transactions.returnedTo', { method });
  if (transaction.method === 'balance') return t('transactions.paidFromBalance');
  if (transaction.method === 'external') return t('transactions.paidThrough', { method });
  return t('transactions.paidWith', { method });
}
