export type LineType = 'prepaid' | 'postpaid' | '4g' | 'fiber';

export const MAX_LINE_COUNT = 10;

/** Billed lines receive invoices. The others hold a balance and renew. */
export function isBilled(type: LineType): boolean {
  return type === 'postpaid' || type === 'fiber';
}
