import { isolateLtr } from '../text/bidi';
import { normalizeDigits } from '../text/digits';

/** Parses a typed or pasted Jordanian mobile number to its 9 digits, or returns null. */
export function parseMsisdn(input: string): string | null {
  const compact = normalizeDigits(input).replace(/[\s\p{Pd}()./]/gu, '');
  return /^(?:tel:)?(?:(?:\+|%2B|00)?962)?0?(7\d{8})$/i.exec(compact)?.[1] ?? null;
}

/** "790000101" becomes "079 000 0101". */
export function formatMsisdnForInput(msisdn: string): string {
  return `0${msisdn.slice(0, 2)} ${msisdn.slice(2, 5)} ${msisdn.slice(5)}`;
}

/** Formats a number as one left-to-right run that does not wrap. */
export function formatMsisdn(msisdn: string): string {
  return isolateLtr(formatMsisdnForInput(msisdn).replaceAll(' ', '\u00a0'));
}
