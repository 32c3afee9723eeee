import { MAX_SHORTCUT_COUNT } from './editorRows';

// The mean glyph width of the widest label in the caption style, at a font scale of 1.
const CHARACTER_WIDTH = 6.8;

/** The largest number of equal columns in which every label fits on one line. */
export function getColumnCount(labels: string[], barWidth: number, fontScale: number): number {
  const labelWidth = Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH * fontScale;
  return [MAX_SHORTCUT_COUNT, 3].find(columnCount => labelWidth * columnCount <= barWidth) ?? 2;
}
