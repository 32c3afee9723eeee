export interface Stem {
  text: string;
  /** Grows with the number and length of the removed affixes, and is higher for those of verbs. */
  cost: number;
}

export type AffixSplit = Record<'prefix' | 'stem' | 'suffix', string>;

// Conjunctions, prepositions and the article, with the dialect's عال ("on the") and هال ("this").
const NOUN_PREFIXES = ['', ...'ال و ب ل ع ف وال بال لل عال فال هال ولل وبال وب ول'.split(' ')];
// Possessives, sound plurals, the dual and the feminine.
const NOUN_SUFFIXES = [
  '',
  ...'ي ه ك ا و ها نا كم كو هم ات ين ون يه اتي اتك اته اتنا اتكم اتكو'.split(' '),
];
// Persons of the present tense, alone and after the dialect's ب.
const VERB_PREFIXES = ['', ...'و ا ي ت ن ب م بي بت بن با وا وي وب لا ان ين تن بين'.split(' ')];
// Persons of the past tense, object pronouns, and the dialect's attached ل.
const VERB_SUFFIXES = [
  '',
  ...'ت ي ه و وا نا ها هم ني لي له لو لها لنا ته تو توا تها وني ولي وه تلي يت يلي'.split(' '),
];

const VERB_COST = 1.5;

const ENGLISH_SUFFIXES: [suffix: string, replacement: string][] = [
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['ied', 'y'],
  ['ed', 'e'],
  ['ed', ''],
  ['ing', 'e'],
  ['ing', ''],
  ['er', ''],
  ['est', ''],
  ['ly', ''],
];

export function isArabicWord(word: string): boolean {
  return /[ء-ي]/.test(word);
}

/** Lists the stems that a normalized word may have, cheapest first. The lexicon picks among them. */
export function listStems(word: string): Stem[] {
  if (!isArabicWord(word)) return listEnglishStems(word);
  return [...listNounStems(word), ...listVerbStems(word)].sort((a, b) => a.cost - b.cost);
}

/** Lists every way to read `word` as one of `prefixes`, a stem and one of `suffixes`. */
export function splitAffixes(word: string, prefixes: string[], suffixes: string[]): AffixSplit[] {
  const presentSuffixes = suffixes.filter(suffix => word.endsWith(suffix));
  return prefixes
    .filter(prefix => word.startsWith(prefix))
    .flatMap(prefix =>
      presentSuffixes.map(suffix => ({
        prefix,
        stem: word.slice(prefix.length, word.length - suffix.length),
        suffix,
      })),
    )
    .filter(({ stem }) => stem.length >= 2);
}

function listNounStems(word: string): Stem[] {
  return splitAffixes(word, NOUN_PREFIXES, NOUN_SUFFIXES).flatMap(({ prefix, stem, suffix }) => {
    const texts = [stem];
    // The feminine ending becomes ت before a possessive, and is dropped before the plural ات.
    if (suffix !== '' && stem.endsWith('ت'))
      texts.push(`${stem.slice(0, -1)}ه`, `${stem.slice(0, -1)}ا`);
    if (suffix.startsWith('ات')) texts.unshift(`${stem}ه`);
    // Some type the feminine ending as it sounds.
    if (suffix === '' && stem.length > 3 && /[تا]$/.test(stem)) texts.push(`${stem.slice(0, -1)}ه`);
    return texts.map(text => ({ text, cost: getAffixCost(prefix) + getAffixCost(suffix) }));
  });
}

function listVerbStems(word: string): Stem[] {
  return splitAffixes(word, VERB_PREFIXES, VERB_SUFFIXES)
    .filter(({ stem }) => stem.length >= 3)
    .map(({ prefix, stem, suffix }) => ({
      text: stem,
      cost: VERB_COST + getAffixCost(prefix) + getAffixCost(suffix),
    }));
}

function getAffixCost(affix: string): number {
  return affix === '' ? 0 : 1 + affix.length / 10;
}

function listEnglishStems(word: string): Stem[] {
  return ENGLISH_SUFFIXES.filter(([suffix]) => word.endsWith(suffix))
    .map(([suffix, replacement]) => word.slice(0, -suffix.length) + replacement)
    .flatMap(text => [text, text.replace(/(.)\1$/, '$1')])
    .filter(text => text.length >= 3 && !word.endsWith('eed'))
    .map(text => ({ text, cost: 1 }));
}
