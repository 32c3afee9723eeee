import SearchableMap from 'minisearch/SearchableMap';

import { isArabicWord, listStems } from './morphology';
import { splitWords } from './normalizeSearchText';
import { toConceptTerm } from './vocabulary/concepts';

/** A word or a phrase, shared by all of its inflected forms. */
export interface Lexeme {
  lemma: string;
  /** What the index stores for it. A stop word has none. */
  terms: string[];
  /** A query is more likely to mean a word of a title or a synonym than one of a body text. */
  source: 'title' | 'vocabulary' | 'body';
}

interface Phrase {
  lemmas: string[];
  lexeme: Lexeme;
}

/** Removes the Arabic article, unless fewer than `minStemLength` letters would remain. */
export function removeArticle(word: string, minStemLength = 3): string {
  const stem = word.replace(/^(?:[وب]?ال|لل)/, '');
  return stem.length >= minStemLength ? stem : word;
}

/** The normalized words that search knows: the vocabulary and the words of the catalog. */
export class Lexicon {
  /** Every prefix of every Arabic word, to prune transliterations. */
  readonly arabicPrefixes = new Set<string>();
  private readonly arabicTree = new SearchableMap<Lexeme>();
  private readonly latinTree = new SearchableMap<Lexeme>();
  private readonly lexemes = new Map<string, Lexeme>();
  private readonly phrasesByFirstLemma = new Map<string, Phrase[]>();

  getLexeme(word: string): Lexeme | undefined {
    return this.lexemes.get(word);
  }

  /** The words in the script of `word`, for prefix and fuzzy look-ups. */
  getTree(word: string): SearchableMap<Lexeme> {
    return isArabicWord(word) ? this.arabicTree : this.latinTree;
  }

  /** Longest first. */
  listPhrases(firstLemma: string): Phrase[] {
    return this.phrasesByFirstLemma.get(firstLemma) ?? [];
  }

  addStopWord(word: string) {
    this.setLexeme(word, { lemma: word, terms: [], source: 'vocabulary' });
  }

  addSynonym(word: string, concept: string): Lexeme {
    const lexeme = this.lexemes.get(word) ?? { lemma: word, terms: [], source: 'vocabulary' };
    const term = toConceptTerm(concept);
    if (!lexeme.terms.includes(term)) lexeme.terms.push(term);
    return this.setLexeme(word, lexeme);
  }

  /** Also adds the phrase as one word, since "top up" is often typed "topup". */
  addPhrase(text: string, concept: string) {
    const words = splitWords(text);
    const lemmas = words.map(word => this.addCatalogWord(word).lemma);
    const phrase = { lemmas, lexeme: this.addSynonym(words.join(''), concept) };
    const [firstLemma = ''] = lemmas;
    this.phrasesByFirstLemma.set(
      firstLemma,
      [...this.listPhrases(firstLemma), phrase].sort((a, b) => b.lemmas.length - a.lemmas.length),
    );
  }

  /** Returns the lexeme of the word or of its stem. An unknown word becomes a literal term. */
  addCatalogWord(word: string): Lexeme {
    return (
      this.lexemes.get(word) ??
      this.setLexeme(word, this.findStem(word)?.lexeme ?? this.addLiteral(word))
    );
  }

  /** Adds a word of a proper name, which has no stem: عبدون is not ع and بدون. */
  addName(word: string) {
    if (this.lexemes.has(word)) return;
    const lexeme = this.lexemes.get(removeArticle(word));
    this.setLexeme(word, lexeme?.terms.length ? lexeme : this.addLiteral(word));
  }

  /** The known stem of `word` with the lowest cost. */
  findStem(word: string): { lexeme: Lexeme; cost: number } | undefined {
    for (const { text, cost } of listStems(word)) {
      const lexeme = this.lexemes.get(text);
      // Many words contain a short stop word by chance, as معان contains مع.
      if (lexeme && (lexeme.terms.length > 0 || text.length > 3)) return { lexeme, cost };
    }
    return undefined;
  }

  private addLiteral(word: string): Lexeme {
    const lemma = removeArticle(word);
    const lexeme: Lexeme = { lemma, terms: [lemma], source: 'body' };
    return this.lexemes.has(lemma) ? lexeme : this.setLexeme(lemma, lexeme);
  }

  private setLexeme(word: string, lexeme: Lexeme): Lexeme {
    this.lexemes.set(word, lexeme);
    this.getTree(word).set(word, lexeme);
    if (isArabicWord(word)) {
      for (let end = 1; end <= word.length; end++) this.arabicPrefixes.add(word.slice(0, end));
    }
    return lexeme;
  }
}
