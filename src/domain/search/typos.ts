import { measureEditCost } from './editCost';
import type { Lexicon } from './lexicon';
import { isArabicWord, splitAffixes, type AffixSplit } from './morphology';
import type { Candidate } from './tokens';

const MIN_WORD_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const SETTLED_CONFIDENCE = 0.78;
const COST_PENALTY = 1.5;
const AFFIX_PENALTY = 0.03;

/** Finds the words of which `word` may be a mistyping. Likely slips in long words rank first. */
export function correctTypo(word: string, lexicon: Lexicon): Candidate[] {
  const forms = listBareForms(word);
  const corrections = forms.flatMap(form =>
    rateNeighbors(form, listCloseNeighbors(form.stem, lexicon), lexicon),
  );

  // Looking two edits away takes ten times as long, so it is the last resort.
  const [wholeForm] = forms;
  const isSettled = corrections.some(({ confidence }) => confidence >= SETTLED_CONFIDENCE);
  if (
    isSettled ||
    !wholeForm ||
    wholeForm.stem.length < MIN_LENGTH_FOR_TWO_EDITS ||
    /\d/.test(word)
  ) {
    return corrections;
  }
  const farNeighbors = [...lexicon.getTree(wholeForm.stem).fuzzyGet(wholeForm.stem, 2).keys()];
  return [...corrections, ...rateNeighbors(wholeForm, farNeighbors, lexicon)];
}

/** Splits off the article and each common suffix. The first form lacks only the article. */
function listBareForms(word: string): AffixSplit[] {
  const splits = isArabicWord(word)
    ? splitAffixes(word, ['', 'ال', 'بال', 'وال', 'لل'], ['', 'ي', 'ه', 'ات'])
    : splitAffixes(word, [''], ['', 's', 'ed', 'ing']);
  return splits
    .filter(({ prefix, suffix }) => prefix === splits.at(-1)?.prefix || suffix === '')
    .filter(({ prefix, stem }) => prefix.length + stem.length >= MIN_WORD_LENGTH)
    .sort((a, b) => b.prefix.length - a.prefix.length);
}

function listCloseNeighbors(word: string, lexicon: Lexicon): string[] {
  // The tree counts a transposition as two edits.
  const transpositions = [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
  return [...lexicon.getTree(word).fuzzyGet(word, 1).keys(), ...transpositions];
}

function rateNeighbors(
  { prefix, stem, suffix }: AffixSplit,
  neighbors: string[],
  lexicon: Lexicon,
): Candidate[] {
  const affixLength = prefix.length + suffix.length;
  return neighbors.flatMap(neighbor => {
    const lexeme = lexicon.getLexeme(neighbor);
    if (!lexeme || neighbor.length < MIN_WORD_LENGTH) return [];
    // An affix that was typed correctly counts as half of its letters.
    const length = Math.max(stem.length, neighbor.length) + affixLength / 2;
    const costPerLetter = measureEditCost(prefix + stem, prefix + neighbor) / length;
    return {
      lexeme,
      confidence: 1 - COST_PENALTY * costPerLetter - (affixLength > 0 ? AFFIX_PENALTY : 0),
    };
  });
}
