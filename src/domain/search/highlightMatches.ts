import type { Lexicon } from './lexicon';
import { splitWords } from './normalizeSearchText';
import { toConceptTerm } from './vocabulary/concepts';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LENGTH = 62;
// Bold negations and question words would only distract.
const PLAIN_TERMS = ['problem', 'why', 'howMuch'].map(toConceptTerm);

/**
 * Marks the words of `text` that stand for one of `terms`. It marks whole words only, because a
 * change of font inside an Arabic word would break the joins between its letters.
 */
export function highlightMatches(
  text: string,
  terms: Set<string>,
  lexicon: Lexicon,
): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const part of text.split(/([\p{L}\p{M}\p{N}]+(?:-[A-Za-z]+)?)/u).filter(Boolean)) {
    const words = splitWords(part);
    const isMatch = [...words, words.join('')]
      .flatMap(word => lexicon.getLexeme(word)?.terms ?? [])
      .some(term => terms.has(term) && term.length > 1 && !PLAIN_TERMS.includes(term));
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}

/** Shortens a long text to about two lines, at the end of a word. */
export function buildExcerpt(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${text.slice(0, EXCERPT_LENGTH).replace(/[.,،]?\s\S*$/, '')}…`;
}
