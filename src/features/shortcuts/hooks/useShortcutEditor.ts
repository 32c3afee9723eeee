import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showSnackbar } from '@/components/Snackbar';
import { playSelectionHaptic } from '@/device/haptics';
import { t } from '@/i18n';
import type { ActionKey } from '@/navigation/actions';
import {
  buildRows,
  getSelectedKeys,
  MAX_SHORTCUT_COUNT,
  moveAction,
  SEPARATOR,
  type EditorRow,
} from '../editorRows';
import { useShortcutKeys } from './useShortcutKeys';

export type ShortcutEditor = ReturnType<typeof useShortcutEditor>;

/** Holds the unsaved order of all actions. */
export function useShortcutEditor() {
  const savedKeys = useShortcutKeys();
  const [editedRows, setEditedRows] = useState<EditorRow[]>();
  const rows = editedRows ?? buildRows(savedKeys);
  const selectedKeys = getSelectedKeys(rows);

  function moveToIndex(actionKey: ActionKey, toIndex: number) {
    const result = moveAction(rows, actionKey, toIndex);
    setEditedRows(result.rows);
    playSelectionHaptic();
    if (result.evictedKey) showSnackbar(describePosition(result.evictedKey, result.rows));
    else AccessibilityInfo.announceForAccessibility(describePosition(actionKey, result.rows));
  }

  function toggleAction(actionKey: ActionKey) {
    if (selectedKeys.includes(actionKey) || selectedKeys.length < MAX_SHORTCUT_COUNT) {
      moveToIndex(actionKey, rows.indexOf(SEPARATOR));
    } else {
      showSnackbar(t('shortcuts.full', { max: MAX_SHORTCUT_COUNT }));
    }
  }

  return { rows, selectedKeys, moveToIndex, toggleAction };
}

function describePosition(actionKey: ActionKey, rows: EditorRow[]): string {
  const name = t(`actions.${actionKey}.label`);
  const position = getSelectedKeys(rows).indexOf(actionKey) + 1;
  return t(position > 0 ? 'shortcuts.movedToPosition' : 'shortcuts.movedToMore', {
    name,
    position,
  });
}
