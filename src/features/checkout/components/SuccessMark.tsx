import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { GROW_DURATION_MS } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';

const CHECK_LENGTH = 38;
const AnimatedPath = Animated.createAnimatedComponent(Path);

export function SuccessMark() {
  const colors = useColors();
  const hiddenLength = useSharedValue(CHECK_LENGTH);
  useEffect(() => {
    hiddenLength.set(withTiming(0, { duration: GROW_DURATION_MS }));
  }, [hiddenLength]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));
  return (
    <Svg width={92} height={92} fill="none">
      <Circle cx={46} cy={46} r={46} fill={colors.primaryContainer} />
      <Circle cx={46} cy={46} r={32} fill={colors.primary} />
      <AnimatedPath
        d="M34 47l8 8 17-18"
        stroke={colors.onPrimary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[CHECK_LENGTH, CHECK_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
