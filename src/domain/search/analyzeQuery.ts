import { listLayoutConversions } from './keyboardLayout';
import type { Lexicon } from './lexicon';
import { splitWords } from './normalizeSearchText';
import { completeWord, findKnownWord, resolveWord } from './resolveWord';
import { isStopWord, mergePhrases, type Token } from './tokens';

const SINGLE_LETTER = /^\D$/;
const MAX_WORD_COUNT = 16;
const MAX_WORD_LENGTH = 24;
const MIN_CONVERTED_LENGTH = 3;
const MIN_CONVERSION_CONFIDENCE = 0.8;
// A conversion must beat the typed text by this much.
const CONVERSION_MARGIN = 0.08;

/** Converts typed text to tokens, without stop words and single letters. */
export function analyzeQuery(query: string, lexicon: Lexicon): Token[] {
  const typedTokens = tokenizeText(query, lexicon);
  const tokens = convertLayout(query, measureConfidence(typedTokens), lexicon) ?? typedTokens;
  const contentTokens = mergePhrases(tokens, lexicon).filter(
    token => !isStopWord(token) && !SINGLE_LETTER.test(token.text),
  );
  if (contentTokens.length > 0 || tokens.length !== 1) return contentTokens;
  // On its own, "in" is the start of "internet" and not a stop word.
  return tokens.map(({ text }) => ({ text, candidates: completeWord(text, lexicon) }));
}

function tokenizeText(text: string, lexicon: Lexicon): Token[] {
  const words = splitQueryWords(text);
  return words.flatMap((word, index) => {
    const token = {
      text: word,
      candidates: resolveWord(word, lexicon, index === words.length - 1),
    };
    const isDoubtful = measureConfidence([token]) < MIN_CONVERSION_CONFIDENCE;
    return (isDoubtful && splitCompound(word, lexicon)) || token;
  });
}

/** Splits two words that were typed without a space, such as "paybill" or "5gb". */
function splitCompound(word: string, lexicon: Lexicon): Token[] | undefined {
  if (/^\d+$/.test(word)) return undefined;
  for (let index = word.length - 1; index > 0; index--) {
    const tokens = [word.slice(0, index), word.slice(index)].map(text => ({
      text,
      candidates: findKnownWord(text, lexicon),
    }));
    const minLength = /\d/.test(word) ? 2 : 3;
    if (tokens.every(token => isCompoundPart(token, minLength))) return tokens;
  }
  return undefined;
}

function isCompoundPart(token: Token, minLength: number): boolean {
  if (/^\d+$/.test(token.text)) return true;
  const source = token.candidates[0]?.lexeme.source ?? 'body';
  return source !== 'body' && !isStopWord(token) && token.text.length >= minLength;
}

/** Reads the query as typed on the wrong keyboard layout, if that gives clearly better words. */
function convertLayout(query: string, typedConfidence: number, lexicon: Lexicon) {
  const minConfidence = Math.max(MIN_CONVERSION_CONFIDENCE, typedConfidence + CONVERSION_MARGIN);
  // Brackets and semicolons are Arabic letters, and cut the typed text into short false words.
  const hasLetterPunctuation = /[[\];`]|[a-z][,.][a-z]/i.test(query);
  const threshold = hasLetterPunctuation ? MIN_CONVERSION_CONFIDENCE : minConfidence;
  if (threshold > 1 || query.trim().length < MIN_CONVERTED_LENGTH) return undefined;

  return listLayoutConversions(query)
    .map(text => splitQueryWords(text).map(word => resolveConvertedWord(word, lexicon)))
    .find(tokens => measureConfidence(tokens) >= threshold && !tokens.every(isStopWord));
}

// Typos are not corrected on top of a conversion: almost any text would then match something.
function resolveConvertedWord(word: string, lexicon: Lexicon): Token {
  const known = findKnownWord(word, lexicon);
  const canComplete = known.length === 0 && word.length > MIN_CONVERTED_LENGTH;
  return { text: word, candidates: canComplete ? completeWord(word, lexicon) : known };
}

function splitQueryWords(text: string): string[] {
  return splitWords(text)
    .slice(0, MAX_WORD_COUNT)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
}

/** The mean confidence of the tokens, weighted by their lengths. */
function measureConfidence(tokens: Token[]): number {
  let weightedSum = 0;
  let totalLength = 0;
  for (const { text, candidates } of tokens) {
    weightedSum += text.length * (candidates[0]?.confidence ?? 0);
    totalLength += text.length;
  }
  return totalLength === 0 ? 0 : weightedSum / totalLength;
}
