import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { GROW_DURATION_MS } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { isRtl } from '@/i18n';

const SIZE = 80;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
  children: ReactNode;
}

export function ProgressRing({ fraction, tone, children }: ProgressRingProps) {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: GROW_DURATION_MS }));
  }, [fraction, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  // Two half circles from the top: clockwise in English, anticlockwise in Arabic.
  const halfCircle = `a ${RADIUS} ${RADIUS} 0 0 ${isRtl() ? 0 : 1} 0`;
  const circle = `M ${SIZE / 2} ${STROKE_WIDTH / 2} ${halfCircle} ${2 * RADIUS} ${halfCircle} ${-2 * RADIUS}`;
  return (
    <Column align="center" justify="center" style={{ width: SIZE, height: SIZE }}>
      <View style={{ position: 'absolute' }}>
        <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={STROKE_WIDTH}>
          <Path d={circle} stroke={colors[`${tone}Container`]} />
          {fraction > 0 && (
            <AnimatedPath
              d={circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}
