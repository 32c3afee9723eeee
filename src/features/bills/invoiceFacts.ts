import { describeNumber } from '@/components/lines/lineLabels';
import type { ValueRowProps } from '@/components/ValueRow';
import type { Invoice, Line } from '@/data/api/schema';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/dates';
import { formatPeriod } from './invoiceLabels';

/** What identifies an invoice, for its screen and its summary document. */
export function listInvoiceFacts(invoice: Invoice, line: Line | undefined): ValueRowProps[] {
  const rows = [
    { label: t('bills.invoice.number'), value: isolateLtr(invoice.number) },
    { label: t('bills.invoice.period'), value: formatPeriod(invoice) },
    { label: t('bills.invoice.dueDate'), value: formatFullDate(invoice.dueDate) },
  ];
  if (!line) return rows;
  return [{ label: t('bills.invoice.line'), value: describeNumber(line.msisdn, [line]) }, ...rows];
}
