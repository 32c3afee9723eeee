import { View } from 'react-native';

import type { Tone } from '@/design-system/colors';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { Text } from './Text';

export function StatusTag({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View
      style={{
        paddingHorizontal: 8,
        paddingVertical: 3,
        borderRadius: RADII.full,
        backgroundColor,
      }}
    >
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}
