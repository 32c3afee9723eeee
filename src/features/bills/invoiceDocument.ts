import {
  renderDocument,
  renderFigures,
  renderValueTable,
} from '@/components/documents/documentLayout';
import type { InvoiceDetail, InvoicePayment, Line } from '@/data/api/schema';
import { downloadInvoicePdf } from '@/data/queries/invoices';
import type { BinaryDocument, PrintableDocument } from '@/device/documents';
import { formatFils } from '@/domain/money/amount';
import { isolateLtr, joinParts } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatMonth, formatFullDate } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { groupByCategory, type CategoryGroup } from './categories';
import { listInvoiceFacts } from './invoiceFacts';
import { describePaymentSource, describeInvoiceStatus } from './invoiceLabels';

/** The operator's PDF, or the app's own bill summary where there is none. */
export async function loadInvoiceDocument(
  detail: InvoiceDetail,
  line: Line | undefined,
): Promise<BinaryDocument | PrintableDocument> {
  const { id, number, hasPdf } = detail.invoice;
  // An invoice number may contain a path separator.
  const fileName = `Sila-bill-${number.replace(/[^\w-]+/g, '-')}.pdf`;
  if (!hasPdf) return { fileName, html: renderBillSummary(detail, line) };
  return { fileName, mimeType: 'application/pdf', bytes: await downloadInvoicePdf(id) };
}

function renderBillSummary({ invoice, items, payments }: InvoiceDetail, line: Line | undefined) {
  const { amountFils, remainingFils } = invoice;
  const status = describeInvoiceStatus(invoice);
  return renderDocument({
    title: t('bills.invoice.summaryTitle'),
    subtitle: joinParts(formatMonth(invoice.month), status.label),
    sections: [
      renderFigures([
        { label: t('bills.invoice.total'), value: formatJod(amountFils) },
        { label: t('bills.invoice.paid'), value: formatJod(amountFils - remainingFils) },
        {
          label: t('bills.invoice.remaining'),
          value: formatJod(remainingFils),
          color: status.tone,
        },
      ]),
      renderValueTable(listInvoiceFacts(invoice, line)),
      ...groupByCategory(items).map(renderCategory),
      ...(payments.length > 0 ? [renderPayments(payments)] : []),
    ],
    note: t('bills.invoice.summaryNote'),
  });
}

function renderCategory({ category, items }: CategoryGroup) {
  const rows = items.map(({ label, amountFils }) => ({
    label: localizeText(label),
    value: isolateLtr(formatFils(amountFils)),
  }));
  return renderValueTable(rows, t(`bills.invoice.categories.${category}`));
}

function renderPayments(payments: InvoicePayment[]) {
  const rows = payments.map(({ transaction, appliedFils }) => ({
    label: joinParts(
      formatFullDate(transaction.createdAt),
      describePaymentSource(transaction),
      transaction.reference,
    ),
    value: isolateLtr(formatFils(appliedFils)),
  }));
  return renderValueTable(rows, t('bills.invoice.payments'));
}
