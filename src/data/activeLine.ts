import type { Line } from './api/schema';
import { useLines } from './queries/home';
import { createUserStore } from './userStorage';

const useActiveLineStore = createUserStore<{ lineId?: string }>('active-line', {});

export function setActiveLine(lineId: string) {
  useActiveLineStore.setState({ lineId });
}

/** The selected line, or the first one. Undefined until the user has a line. */
export function useActiveLine(): Line | undefined {
  const lines = useLines();
  const lineId = useActiveLineStore(state => state.lineId);
  return lines.find(line => line.id === lineId) ?? lines[0];
}
