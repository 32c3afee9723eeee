import { normalizeDigits } from '../text/digits';

/** Folds case, digits, diacritics and Arabic letter variants, and separates words with one space. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD') // Separates the hamza from أ, إ, آ, ؤ and ئ.
    .toLowerCase()
    .replace(/[\p{M}ـ'’]/gu, '')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/[^a-z0-9ء-ي]+/g, ' ')
    .trim();
}

/** The normalized words of `text`. A change of script also ends a word, as in "الfiber". */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+|[ء-ي]+/g) ?? [];
}
