import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { LayoutDirection } from '@/device/adapters';

const direction = localStorage.getItem('direction') ?? 'ltr';

export const layoutDirection: LayoutDirection = {
  isRtl: () => direction === 'rtl',
  async reloadWithDirection(isRtl) {
    localStorage.setItem('direction', isRtl ? 'rtl' : 'ltr');
    location.reload();
  },
};

export function applyLayoutDirection() {
  Object.assign(document.documentElement, {
    dir: direction,
    lang: direction === 'rtl' ? 'ar' : 'en',
  });
}

// react-native-web resolves `start` and `end` from the nearest view with a `dir` prop.
export function DirectionRoot({ children }: PropsWithChildren) {
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
