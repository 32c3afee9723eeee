import { useDeferredValue } from 'react';

import type { Line } from './api/schema';
import { useLines } from './queries/home';
import { createUserStore } from './userStorage';

const useActiveLineStore = createUserStore<{ lineId?: string }>('active-line', {});

export function setActiveLine(lineId: string) {
  useActiveLineStore.setState({ lineId });
}

/**
 * The selected line, or the first one. Undefined until the user has a line. A new selection is
 * deferred, so that the tabs and all mounted screens render it together in interruptible tasks.
 */
export function useActiveLine(): Line | undefined {
  const lines = useLines();
  const lineId = useDeferredValue(useActiveLineStore(state => state.lineId));
  return findActiveLine(lines, lineId);
}

/** For event handlers, whose component need not render again when the line changes. */
export function getActiveLine(lines: Line[]): Line | undefined {
  return findActiveLine(lines, useActiveLineStore.getState().lineId);
}

function findActiveLine(lines: Line[], lineId: string | undefined) {
  return lines.find(line => line.id === lineId) ?? lines[0];
}
