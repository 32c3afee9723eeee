import type { MatchInfo } from 'minisearch';

import { analyzeQuery } from './analyzeQuery';
import { isOnTopic } from './isOnTopic';
import { normalizeSearchText } from './normalizeSearchText';
import { rankHits } from './rankHits';
import type { SearchIndex } from './searchIndex';
import type { Candidate, Token } from './tokens';
import { classifyTerm } from './vocabulary/concepts';

export interface SearchOutcome {
  /** Document ids, best first. */
  ids: string[];
  /** Every term that the query may stand for. */
  terms: Set<string>;
}

// A result that scores below this fraction of the best one is noise.
const MIN_RELATIVE_SCORE = 0.3;

/** Ranks the documents for a query. `isVisible` excludes documents before the ranking. */
export function runSearch(
  index: SearchIndex,
  query: string,
  isVisible: (id: string) => boolean = () => true,
): SearchOutcome {
  const normalizedQuery = normalizeSearchText(query);
  const typedTokens = analyzeQuery(query, index.lexicon);
  const tokens = typedTokens.map(token => discountAlternatives(token, index));

  const termConfidences = collectTermConfidences(tokens);
  const terms = new Set(termConfidences.keys());
  const context = { normalizedQuery, tokens, termConfidences, termWeights: index.termWeights };
  const hits = index.engine.search([...terms].join(' ')).flatMap(({ id, match }) => {
    const document = index.documents.get(id);
    return document && isVisible(id) ? { document, fieldsByTerm: match } : [];
  });
  const ranking = rankHits(hits, context);

  const [best] = ranking;
  if (!best) return { ids: findByTitlePrefix(index, normalizedQuery).filter(isVisible), terms };
  if (!isOnTopic(typedTokens, best.fieldsByTerm)) return { ids: [], terms: new Set() };
  const exactHits = hits.filter(({ document }) =>
    document.normalizedTitles.includes(normalizedQuery),
  );
  const strongHits = ranking
    .filter(({ score }) => score >= best.score * MIN_RELATIVE_SCORE)
    .filter(hit => hasSubject(hit.fieldsByTerm) || !hasSubject(best.fieldsByTerm));
  return { ids: [...new Set([...exactHits, ...strongHits].map(hit => hit.document.id))], terms };
}

/** False for a document that shares only qualifiers, such as "how much", with the query. */
function hasSubject(fieldsByTerm: MatchInfo): boolean {
  return Object.keys(fieldsByTerm).some(term => classifyTerm(term) !== 'qualifier');
}

/** Keeps a less likely reading of a word from winning only because its term is rarer. */
function discountAlternatives(token: Token, { termWeights }: SearchIndex): Token {
  const getWeight = ({ lexeme }: Candidate) =>
    Math.max(...lexeme.terms.map(term => termWeights.get(term) ?? 0));
  const [best] = token.candidates;
  if (!best) return token;
  const maxWeight = getWeight(best) || Infinity;
  const candidates = token.candidates
    .filter(candidate => getWeight(candidate) > 0)
    .map(candidate => {
      const rarityFactor = Math.sqrt(Math.min(1, maxWeight / getWeight(candidate)));
      const likelihoodFactor = candidate.confidence / best.confidence;
      return { ...candidate, confidence: candidate.confidence * rarityFactor * likelihoodFactor };
    });
  return { ...token, candidates };
}

function collectTermConfidences(tokens: Token[]): Map<string, number> {
  const confidences = new Map<string, number>();
  for (const { lexeme, confidence } of tokens.flatMap(token => token.candidates)) {
    for (const term of lexeme.terms) {
      confidences.set(term, Math.max(confidence, confidences.get(term) ?? 0));
    }
  }
  return confidences;
}

/** Serves the start of a question, such as "how do I", which has only stop words. */
function findByTitlePrefix(index: SearchIndex, normalizedQuery: string): string[] {
  if (normalizedQuery === '') return [];
  return [...index.documents.values()]
    .filter(({ normalizedTitles }) =>
      normalizedTitles.some(title => title.startsWith(normalizedQuery)),
    )
    .map(({ id }) => id);
}
