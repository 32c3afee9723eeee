import { getLineName } from '@/components/lines/lineLabels';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { useInvoicesQuery } from '@/data/queries/invoices';
import { isBilled } from '@/domain/lines/lineType';
import { findInvoices, matchesLine } from '@/domain/search/accountRecords';
import { parseCommand } from '@/domain/search/parseCommand';
import { toConceptTerm } from '@/domain/search/vocabulary/concepts';
import { describeCommand } from '../describeCommand';
import type { SearchResult } from '../searchResults';
import { useCatalogSearch } from './useCatalogSearch';

/** Searches the catalog, the user's lines and the active line's invoices, and reads a command. */
export function useSearch(query: string, activeLine: Line | undefined) {
  const lines = useLines();
  const billedLineId = activeLine && isBilled(activeLine.type) ? activeLine.id : undefined;
  const invoices = useInvoicesQuery(billedLineId).data ?? [];
  const {
    index,
    terms,
    results: catalogResults,
    ...catalogSearch
  } = useCatalogSearch(query, {
    lineType: activeLine?.type,
  });

  const lineResults = lines
    .filter(line => matchesLine(query, toNamedLine(line)))
    .map((item): SearchResult => ({ kind: 'line', item }));
  const invoiceResults = findInvoices(query, invoices, terms.has(toConceptTerm('bill'))).map(
    (item): SearchResult => ({ kind: 'invoice', item }),
  );
  // "December bill" asks for an invoice, whereas "bill" asks first for the actions.
  const results =
    invoiceResults.length < invoices.length
      ? [...lineResults, ...invoiceResults, ...catalogResults]
      : [...lineResults, ...catalogResults, ...invoiceResults];

  const command = index && parseCommand(query, lines.map(toNamedLine), index.lexicon);
  return {
    ...catalogSearch,
    results,
    command: command && describeCommand(command, lines, activeLine),
  };
}

function toNamedLine(line: Line) {
  return { msisdn: line.msisdn, name: getLineName(line) };
}
