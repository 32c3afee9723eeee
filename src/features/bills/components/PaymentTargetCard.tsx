import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import type { Invoice, Line } from '@/data/api/schema';
import { sumField } from '@/domain/invoices/amounts';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { PendingPaymentBanner } from './PendingPaymentBanner';

export interface PaymentTarget {
  line: Line;
  /** Undefined for the line's whole amount due. */
  invoiceId: string | undefined;
  /** Newest first. */
  openInvoices: Invoice[];
  debtFils: number;
  payableFils: number;
}

export function PaymentTargetCard({
  target: { line, openInvoices, debtFils },
}: {
  target: PaymentTarget;
}) {
  const maskAmounts = useAmountMask();
  return (
    <>
      <ListSection>
        <ListItem
          leading={<LineAvatar type={line.type} />}
          title={describeInvoices(openInvoices)}
          subtitle={describeNumber(line.msisdn, [line])}
        />
      </ListSection>
      <PendingPaymentBanner pendingFils={sumField(openInvoices, 'pendingFils')} />
      {debtFils > 0 && (
        <Banner
          tone="info"
          message={maskAmounts(t('bills.debtNotice', { amount: formatJod(debtFils) }))}
        />
      )}
    </>
  );
}

function describeInvoices(invoices: Invoice[]): string {
  const [invoice] = invoices;
  if (!invoice) return t('home.amountDue');
  if (invoices.length > 1) return t('bills.form.openInvoices', { count: invoices.length });
  return t('transactions.monthInvoice', { month: formatMonth(invoice.month) });
}
