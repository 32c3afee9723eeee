import MiniSearch from 'minisearch';

import {
  analyzeDocument,
  analyzeTopic,
  SOURCE_TOPICS,
  type AnalyzedDocument,
  type Topic,
} from './analyzeDocument';
import { Lexicon } from './lexicon';
import { normalizeSearchText, splitWords } from './normalizeSearchText';
import type { SearchDocument } from './searchDocuments';
import { classifyTerm, CONCEPTS } from './vocabulary/concepts';
import { STOP_WORDS } from './vocabulary/stopWords';

export interface SearchIndex {
  lexicon: Lexicon;
  /** Finds the documents that have a term, and the fields in which they have it. */
  engine: MiniSearch<IndexedFields>;
  documents: Map<string, AnalyzedDocument>;
  /** Rare terms weigh more. */
  termWeights: Map<string, number>;
  /** The correct spelling of the normalized words that may be offered as a suggestion. */
  spellings: Map<string, string>;
}

type IndexedFields = Record<'id' | 'title' | 'alias' | 'body', string>;

const SYNONYMS_PER_TASK = 200;
const TOPICS_PER_TASK = 20;
const DOCUMENTS_PER_TASK = 6;
// A mention in a body text says little about how common a topic is.
const BODY_FREQUENCY = 0.1;
const TERM_CLASS_WEIGHTS = { topic: 1, literal: 0.9, qualifier: 0.65, number: 0.5 };

/** Builds the index in short tasks, so that input and animations continue meanwhile. */
export async function buildSearchIndex(sourceDocuments: SearchDocument[]): Promise<SearchIndex> {
  const spellings = new Map<string, string>();
  const lexicon = await buildLexicon(spellings);
  const topics: Topic[] = [];
  await processInTasks(SOURCE_TOPICS, TOPICS_PER_TASK, topic =>
    topics.push(analyzeTopic(topic, lexicon)),
  );
  const documents = new Map<string, AnalyzedDocument>();
  const engine = new MiniSearch<IndexedFields>({
    fields: ['title', 'alias', 'body'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  });

  await processInTasks(sourceDocuments, DOCUMENTS_PER_TASK, sourceDocument => {
    const analyzed = analyzeDocument(sourceDocument, lexicon, topics);
    documents.set(analyzed.id, analyzed);
    engine.add({
      id: analyzed.id,
      title: joinTerms(analyzed.titles.flat(2)),
      alias: joinTerms(analyzed.aliases.flat(2)),
      body: joinTerms(analyzed.bodyTerms),
    });
    for (const word of sourceDocument.titles.join(' ').match(/[\p{L}\p{M}]+/gu) ?? []) {
      spellings.set(normalizeSearchText(word), word.toLowerCase());
    }
  });
  const termWeights = weighTerms([...documents.values()]);
  return { lexicon, engine, documents, termWeights, spellings };
}

async function buildLexicon(spellings: Map<string, string>): Promise<Lexicon> {
  const lexicon = new Lexicon();
  const synonyms = Object.entries(CONCEPTS).flatMap(([concept, list]) =>
    list.split(/\s+/).map(text => ({ concept, text })),
  );
  splitWords(STOP_WORDS).forEach(word => lexicon.addStopWord(word));

  const words = synonyms.filter(({ text }) => !text.includes('-'));
  await processInTasks(words, SYNONYMS_PER_TASK, ({ concept, text }) => {
    const word = normalizeSearchText(text.replace(/^ال/, ''));
    lexicon.addSynonym(word, concept);
    spellings.set(word, text);
  });
  // Phrases come second because they refer to the lemmas of their words.
  const phrases = synonyms.filter(({ text }) => text.includes('-'));
  await processInTasks(phrases, SYNONYMS_PER_TASK / 4, ({ concept, text }) =>
    lexicon.addPhrase(text, concept),
  );
  return lexicon;
}

/** The inverse document frequency of each term, scaled by its class. */
function weighTerms(documents: AnalyzedDocument[]): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const { titles, aliases, bodyTerms } of documents) {
    const mainTerms = new Set([...titles, ...aliases].flat(2));
    for (const term of new Set([...mainTerms, ...bodyTerms])) {
      const frequency = mainTerms.has(term) ? 1 : BODY_FREQUENCY;
      frequencies.set(term, (frequencies.get(term) ?? 0) + frequency);
    }
  }
  return new Map(
    [...frequencies].map(([term, frequency]) => [
      term,
      Math.log(1 + documents.length / (frequency + 1)) * TERM_CLASS_WEIGHTS[classifyTerm(term)],
    ]),
  );
}

function joinTerms(terms: string[]): string {
  return [...new Set(terms)].join(' ');
}

async function processInTasks<Item>(
  items: Item[],
  itemsPerTask: number,
  processItem: (item: Item) => void,
) {
  for (let start = 0; start < items.length; start += itemsPerTask) {
    items.slice(start, start + itemsPerTask).forEach(processItem);
    await new Promise(resolve => setTimeout(resolve));
  }
}
