import { ACTION_REGISTRY, isActionKey, type ActionKey } from '@/navigation/actions';

export const MAX_SHORTCUT_COUNT = 6;

/** The "More actions" heading. The actions above it are on the shortcut bar. */
export const SEPARATOR = 'separator';

export type EditorRow = ActionKey | typeof SEPARATOR;

export function buildRows(selectedKeys: ActionKey[]): EditorRow[] {
  const allKeys = Object.keys(ACTION_REGISTRY).filter(isActionKey);
  return [...selectedKeys, SEPARATOR, ...allKeys.filter(key => !selectedKeys.includes(key))];
}

export function getSelectedKeys(rows: EditorRow[]): ActionKey[] {
  return rows.slice(0, rows.indexOf(SEPARATOR)).filter(isActionKey);
}

/** Moves an action to `toIndex`. A move into a full bar evicts the last of the other shortcuts. */
export function moveAction(
  rows: EditorRow[],
  actionKey: ActionKey,
  toIndex: number,
): { rows: EditorRow[]; evictedKey?: ActionKey } {
  const movedRows = moveRow(rows, actionKey, toIndex);
  if (getSelectedKeys(movedRows).length <= MAX_SHORTCUT_COUNT) return { rows: movedRows };
  const evictedKey = getSelectedKeys(rows).at(-1)!;
  return { rows: moveRow(movedRows, evictedKey, movedRows.indexOf(SEPARATOR)), evictedKey };
}

function moveRow(rows: EditorRow[], row: EditorRow, toIndex: number): EditorRow[] {
  const otherRows = rows.filter(other => other !== row);
  return [...otherRows.slice(0, toIndex), row, ...otherRows.slice(toIndex)];
}
