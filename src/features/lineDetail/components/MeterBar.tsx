import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Tone } from '@/design-system/colors';
import { Row } from '@/design-system/layout';
import { GROW_DURATION_MS } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';

const BAR_STYLE = { height: 8, borderRadius: 4 };

interface MeterBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The position of a vertical marker, from 0 to 1. */
  markerFraction?: number;
  tone: Tone;
}

/** A decorative bar. The text next to it states its figures. */
export function MeterBar({ fraction, markerFraction, tone }: MeterBarProps) {
  const colors = useColors();
  const widthPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));

  useEffect(() => {
    widthPercent.set(withTiming(toPercent(fraction), { duration: GROW_DURATION_MS }));
  }, [fraction, widthPercent]);

  return (
    <Row aria-hidden style={{ ...BAR_STYLE, backgroundColor: colors[`${tone}Container`] }}>
      <Animated.View style={[{ ...BAR_STYLE, backgroundColor: colors[tone] }, fillStyle]} />
      {markerFraction !== undefined && (
        <View
          style={{
            position: 'absolute',
            top: -4,
            start: `${toPercent(markerFraction)}%`,
            marginStart: -1,
          }}
        >
          <MeterMarker />
        </View>
      )}
    </Row>
  );
}

export function MeterMarker() {
  const backgroundColor = useColors().onSurface;
  return <View style={{ width: 2, height: 16, borderRadius: 1, backgroundColor }} />;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1) * 100;
}
