import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { DeferredMount } from './DeferredMount';

const useSheetStore = create(() => ({ openIds: [] as string[] }));

/** Renders sheets above `children`. Android ignores `aria-modal`, so it hides them from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren) {
  const isHidden = useSheetStore(state => Platform.OS === 'android' && state.openIds.length > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isHidden} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Registers the caller as an open sheet while it is mounted. A later sheet hides it from TalkBack. */
export function useSheetRegistration() {
  const id = useId();
  useEffect(() => {
    useSheetStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
    return () =>
      useSheetStore.setState(({ openIds }) => ({ openIds: openIds.filter(other => other !== id) }));
  }, [id]);
  const isHidden = useSheetStore(
    ({ openIds }) => Platform.OS === 'android' && openIds.slice(0, -1).includes(id),
  );
  return { isHidden };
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
