import type { Lexeme, Lexicon } from './lexicon';

/** One interpretation of a typed word. `confidence` is 1 for a word spelled as in the lexicon. */
export interface Candidate {
  lexeme: Lexeme;
  confidence: number;
}

/** A known word, or an ordinary inflection of one, has at least this confidence. */
export const CERTAIN_CONFIDENCE = 0.93;

export interface Token {
  text: string;
  /** Most confident first. Empty for an unknown word. */
  candidates: Candidate[];
}

export function isStopWord(token: Token): boolean {
  return token.candidates[0]?.lexeme.terms.length === 0;
}

/** Replaces each run of tokens that spells a phrase of the vocabulary with one token. */
export function mergePhrases(tokens: Token[], lexicon: Lexicon): Token[] {
  const merged: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const phrase = findPhrase(tokens, index, lexicon);
    merged.push(phrase?.token ?? token);
    nextIndex = index + (phrase?.wordCount ?? 1);
  });
  return merged;
}

function findPhrase(tokens: Token[], startIndex: number, lexicon: Lexicon) {
  for (const first of tokens[startIndex]?.candidates ?? []) {
    for (const { lemmas, lexeme } of lexicon.listPhrases(first.lexeme.lemma)) {
      const confidence = Math.min(
        ...lemmas.map((lemma, offset) => getConfidence(tokens[startIndex + offset], lemma)),
      );
      if (confidence > 0) {
        const token = { text: lemmas.join(' '), candidates: [{ lexeme, confidence }] };
        return { token, wordCount: lemmas.length };
      }
    }
  }
  return undefined;
}

function getConfidence(token: Token | undefined, lemma: string): number {
  return token?.candidates.find(({ lexeme }) => lexeme.lemma === lemma)?.confidence ?? 0;
}
