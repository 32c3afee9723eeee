import {
  renderDocument,
  renderFigures,
  renderValueTable,
} from '@/components/documents/documentLayout';
import { getLineName } from '@/components/lines/lineLabels';
import {
  describeCounterpart,
  describePaymentMethod,
  getBalanceDirection,
  getDisplayStatus,
  getTransactionTitle,
  STATUS_ICONS,
} from '@/components/transactions/transactionLabels';
import type { ValueRowProps } from '@/components/ValueRow';
import type { Line, Transaction, TransactionSummary } from '@/data/api/schema';
import { lightColors } from '@/design-system/colors';
import type { DateRange } from '@/domain/history/periods';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { formatFils, formatSignedFils } from '@/domain/money/amount';
import { isolateLtr, joinParts } from '@/domain/text/bidi';
import { groupThousands } from '@/domain/text/digits';
import { markup, type Markup } from '@/domain/text/markup';
import { t } from '@/i18n';
import { formatMonth, formatFullDate, formatWithPattern } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { describeMonthTotal } from './monthLabels';
import { buildMonthRows } from './monthRows';
import { formatDateRange } from './periodLabels';
import { MEASURES } from './spending';

interface StatementContent {
  range: DateRange;
  filterRows: ValueRowProps[];
  summary: TransactionSummary;
  transactions: Transaction[];
  lines: Line[];
}

export function renderStatement(content: StatementContent): string {
  const { range, filterRows, summary } = content;
  const figures = [
    ...MEASURES.map(measure => ({
      label: t(`history.totals.${measure}`),
      value: formatJod(summary[measure]),
    })),
    { label: t('history.totals.count'), value: groupThousands(summary.transactionCount) },
  ];
  return renderDocument({
    title: t('history.statement.title'),
    subtitle: formatDateRange(range),
    sections: [
      renderFigures(figures),
      renderValueTable(filterRows),
      renderTransactionTable(content),
    ],
    note: t('history.totals.note'),
  });
}

function renderTransactionTable({ summary, transactions, lines }: StatementContent): Markup {
  const rows = buildMonthRows(transactions).map(row =>
    row.kind === 'heading'
      ? renderMonthRow(row.month, summary)
      : renderTransactionRow(row.transaction, lines),
  );
  return markup`
    <table class="compact">
      <thead>
        <tr>
          <th>${t('transactions.date')}</th>
          <th>${t('history.statement.description')}</th>
          <th>${t('transactions.line')}</th>
          <th>${t('transactions.reference')}</th>
          <th>${t('transactions.status')}</th>
          <th class="value nowrap">${t('history.statement.amount')}</th>
        </tr>
      </thead>
      <tbody>${rows}</tbody>
    </table>`;
}

function renderMonthRow(month: string, summary: TransactionSummary): Markup {
  const total = summary.months.find(candidate => candidate.month === month);
  return markup`
    <tr class="group">
      <th colspan="3">${formatMonth(month)}</th>
      <th colspan="3" class="value">${total && describeMonthTotal(total)}</th>
    </tr>`;
}

function renderTransactionRow(transaction: Transaction, lines: Line[]): Markup {
  const line = lines.find(candidate => candidate.id === transaction.lineId);
  const status = getDisplayStatus(transaction);
  const details = joinParts(describePaymentMethod(transaction), describeCounterpart(transaction));
  return markup`
    <tr>
      <td class="nowrap">
        ${formatFullDate(transaction.createdAt)}
        <p class="secondary">${formatWithPattern(transaction.createdAt, 'h:mm A')}</p>
      </td>
      <td>${getTransactionTitle(transaction)}<p class="secondary">${details}</p></td>
      <td>
        <bdi>${line && getLineName(line)}</bdi>
        <p class="secondary">${line && formatMsisdn(line.msisdn)}</p>
      </td>
      <td class="nowrap">${transaction.reference}</td>
      <td style="color: ${lightColors[STATUS_ICONS[status].tone]}">
        ${t(`transactions.statuses.${status}`)}
      </td>
      <td class="value">${renderAmount(transaction)}</td>
    </tr>`;
}

function renderAmount(transaction: Transaction): Markup | string {
  const totalFils = transaction.amountFils + transaction.feeFils;
  if (transaction.status === 'failed') {
    return markup`<s class="secondary">${formatFils(totalFils)}</s>`;
  }
  const direction = getBalanceDirection(transaction);
  if (direction === 0) return formatFils(totalFils);
  return isolateLtr(formatSignedFils(direction * totalFils));
}
