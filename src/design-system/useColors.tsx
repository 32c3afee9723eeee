import { createContext, use, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { lightColors } from './colors';

const ColorsContext = createContext(lightColors);

/** Subscribes once: each `useUnistyles` call adds a native listener and reads the runtime per render. */
export function ColorsProvider({ children }: { children: ReactNode }) {
  return <ColorsContext value={useUnistyles().theme.colors}>{children}</ColorsContext>;
}

/** For colours passed as props. A style sheet gets the theme from `StyleSheet.create`. */
export function useColors() {
  return use(ColorsContext);
}
