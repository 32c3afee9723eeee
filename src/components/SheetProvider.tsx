import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { DeferredMount } from './DeferredMount';

const useSheetStore = create(() => ({ openCount: 0 }));

/** Renders sheets above `children`. Android ignores `aria-modal`, so it hides them from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren) {
  const isHidden = useSheetStore(state => Platform.OS === 'android' && state.openCount > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isHidden} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration() {
  useEffect(() => {
    useSheetStore.setState(state => ({ openCount: state.openCount + 1 }));
    return () => useSheetStore.setState(state => ({ openCount: state.openCount - 1 }));
  }, []);
}

/** VoiceOver skips only the siblings of a modal view, and this view is the screens' sibling. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      <DeferredMount>{children}</DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
