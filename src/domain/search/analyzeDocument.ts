import type { Lexeme, Lexicon } from './lexicon';
import { normalizeSearchText, splitWords } from './normalizeSearchText';
import type { DocumentKind, SearchDocument } from './searchDocuments';
import { mergePhrases } from './tokens';
import { classifyTerm } from './vocabulary/concepts';
import { TOPIC_ALIASES } from './vocabulary/topicAliases';

/** A title or an alias: for each of its words, the terms that the word may stand for. */
export type TermSequence = string[][];

export interface AnalyzedDocument {
  id: string;
  kind: DocumentKind;
  normalizedTitles: string[];
  titles: TermSequence[];
  aliases: TermSequence[];
  bodyTerms: string[];
  /** The document's own words. Typing one of them counts for more than typing a synonym. */
  lexemes: Set<Lexeme>;
}

export interface Topic {
  kind: string;
  condition: TermSequence;
  aliases: TermSequence[];
}

export const SOURCE_TOPICS = Object.entries(TOPIC_ALIASES).flatMap(([kind, topics]) =>
  Object.entries(topics).map(([condition, aliases]) => ({ kind, condition, aliases })),
);

export function analyzeTopic(
  { kind, condition, aliases }: (typeof SOURCE_TOPICS)[number],
  lexicon: Lexicon,
): Topic {
  return {
    kind,
    condition: analyzeText(condition, lexicon),
    aliases: aliases.split(',').map(alias => analyzeText(alias, lexicon)),
  };
}

/** Converts a document's texts to terms, and adds their words to `lexicon`. */
export function analyzeDocument(
  { id, kind, titles, aliases, bodies }: SearchDocument,
  lexicon: Lexicon,
  topics: Topic[],
): AnalyzedDocument {
  if (kind === 'store' || kind === 'offer') {
    titles.flatMap(splitWords).forEach(word => lexicon.addName(word));
  }
  for (const lexeme of listWordsAndPhrases(aliases, lexicon)) {
    if (lexeme.source === 'body') lexeme.source = 'vocabulary';
  }
  const titleLexemes = listWordsAndPhrases(titles, lexicon);
  for (const lexeme of titleLexemes) lexeme.source = 'title';
  const lexemes = new Set([...titleLexemes, ...listWordsAndPhrases(bodies, lexicon)]);

  const titleSequences = disambiguateTitles(titles.map(title => analyzeText(title, lexicon)));
  const titleTerms = new Set(titleSequences.flat(2));
  const topicAliases = topics
    .filter(topic => topic.kind === kind)
    .filter(topic => topic.condition.every(terms => terms.some(term => titleTerms.has(term))))
    .flatMap(topic => topic.aliases);

  return {
    id,
    kind,
    normalizedTitles: titles.map(normalizeSearchText),
    titles: titleSequences,
    aliases: [...aliases.map(alias => analyzeText(alias, lexicon)), ...topicAliases],
    // A single digit in a body text is not what "recharge 5" asks for.
    bodyTerms: [...lexemes].flatMap(lexeme => lexeme.terms).filter(term => term.length > 1),
    lexemes,
  };
}

/**
 * Keeps the meanings of a word that the title in the other language shares. Where it shares none,
 * qualifiers are dropped: the ما of a question is not a negation.
 */
function disambiguateTitles(titles: TermSequence[]): TermSequence[] {
  const termSets = titles.map(title => new Set(title.flat()));
  return titles.map(title =>
    compactSequence(
      title.map(terms => {
        const sharedTerms = terms.filter(term => termSets.every(termSet => termSet.has(term)));
        if (sharedTerms.length > 0) return sharedTerms;
        return terms.filter(term => classifyTerm(term) !== 'qualifier');
      }),
    ),
  );
}

/** Drops stop words and repeated concepts. */
function compactSequence(sequence: TermSequence): TermSequence {
  const termsByKey = new Map(sequence.map(terms => [terms.join(), terms]));
  return [...termsByKey.values()].filter(terms => terms.length > 0);
}

function analyzeText(text: string, lexicon: Lexicon): TermSequence {
  const tokens = mergePhrases(tokenizeCatalogText(text, lexicon), lexicon);
  return compactSequence(
    tokens.map(token => token.candidates.flatMap(({ lexeme }) => lexeme.terms)),
  );
}

function listWordsAndPhrases(texts: string[], lexicon: Lexicon): Lexeme[] {
  return texts
    .map(text => tokenizeCatalogText(text, lexicon))
    .flatMap(tokens => [...tokens, ...mergePhrases(tokens, lexicon)])
    .flatMap(token => token.candidates.map(({ lexeme }) => lexeme));
}

function tokenizeCatalogText(text: string, lexicon: Lexicon) {
  return splitWords(text).map(word => ({
    text: word,
    candidates: [{ lexeme: lexicon.addCatalogWord(word), confidence: 1 }],
  }));
}
