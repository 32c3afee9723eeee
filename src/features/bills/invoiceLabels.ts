import { describePaymentMethod } from '@/components/transactions/transactionLabels';
import type { Invoice, Transaction } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { isPartPaid } from '@/domain/invoices/amounts';
import { countDaysUntil } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatDayAndMonth, formatFullDate, formatWithPattern } from '@/i18n/dates';

const MAX_COUNTDOWN_DAYS = 7;

export const TREND_TONES = { more: 'warning', less: 'primary', same: 'neutral' } as const;

export function getTrend(differenceFils: number): keyof typeof TREND_TONES {
  if (differenceFils === 0) return 'same';
  return differenceFils > 0 ? 'more' : 'less';
}

export function describeInvoiceStatus(invoice: Invoice): { label: string; tone: Tone } {
  const label = t(`bills.statuses.${invoice.status}`);
  if (invoice.status === 'paid') return { label, tone: 'primary' };
  if (invoice.pendingFils === invoice.remainingFils)
    return { label: t('bills.paymentPending'), tone: 'info' };
  if (invoice.status === 'overdue') return { label, tone: 'error' };
  return { label: isPartPaid(invoice) ? t('bills.partPaid') : label, tone: 'warning' };
}

/** When the invoice was paid, or when it is due. */
export function describeDeadline({ status, paidAt, dueDate }: Invoice): string {
  if (paidAt) return t('bills.paidOn', { date: formatDayAndMonth(paidAt) });
  if (status === 'paid') return t('bills.noCharges');
  const dayCount = countDaysUntil(dueDate);
  const date = formatDayAndMonth(dueDate);
  if (dayCount < 0) return t('bills.wasDueOn', { date });
  if (dayCount === 0) return t('bills.dueToday');
  if (dayCount <= MAX_COUNTDOWN_DAYS) return t('bills.dueInDays', { count: dayCount });
  return t('bills.dueOn', { date });
}

/** "1–31 Dec 2026", or "15 Nov – 14 Dec 2026". */
export function formatPeriod({ month, periodStart, periodEnd }: Invoice): string {
  const startPattern = periodEnd.startsWith(month) ? 'D–' : 'D MMM – ';
  return formatWithPattern(periodStart, startPattern) + formatFullDate(periodEnd);
}

/** Where the money of a payment on an invoice came from. */
export function describePaymentSource(transaction: Transaction): string {
  const { type, method } = transaction;
  if (type === 'bill_payment' && method === 'balance') return t('bills.invoice.fromCredit');
  const methodLabel = type === 'refund' ? undefined : describePaymentMethod(transaction);
  return methodLabel ?? t(`transactions.types.${type}`);
}
