import type { MatchInfo } from 'minisearch';

import { CERTAIN_CONFIDENCE, type Candidate, type Token } from './tokens';
import { classifyTerm } from './vocabulary/concepts';

const MIN_EVIDENCE = 0.5;
const UNKNOWN_WORD_EVIDENCE = -0.3;
const WEAK_WORD_WEIGHT = 0.35;
const LONE_WEAK_WORD_WEIGHT = 0.76;
const GUESSED_SYNONYM_WEIGHT = 0.83;
const SYNONYM_IN_PHRASE_WEIGHT = 0.78;

/**
 * Tells whether the query is about the best result, whose matched terms are `bestMatch`. The more
 * unknown words a query has, the more of its other words that result must have.
 */
export function isOnTopic(tokens: Token[], bestMatch: MatchInfo): boolean {
  const words = tokens.filter(({ text }) => classifyTerm(text) !== 'number');
  if (words.every(isCertain)) return true;

  let evidence = 0;
  for (const word of words) {
    const matched = word.candidates.find(({ lexeme }) =>
      lexeme.terms.some(term => bestMatch[term]),
    );
    if (matched) {
      evidence += matched.confidence ** 2 * getEvidenceWeight(matched, words.length);
    } else if (!isCertain(word)) {
      evidence += UNKNOWN_WORD_EVIDENCE;
    }
  }
  return evidence >= MIN_EVIDENCE;
}

function isCertain(token: Token): boolean {
  return (token.candidates[0]?.confidence ?? 0) >= CERTAIN_CONFIDENCE;
}

function getEvidenceWeight({ lexeme, confidence }: Candidate, wordCount: number): number {
  const isQualifier = lexeme.terms.every(term => classifyTerm(term) === 'qualifier');
  if (isQualifier || lexeme.source === 'body') {
    return wordCount > 1 ? WEAK_WORD_WEIGHT : LONE_WEAK_WORD_WEIGHT;
  }
  if (lexeme.source === 'title') return 1;
  // With thousands of synonyms, an unrelated word often is one of them or resembles one. So one
  // synonym does not outweigh one unknown word, as in "furniture sale".
  if (wordCount > 1) return SYNONYM_IN_PHRASE_WEIGHT;
  return confidence < CERTAIN_CONFIDENCE ? GUESSED_SYNONYM_WEIGHT : 1;
}
