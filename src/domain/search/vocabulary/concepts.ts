import { ACCOUNT_CONCEPTS } from './accountConcepts';
import { NETWORK_CONCEPTS } from './networkConcepts';
import { PAYMENT_CONCEPTS } from './paymentConcepts';
import { PRODUCT_CONCEPTS } from './productConcepts';
import { QUALIFIERS } from './qualifiers';

/**
 * The synonyms of each concept, in English, standard Arabic and Jordanian dialect. White space
 * separates synonyms, and hyphens join the words of a phrase. A word may belong to several
 * concepts. Regular inflections, typos and Arabizi are derived, so list only stems and irregular
 * forms such as broken plurals.
 */
export const CONCEPTS = {
  ...PAYMENT_CONCEPTS,
  ...NETWORK_CONCEPTS,
  ...PRODUCT_CONCEPTS,
  ...ACCOUNT_CONCEPTS,
  ...QUALIFIERS,
};

export type Concept = keyof typeof CONCEPTS;

/** A term is a concept, or a literal word that belongs to none. The prefix keeps them apart. */
export function toConceptTerm(concept: string): string {
  return `#${concept}`;
}

export function classifyTerm(term: string): 'topic' | 'qualifier' | 'number' | 'literal' {
  if (term.startsWith('#')) return term.slice(1) in QUALIFIERS ? 'qualifier' : 'topic';
  return /^\d+$/.test(term) ? 'number' : 'literal';
}
