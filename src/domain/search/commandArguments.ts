import { parseMsisdn } from '../lines/msisdn';
import { normalizeDigits } from '../text/digits';
import { normalizeSearchText, splitWords } from './normalizeSearchText';

export interface NamedLine {
  msisdn: string;
  name: string;
}

interface CommandArguments {
  msisdn?: string;
  /** As typed, with the digits 0–9. */
  numbers: string[];
  remainingText: string;
}

const PHONE_NUMBER = /(?:(?:\+|\b00|\b)962[\s-]?0?|\b0?)7(?:[\s-]?\d){8}\b/;
const NUMBER = /[.٫]?\b\d+(?:[.٫,]\d+)*(?=jo?d|dinar|[gm]b|gig|mega|\b)/gi;
const NUMBER_WORDS = new Map(
  Object.entries({
    '0.5': 'half نص نصف',
    '1': 'بدينار بليره',
    '2': 'two دينارين ليرتين',
    '3': 'three ثلاث ثلاثه تلات تلاته',
    '5': 'five خمس خمسه',
    '10': 'ten عشر عشره',
    '20': 'twenty عشرين',
  }).flatMap(([number, words]) => words.split(' ').map(word => [word, number] as const)),
);

/** Takes the recipient (a phone number or a line's name) and the numbers out of a query. */
export function extractCommandArguments(query: string, lines: NamedLine[]): CommandArguments {
  const text = normalizeDigits(query);
  const typedMsisdn = parseMsisdn(PHONE_NUMBER.exec(text)?.[0] ?? '');
  const words = text.replace(PHONE_NUMBER, ' ').trim().split(/\s+/);
  const mention = typedMsisdn ? undefined : findLineMention(words, lines);
  if (mention) words.splice(mention.startIndex, mention.wordCount);

  const textWithNumbers = words.map(convertNumberWord).join(' ');
  return {
    msisdn: typedMsisdn ?? mention?.msisdn,
    numbers: textWithNumbers.match(NUMBER) ?? [],
    remainingText: textWithNumbers.replace(NUMBER, ' '),
  };
}

function convertNumberWord(word: string): string {
  const normalized = normalizeSearchText(word);
  return NUMBER_WORDS.get(normalized) ?? NUMBER_WORDS.get(normalized.replace(/^ب/, '')) ?? word;
}

/** Finds the line with the longest name that `words` contain. */
function findLineMention(words: string[], lines: NamedLine[]) {
  const mentions = lines.flatMap(({ msisdn, name }) => {
    const wordCount = name.trim().split(/\s+/).filter(normalizeSearchText).length;
    const forms = listNameForms(splitWords(name).join(' '));
    const startIndex = words.findIndex((_, index) =>
      forms.includes(splitWords(words.slice(index, index + wordCount).join(' ')).join(' ')),
    );
    return wordCount > 0 && startIndex >= 0 ? { msisdn, startIndex, wordCount } : [];
  });
  return mentions.sort((a, b) => b.wordCount - a.wordCount)[0];
}

/** The name alone, with the English possessive, and after the Arabic ل ("to"). */
function listNameForms(name: string): string[] {
  return [name, `${name}s`, `ل${name}`, `ل ${name}`, name.replace(/^ال/, 'لل')];
}
