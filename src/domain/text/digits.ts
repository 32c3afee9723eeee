const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Converts Arabic-Indic and Persian digits to 0–9 and drops invisible direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

export function groupThousands(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}
