import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PRESS_DURATION_MS } from '@/design-system/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** A plain style object: Reanimated cannot merge a unistyles style with its transition. */
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of everything that can be tapped. It shrinks slightly while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        ...style,
        ...(isPressed && { opacity: 0.75 }),
        transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
        transitionProperty: 'transform',
        transitionDuration: PRESS_DURATION_MS,
      }}
    />
  );
}
