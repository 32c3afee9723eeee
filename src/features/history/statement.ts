import { describeNumber } from '@/components/lines/lineLabels';
import type { ValueRowProps } from '@/components/ValueRow';
import { downloadBytes } from '@/data/api/download';
import type { Line } from '@/data/api/schema';
import {
  fetchAllTransactions,
  fetchTransactionSummary,
  type TransactionFilter,
} from '@/data/queries/transactions';
import type { BinaryDocument, PrintableDocument } from '@/device/documents';
import { getStatementRange, type DateRange } from '@/domain/history/periods';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import type { HistoryFilter } from './hooks/useHistoryFilter';
import { renderStatement } from './statementDocument';

interface StatementRequest {
  filter: TransactionFilter & DateRange;
  /** The filter in words, apart from its dates. */
  filterRows: ValueRowProps[];
  lines: Line[];
}

export function buildStatementRequest(
  historyFilter: HistoryFilter,
  lines: Line[],
): StatementRequest {
  const { filter, selection, line, today } = historyFilter;
  const valuesByLabel = {
    [t('history.filters.line')]: line
      ? describeNumber(line.msisdn, lines)
      : t('history.filters.allLines'),
    [t('history.filters.type')]:
      selection.category && t(`history.categories.${selection.category}`),
    [t('history.filters.status')]: filter.status && t(`transactions.statuses.${filter.status}`),
    [t('history.statement.search')]: filter.search && isolateLtr(filter.search),
  };
  return {
    filter: { ...filter, ...getStatementRange(filter, today) },
    filterRows: Object.entries(valuesByLabel).flatMap(([label, value]) =>
      value ? [{ label, value }] : [],
    ),
    lines,
  };
}

export async function loadCsvStatement({ filter }: StatementRequest): Promise<BinaryDocument> {
  const bytes = await downloadBytes('/v1/statement', filter);
  return { fileName: buildFileName(filter, 'csv'), mimeType: 'text/csv', bytes };
}

export async function loadPdfStatement({
  filter,
  filterRows,
  lines,
}: StatementRequest): Promise<PrintableDocument> {
  const [summary, transactions] = await Promise.all([
    fetchTransactionSummary(filter),
    fetchAllTransactions(filter),
  ]);
  return {
    fileName: buildFileName(filter, 'pdf'),
    html: renderStatement({ range: filter, filterRows, summary, transactions, lines }),
  };
}

function buildFileName({ from, to }: DateRange, extension: string): string {
  return `Sila-statement-${from}-to-${to}.${extension}`;
}
