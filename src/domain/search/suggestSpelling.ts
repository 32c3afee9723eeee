import { splitWords } from './normalizeSearchText';
import { findKnownWord } from './resolveWord';
import { runSearch } from './runSearch';
import type { SearchIndex } from './searchIndex';
import { measureEditCost } from './editCost';

const MAX_EDIT_COUNT = 3;
const MAX_COST_PER_LETTER = 0.3;

/** Proposes a query that has results, with bolder corrections than search makes by itself. */
export function suggestSpelling(
  index: SearchIndex,
  query: string,
  isVisible?: (id: string) => boolean,
): string | undefined {
  const words = splitWords(query);
  const corrections = words.map(word =>
    findKnownWord(word, index.lexicon).length > 0 ? word : findClosestWord(index, word),
  );
  if (!corrections.some(word => word && !words.includes(word))) return undefined;

  const suggestion = corrections
    .flatMap(word => (word ? (index.spellings.get(word) ?? word) : []))
    .join(' ');
  return runSearch(index, suggestion, isVisible).ids.length > 0 ? suggestion : undefined;
}

function findClosestWord({ lexicon, spellings }: SearchIndex, word: string): string | undefined {
  // With as many edits as `word` has letters, every short word would be a candidate.
  const maxEditCount = Math.min(MAX_EDIT_COUNT, word.length - 1);
  const [closest] = [...lexicon.getTree(word).fuzzyGet(word, maxEditCount).keys()]
    .filter(candidate => spellings.has(candidate))
    .map(candidate => ({ candidate, cost: measureEditCost(word, candidate) }))
    .filter(({ cost }) => cost <= word.length * MAX_COST_PER_LETTER)
    .sort((a, b) => a.cost - b.cost);
  return closest?.candidate;
}
