import { useUnistyles } from 'react-native-unistyles';

import { Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { playSelectionHaptic } from '@/device/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, isDark } = useUnistyles().theme;
  const selectedColor = isDark ? colors.outline : colors.surface;
  return (
    <Row
      role="tablist"
      align="stretch"
      style={{
        padding: 3,
        borderRadius: RADII.field,
        backgroundColor: isDark ? colors.surface : colors.surfaceElevated,
      }}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => {
              playSelectionHaptic();
              onChange(segment.value);
            }}
            style={{
              flex: 1,
              minHeight: 38,
              justifyContent: 'center',
              borderRadius: RADII.field - 3,
              backgroundColor: isSelected ? selectedColor : 'transparent',
            }}
          >
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              isCentered
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
