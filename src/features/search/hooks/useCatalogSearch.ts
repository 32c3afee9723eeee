import type { LineType } from '@/data/api/schema';
import { highlightMatches } from '@/domain/search/highlightMatches';
import { runSearch, type SearchOutcome } from '@/domain/search/runSearch';
import type { DocumentKind } from '@/domain/search/searchDocuments';
import { suggestSpelling } from '@/domain/search/suggestSpelling';
import { mapVisibleResults } from '../searchResults';
import { useSearchIndex } from './useSearchIndex';

const NO_OUTCOME: SearchOutcome = { ids: [], terms: new Set() };

/** Searches what a line of `lineType` may see, or only the documents of one `kind`. */
export function useCatalogSearch(
  query: string,
  { lineType, kind }: { lineType?: LineType; kind?: DocumentKind },
) {
  const { index, catalog, ...status } = useSearchIndex();
  const resultsById = mapVisibleResults(catalog, lineType);
  const isVisible = (id: string) =>
    kind ? resultsById.get(id)?.kind === kind : resultsById.has(id);
  const { ids, terms } = index ? runSearch(index, query, isVisible) : NO_OUTCOME;

  return {
    ...status,
    index,
    terms,
    results: ids.flatMap(id => resultsById.get(id) ?? []),
    suggestion: index && ids.length === 0 ? suggestSpelling(index, query, isVisible) : undefined,
    highlightText: (text: string) =>
      index ? highlightMatches(text, terms, index.lexicon) : [{ text, isMatch: false }],
  };
}
