import type { MatchInfo } from 'minisearch';

import type { AnalyzedDocument, TermSequence } from './analyzeDocument';
import type { DocumentKind } from './searchDocuments';
import type { Token } from './tokens';

interface Hit {
  document: AnalyzedDocument;
  /** The query's terms that the document has, each with the fields that have it. */
  fieldsByTerm: MatchInfo;
}

interface ScoringContext {
  normalizedQuery: string;
  tokens: Token[];
  /** The highest confidence with which any token stands for each term. */
  termConfidences: Map<string, number>;
  termWeights: Map<string, number>;
}

const FIELD_WEIGHTS: Record<string, number> = { title: 1, alias: 0.9, body: 0.5 };
// Of two equal matches, the one that does the job precedes the one that explains it.
const KIND_WEIGHTS: Record<DocumentKind, number> = {
  action: 1.08,
  service: 1,
  offer: 1,
  store: 1,
  faq: 0.95,
};
const OWN_WORD_BOOST = 1.1;
const COVERAGE_EXPONENT = 0.4;
// A document this far behind cannot catch up, so its titles and aliases are not scored.
const MIN_RELATIVE_TOKEN_SCORE = 0.3;
const SEQUENCE_WEIGHT = 0.8;
const TITLE_WEIGHT = 0.15;
const TITLE_PREFIX_BOOST = 1.08;
const MULTIWORD_TITLE_PREFIX_BOOST = 2.2;

/** Scores how much of the query each document has, and how fully the query names it. Best first. */
export function rankHits(hits: Hit[], context: ScoringContext): (Hit & { score: number })[] {
  const matches = hits.map(hit => ({ hit, ...scoreTokens(hit, context) }));
  const bestScore = Math.max(...matches.map(({ tokenScore, boost }) => tokenScore * boost));
  return matches
    .filter(({ tokenScore, boost }) => tokenScore * boost >= bestScore * MIN_RELATIVE_TOKEN_SCORE)
    .map(({ hit, tokenScore, boost }) => {
      const { document } = hit;
      const titleScore = scoreBestSequence(document.titles, tokenScore, context);
      const aliasScore = scoreBestSequence(document.aliases, tokenScore, context);
      const score =
        tokenScore + SEQUENCE_WEIGHT * Math.max(titleScore, aliasScore) + TITLE_WEIGHT * titleScore;
      const titleBoost = getTitleBoost(document, context.normalizedQuery);
      return { ...hit, score: score * boost * KIND_WEIGHTS[document.kind] * titleBoost };
    })
    .sort((a, b) => b.score - a.score);
}

function scoreTokens(hit: Hit, context: ScoringContext) {
  let tokenScore = 0;
  let matchedTokenCount = 0;
  for (const token of context.tokens) {
    const score = scoreToken(token, hit, context);
    tokenScore += score;
    if (score > 0) matchedTokenCount++;
  }
  return { tokenScore, boost: matchedTokenCount ** COVERAGE_EXPONENT };
}

function scoreToken(
  token: Token,
  { document, fieldsByTerm }: Hit,
  { termWeights }: ScoringContext,
): number {
  let bestScore = 0;
  for (const { lexeme, confidence } of token.candidates) {
    for (const term of lexeme.terms) {
      // Fields are listed in the index's order, which is the strongest first.
      const field = fieldsByTerm[term]?.[0];
      if (!field) continue;
      const weight = (termWeights.get(term) ?? 0) * (FIELD_WEIGHTS[field] ?? 0);
      const boost = document.lexemes.has(lexeme) ? OWN_WORD_BOOST : 1;
      bestScore = Math.max(bestScore, confidence ** 2 * weight * boost);
    }
  }
  return bestScore;
}

function scoreBestSequence(
  sequences: TermSequence[],
  tokenScore: number,
  { termConfidences, termWeights }: ScoringContext,
): number {
  let bestScore = 0;
  for (const sequence of sequences) {
    let totalWeight = 0;
    let matchedWeight = 0;
    let matchedScore = 0;
    for (const terms of sequence) {
      const term = terms.find(candidate => termConfidences.has(candidate)) ?? terms[0] ?? '';
      const weight = termWeights.get(term) ?? 0;
      const confidence = termConfidences.get(term) ?? 0;
      totalWeight += weight;
      matchedWeight += confidence > 0 ? weight : 0;
      matchedScore += weight * confidence ** 2;
    }
    if (matchedWeight === 0) continue;
    // tokenScore caps a short prefix, which completes to several words of one sequence.
    const score = Math.min(matchedScore, tokenScore) * (matchedWeight / totalWeight) ** 3;
    bestScore = Math.max(bestScore, score);
  }
  return bestScore;
}

function getTitleBoost({ normalizedTitles }: AnalyzedDocument, normalizedQuery: string): number {
  if (!normalizedTitles.some(title => title.startsWith(normalizedQuery))) return 1;
  return normalizedQuery.includes(' ') ? MULTIWORD_TITLE_PREFIX_BOOST : TITLE_PREFIX_BOOST;
}
