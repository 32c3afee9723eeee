import type { Line, Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { formatFils } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatTimestamp } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { renderDocument, renderFigures, renderValueTable } from '../documents/documentLayout';
import { useShareDocument } from '../documents/useShareDocument';
import { listBreakdownRows } from './breakdownRows';
import { listPartyRows } from './partyRows';
import {
  describeFailure,
  getAppliedInvoiceTitle,
  getDisplayStatus,
  getTransactionTitle,
  STATUS_ICONS,
} from './transactionLabels';

/** Shares a PDF of the transaction. It needs no connection. */
export function useShareReceipt(transaction: Transaction) {
  const lines = useLines();
  return useShareDocument(() => ({
    fileName: `Sila-${transaction.reference}.pdf`,
    html: renderReceipt(transaction, lines),
  }));
}

function renderReceipt(transaction: Transaction, lines: Line[]): string {
  const status = getDisplayStatus(transaction);
  const isProofOfPayment = status === 'succeeded';
  const sections = [
    renderFigures([
      {
        label: getTransactionTitle(transaction),
        value: formatJod(transaction.amountFils + transaction.feeFils),
      },
      {
        label: t('transactions.status'),
        value: t(`transactions.statuses.${status}`),
        color: STATUS_ICONS[status].tone,
      },
    ]),
    renderValueTable([
      { label: t('transactions.reference'), value: transaction.reference },
      { label: t('transactions.date'), value: formatTimestamp(transaction.createdAt) },
      ...listPartyRows(transaction, lines),
    ]),
    renderValueTable(listBreakdownRows(transaction), t('transactions.receipt.amounts')),
  ];
  if (transaction.appliedInvoices) {
    const invoiceRows = transaction.appliedInvoices.map(invoice => ({
      label: joinParts(getAppliedInvoiceTitle(invoice), invoice.number),
      value: formatFils(invoice.appliedFils),
    }));
    sections.push(renderValueTable(invoiceRows, t('transactions.receipt.invoices')));
  }
  return renderDocument({
    title: t(isProofOfPayment ? 'transactions.receipt.title' : 'transactions.receipt.recordTitle'),
    subtitle: transaction.reference,
    sections,
    note: describeFailure(transaction),
  });
}
