import type { ReactNode } from 'react';
// On Android, a sheet's pan gesture cancels the scrolling of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_PADDING } from '@/design-system/metrics';

/** One line of chips that scrolls to the edges of a padded screen or sheet. */
export function ChipBar({ children, isCentered }: { children: ReactNode; isCentered?: boolean }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4 }}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: isCentered ? 'center' : 'flex-start',
        gap: 8,
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: 4,
      }}
    >
      {children}
    </ScrollView>
  );
}
