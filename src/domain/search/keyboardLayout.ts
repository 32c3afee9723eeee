// The same keys on the US layout and on the standard Arabic layout.
const LATIN_ROWS = ['qwertyuiop[]', "asdfghjkl;'", 'zxcvbnm,./', '`'].map(row => [...row]);
const ARABIC_ROWS = [
  'ض ص ث ق ف غ ع ه خ ح ج د',
  'ش س ي ب ل ا ت ن م ك ط',
  'ئ ء ؤ ر لا ى ة و ز ظ',
  'ذ',
].map(row => row.split(' '));

const LATIN_KEYS = LATIN_ROWS.flat();
const ARABIC_KEYS = ARABIC_ROWS.flat();

const KEY_POSITIONS = new Map(
  [LATIN_ROWS, ARABIC_ROWS].flatMap(rows =>
    rows.flatMap((keys, row) => keys.map((key, column) => [key, { row, column }] as const)),
  ),
);

/** Lists what the keys pressed for `text` would have typed on the other layout. */
export function listLayoutConversions(text: string): string[] {
  if (!/[ء-ي]/.test(text)) {
    // Shift+N is آ. The other shifted alifs normalize to the letter of H.
    const keys = text.replace(/N|\BY/g, 'h').replace(/’/g, "'").toLowerCase();
    return [convertKeys(keys, LATIN_KEYS, ARABIC_KEYS)];
  }
  // لا is the B key, or G followed by H.
  const variants = new Set([text.replaceAll('لا', 'b'), text]);
  return [...variants].map(variant => convertKeys(variant, ARABIC_KEYS, LATIN_KEYS));
}

export function areAdjacentKeys(firstKey: string, secondKey: string): boolean {
  const first = KEY_POSITIONS.get(firstKey);
  const second = KEY_POSITIONS.get(secondKey);
  if (!first || !second) return false;
  return Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1;
}

function convertKeys(text: string, sourceKeys: string[], targetKeys: string[]): string {
  return [...text].map(key => targetKeys[sourceKeys.indexOf(key)] ?? key).join('');
}
