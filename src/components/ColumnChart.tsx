import { useEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Tone } from '@/design-system/colors';
import { Column, Row } from '@/design-system/layout';
import { GROW_DURATION_MS } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHART_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const COLUMN_STYLE: ViewStyle = { flex: 1, gap: 6, paddingHorizontal: 3 };

export interface ChartColumn {
  key: string;
  /** Stacked from the bottom. */
  segments: { value: number; tone: Tone }[];
  axisLabel?: string;
  /** What a screen reader says for the column. */
  description: string;
}

interface ColumnChartProps {
  /** Oldest first. The order mirrors in Arabic. */
  columns: ChartColumn[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function ColumnChart({ columns, selectedKey, onSelect }: ColumnChartProps) {
  const maxTotal = Math.max(1, ...columns.map(sumSegments));
  return (
    <Row role="radiogroup" style={{ marginHorizontal: -3 }}>
      {columns.map(column => {
        const isSelected = column.key === selectedKey;
        return (
          <Touchable
            key={column.key}
            role="radio"
            aria-checked={isSelected}
            aria-label={column.description}
            style={COLUMN_STYLE}
            onPress={() => {
              playSelectionHaptic();
              onSelect(column.key);
            }}
          >
            <Bar
              column={column}
              fraction={sumSegments(column) / maxTotal}
              isSelected={isSelected}
            />
            {column.axisLabel !== undefined && (
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                allowFontScaling={false}
                isCentered
                isNumeric
                style={{ marginHorizontal: -3 }}
              >
                {column.axisLabel}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

function Bar({
  column,
  fraction,
  isSelected,
}: {
  column: ChartColumn;
  fraction: number;
  isSelected: boolean;
}) {
  const colors = useColors();
  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    height.set(
      withTiming(Math.max(fraction * CHART_HEIGHT, MIN_BAR_HEIGHT), { duration: GROW_DURATION_MS }),
    );
  }, [fraction, height]);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Column justify="flex-end" style={{ height: CHART_HEIGHT }}>
      <Animated.View
        style={[
          {
            flexDirection: 'column-reverse',
            gap: 1.5,
            overflow: 'hidden',
            borderRadius: 6,
            backgroundColor: fraction > 0 ? undefined : colors.outline,
          },
          heightStyle,
        ]}
      >
        {column.segments.map(({ value, tone }, index) => (
          <View
            key={index}
            style={{
              flexGrow: value,
              backgroundColor: colors[tone],
              opacity: isSelected ? 1 : 0.36,
            }}
          />
        ))}
      </Animated.View>
    </Column>
  );
}

function sumSegments(column: ChartColumn): number {
  return column.segments.reduce((total, segment) => total + segment.value, 0);
}
