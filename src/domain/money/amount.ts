import { groupThousands, normalizeDigits } from '../text/digits';

const FILS_PER_DINAR = 1000;

/** Parses a typed JOD amount. Returns null for anything else, and for the ambiguous "1,500". */
export function parseAmountFils(input: string): number | null {
  const match = /^(\d{0,9})(?:([.٫,])(\d{0,3}))?$/.exec(normalizeDigits(input).trim());
  if (!match) return null;
  const [, dinars = '', decimalMark, decimals = ''] = match;
  const isEmpty = dinars === '' && decimals === '';
  const isAmbiguous = decimalMark === ',' && decimals.length === 3 && Number(dinars) > 0;
  if (isEmpty || isAmbiguous) return null;
  return Number(dinars) * FILS_PER_DINAR + Number(decimals.padEnd(3, '0'));
}

/** 7250 becomes "7.250". */
export function formatFils(fils: number): string {
  if (fils < 0) return `−${formatFils(-fils)}`;
  const decimals = String(fils % FILS_PER_DINAR).padStart(3, '0');
  return `${groupThousands(Math.trunc(fils / FILS_PER_DINAR))}.${decimals}`;
}

export function formatSignedFils(fils: number): string {
  return fils > 0 ? `+${formatFils(fils)}` : formatFils(fils);
}

/** The shortest text that parses to fils, for an input: 2500 becomes "2.5". */
export function formatFilsForInput(fils: number): string {
  return formatFils(fils).replace(/,|\.?0+$/g, '');
}
