import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { Row } from '@/design-system/layout';
import { useColors } from '@/design-system/useColors';

export const BAR_HEIGHT = 10;

interface BarSegment {
  value: number;
  color: ColorName;
  opacity?: number;
}

/** Shows the proportions of figures that are also given as text, so screen readers skip it. */
export function StackedBar({ segments, width }: { segments: BarSegment[]; width?: number }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={3} style={{ width }}>
      {segments
        .filter(segment => segment.value > 0)
        .map(({ value, color, opacity }, index) => (
          <View
            key={index}
            style={{
              flexGrow: value,
              minWidth: 4,
              height: BAR_HEIGHT,
              borderRadius: 3,
              backgroundColor: colors[color],
              opacity,
            }}
          />
        ))}
    </Row>
  );
}
