import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';

// These replace the library's defaults, which screen readers announce in English.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        {
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
          borderTopWidth: 1,
          borderColor: colors.outline,
          backgroundColor: colors.background,
        },
      ]}
    />
  );
}

export function SheetHandle() {
  const backgroundColor = useColors().onSurfaceVariant;
  return (
    <View
      style={{
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: 10,
        borderRadius: 2,
        opacity: 0.4,
        backgroundColor,
      }}
    />
  );
}
