import { extractDigits } from '../text/digits';
import type { NamedLine } from './commandArguments';
import { normalizeSearchText, splitWords } from './normalizeSearchText';

// Normalized: English, Levantine, and the names used in Egypt and the Gulf.
const MONTH_NAMES = [
  'january,jan,كانون الثاني,كانون ثاني,يناير',
  'february,feb,شباط,فبراير',
  'march,mar,اذار,مارس',
  'april,apr,نيسان,ابريل',
  'may,ايار,مايو',
  'june,jun,حزيران,يونيو',
  'july,jul,تموز,يوليو',
  'august,aug,اب,اغسطس',
  'september,sep,ايلول,سبتمبر',
  'october,oct,تشرين الاول,تشرين اول,اكتوبر',
  'november,nov,تشرين الثاني,تشرين ثاني,نوفمبر',
  'december,dec,كانون الاول,كانون اول,ديسمبر',
].map(names => names.split(','));

const MIN_NAME_PREFIX_LENGTH = 2;
const MIN_MONTH_PREFIX_LENGTH = 4;
const MIN_DIGIT_COUNT = 4;
const YEAR = /\b20\d\d\b/;

/** True when the query starts a word of the line's name, or is a part of its number. */
export function matchesLine(query: string, { name, msisdn }: NamedLine): boolean {
  const text = normalizeSearchText(query);
  if (/^[\d ]+$/.test(text)) {
    const digits = extractDigits(text);
    const spellings = [`0${msisdn}`, `00962${msisdn}`];
    return digits.length >= MIN_DIGIT_COUNT && spellings.some(number => number.includes(digits));
  }
  return (
    text.length >= MIN_NAME_PREFIX_LENGTH && ` ${normalizeSearchText(name)}`.includes(` ${text}`)
  );
}

/** Finds invoices by number, or by month and year. `mentionsBill` allows a month as a number. */
export function findInvoices<Invoice extends { number: string; month: string }>(
  query: string,
  invoices: Invoice[],
  mentionsBill: boolean,
): Invoice[] {
  const code = splitWords(query)
    .filter(word => /\d/.test(word))
    .join('');
  const byNumber = invoices.filter(
    ({ number }) => code.length > MIN_DIGIT_COUNT && splitWords(number).join('').includes(code),
  );
  if (byNumber.length > 0) return byNumber;

  const text = normalizeSearchText(query);
  const year = YEAR.exec(text)?.[0];
  const monthNumbers = findMonthNumbers(text.replace(YEAR, '').trim(), mentionsBill);
  if (monthNumbers.length === 0 && !mentionsBill) return [];
  return invoices
    .filter(({ month }) => !year || month.startsWith(year))
    .filter(
      ({ month }) => monthNumbers.length === 0 || monthNumbers.includes(Number(month.slice(-2))),
    );
}

/** Reads a payment reference in any case and with any separators, as "SL-7K2M-9QX4". */
export function parseReference(query: string): string | undefined {
  const match = /\bsl ?([a-z0-9]{4}) ?([a-z0-9]{4})\b/.exec(normalizeSearchText(query));
  // Without a digit or a separator after "sl", it is ordinary text, such as "slower data".
  if (!match || /^sl[a-z][a-z ]+$/.test(match[0])) return undefined;
  return `SL-${match[1]}-${match[2]}`.toUpperCase();
}

function findMonthNumbers(text: string, mentionsBill: boolean): number[] {
  return MONTH_NAMES.flatMap((names, index) => {
    const isNamed = mentionsBill
      ? [...names, index + 1].some(name => new RegExp(` 0?${name}s? `).test(` ${text} `))
      : names.some(
          name =>
            name === text || (text.length >= MIN_MONTH_PREFIX_LENGTH && name.startsWith(text)),
        );
    return isNamed ? index + 1 : [];
  });
}
