import { areAdjacentKeys } from './keyboardLayout';

const VOWELS = 'aeiouyاويء';
// Letters that sound alike. The last group has the neighbours of ة, ى and ؤ, after normalization.
const SIMILAR_LETTERS =
  'aeiouy ckq csz bp fv gj mn ضظذز دذض سصث تطث قكغ جغق هتا حه اءع يء هوير'.split(' ');

const COSTS = {
  transposition: 0.45,
  likelySlip: 0.55,
  missingConsonant: 0.65,
  otherEdit: 1.05,
  otherFirstLetter: 0.35,
};

/** The optimal string alignment distance, with lower costs for the slips that people make most. */
export function measureEditCost(typed: string, intended: string): number {
  // Only the part between the common start and the common end needs to be aligned.
  let start = 0;
  while (start < typed.length && typed[start] === intended[start]) start++;
  let typedEnd = typed.length;
  let intendedEnd = intended.length;
  while (
    Math.min(typedEnd, intendedEnd) > start &&
    typed[typedEnd - 1] === intended[intendedEnd - 1]
  ) {
    typedEnd--;
    intendedEnd--;
  }

  const costs = new Map<number, number>();
  function getCostFrom(i: number, j: number): number {
    if (i > typedEnd || j > intendedEnd) return Infinity;
    if (i === typedEnd && j === intendedEnd) return 0;
    const key = i * (intendedEnd + 1) + j;
    const isTransposed = typed[i] === intended[j + 1] && typed[i + 1] === intended[j];
    const cost =
      costs.get(key) ??
      Math.min(
        getCostFrom(i + 1, j + 1) + getSubstitutionCost(typed.charAt(i), intended.charAt(j)),
        getCostFrom(i + 1, j) + getExtraLetterCost(typed, i),
        getCostFrom(i, j + 1) +
          (isWeakLetter(intended, j) ? COSTS.likelySlip : COSTS.missingConsonant),
        isTransposed ? getCostFrom(i + 2, j + 2) + COSTS.transposition : Infinity,
      );
    costs.set(key, cost);
    return cost;
  }
  return getCostFrom(start, start) + (start === 0 ? COSTS.otherFirstLetter : 0);
}

function getSubstitutionCost(typed: string, intended: string): number {
  if (typed === intended) return 0;
  const isLikely =
    areAdjacentKeys(typed, intended) ||
    SIMILAR_LETTERS.some(group => group.includes(typed) && group.includes(intended));
  return isLikely ? COSTS.likelySlip : COSTS.otherEdit;
}

function getExtraLetterCost(typed: string, index: number): number {
  if (isWeakLetter(typed, index)) return COSTS.likelySlip;
  const isStrayKey = [index - 1, index + 1].some(neighborIndex =>
    areAdjacentKeys(typed.charAt(index), typed.charAt(neighborIndex)),
  );
  return isStrayKey && index > 0 ? COSTS.missingConsonant : COSTS.otherEdit;
}

/** A vowel, or the second of a doubled letter. */
function isWeakLetter(word: string, index: number): boolean {
  return VOWELS.includes(word.charAt(index)) || word[index] === word[index - 1];
}
