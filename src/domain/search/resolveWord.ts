import { transliterateArabizi } from './arabizi';
import { removeArticle, type Lexeme, type Lexicon } from './lexicon';
import { isArabicWord } from './morphology';
import { CERTAIN_CONFIDENCE, type Candidate } from './tokens';
import { correctTypo } from './typos';

const MIN_CONFIDENCE = 0.66;
const MIN_ALTERNATIVE_CONFIDENCE = 0.8;
const MAX_CONFIDENCE_GAP = 0.09;
const MAX_CANDIDATE_COUNT = 24;
const COMPLETION_CONFIDENCE = 0.88;
const STEM_COST_PENALTY = 0.025;
const FINISHED_WORD_PENALTY = 0.14;
const STOP_WORD_PENALTY = 0.02;

const SOURCE_RULES: Record<
  Lexeme['source'],
  { guessPenalty: number; completionPenalty: number; minPrefixLength: number }
> = {
  title: { guessPenalty: 0, completionPenalty: 0, minPrefixLength: 1 },
  vocabulary: { guessPenalty: 0.02, completionPenalty: 0.06, minPrefixLength: 3 },
  body: { guessPenalty: 0.1, completionPenalty: 0.04, minPrefixLength: 4 },
};

/**
 * Lists what a normalized word may mean: itself or its stem, a completion, a typo or Arabizi.
 * `isPartial` is true for the word that is still being typed.
 */
export function resolveWord(word: string, lexicon: Lexicon, isPartial: boolean): Candidate[] {
  const known = findKnownWord(word, lexicon);
  if (word.length === 1 || /^\d+$/.test(word)) return known;
  const [match] = known;
  if (!match || match.confidence < CERTAIN_CONFIDENCE) {
    return selectBest([...known, ...listGuesses(word, lexicon, isPartial)]);
  }
  // A word that only a body text has may be there by chance, so it does not displace the guesses.
  const alternatives =
    match.lexeme.source === 'body'
      ? listGuesses(word, lexicon, isPartial)
      : listTitleAlternatives(word, lexicon, isPartial);
  return [match, ...selectBest(alternatives.filter(({ lexeme }) => lexeme !== match.lexeme))];
}

/** The word itself or its cheapest known stem, as a list of at most one. */
export function findKnownWord(word: string, lexicon: Lexicon): Candidate[] {
  const exactLexeme = lexicon.getLexeme(word);
  if (exactLexeme) return [{ lexeme: exactLexeme, confidence: 1 }];
  const stem = lexicon.findStem(word);
  return stem ? [{ lexeme: stem.lexeme, confidence: 1 - stem.cost * STEM_COST_PENALTY }] : [];
}

export function completeWord(prefix: string, lexicon: Lexicon): Candidate[] {
  const barePrefix = removeArticle(prefix, 2);
  const completions: Candidate[] = [];
  for (const form of new Set([prefix, barePrefix])) {
    for (const [word, lexeme] of lexicon.getTree(form).atPrefix(form)) {
      const { completionPenalty, minPrefixLength } = SOURCE_RULES[lexeme.source];
      if (lexeme.terms.length === 0 || barePrefix.length < minPrefixLength) continue;
      // The word that is closest to being finished comes first.
      const progressBonus = (0.05 * form.length) / word.length;
      completions.push({
        lexeme,
        confidence: COMPLETION_CONFIDENCE - completionPenalty + progressBonus,
      });
    }
  }
  return selectBest(completions);
}

function listGuesses(word: string, lexicon: Lexicon, isPartial: boolean): Candidate[] {
  const transliterations = isArabicWord(word) ? [] : transliterateArabizi(word, lexicon);
  const isArabizi = transliterations.length > 0 && /\d/.test(word);
  const guesses = [
    ...completeWord(word, lexicon).map(guess =>
      lowerConfidence(guess, isPartial ? 0 : FINISHED_WORD_PENALTY),
    ),
    ...transliterations,
    ...(isArabizi ? [] : correctTypo(word, lexicon)),
  ];
  return guesses.map(guess => {
    const { source, terms } = guess.lexeme;
    const stopWordPenalty = terms.length === 0 ? STOP_WORD_PENALTY : 0;
    return lowerConfidence(guess, SOURCE_RULES[source].guessPenalty + stopWordPenalty);
  });
}

/**
 * A known word may still start a title's word ("voice", "voicemail"), and an Arabic typo may look
 * like an inflection of another word (الطفلية, الطفيلة).
 */
function listTitleAlternatives(word: string, lexicon: Lexicon, isPartial: boolean): Candidate[] {
  const completions = isPartial && word.length > 2 ? completeWord(word, lexicon) : [];
  const isInflected = isArabicWord(word) && !lexicon.getLexeme(removeArticle(word, 2));
  const corrections = isInflected && !lexicon.getLexeme(word) ? correctTypo(word, lexicon) : [];
  return [
    ...completions.map(guess => lowerConfidence(guess, FINISHED_WORD_PENALTY)),
    ...corrections.filter(({ confidence }) => confidence >= MIN_ALTERNATIVE_CONFIDENCE),
  ].filter(({ lexeme }) => lexeme.source === 'title');
}

function lowerConfidence({ lexeme, confidence }: Candidate, penalty: number): Candidate {
  return { lexeme, confidence: confidence - penalty };
}

function selectBest(candidates: Candidate[]): Candidate[] {
  const sorted = [...candidates].sort((a, b) => b.confidence - a.confidence);
  const threshold = Math.max(MIN_CONFIDENCE, (sorted[0]?.confidence ?? 0) - MAX_CONFIDENCE_GAP);
  const bestByLexeme = new Map<Lexeme, Candidate>();
  for (const candidate of sorted) {
    if (candidate.confidence < threshold || bestByLexeme.size === MAX_CANDIDATE_COUNT) break;
    if (!bestByLexeme.has(candidate.lexeme)) bestByLexeme.set(candidate.lexeme, candidate);
  }
  return [...bestByLexeme.values()];
}
