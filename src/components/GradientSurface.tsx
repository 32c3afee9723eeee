import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LINE_GRADIENTS } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';
import type { LineType } from '@/domain/lines/lineType';
import { isRtl } from '@/i18n';

interface GradientSurfaceProps {
  /** Each line type has a gradient. Prepaid's is the brand's. */
  lineType?: LineType;
  /** The diameter of the concentric rings in the top trailing corner; 0 omits them. */
  ringsSize?: number;
  /** A plain style object. */
  style?: ViewStyle;
  children: ReactNode;
}

export function GradientSurface({
  lineType = 'prepaid',
  ringsSize = 240,
  style,
  children,
}: GradientSurfaceProps) {
  const colors = useColors();
  const startX = isRtl() ? 1 : 0;
  return (
    <LinearGradient
      colors={LINE_GRADIENTS[lineType]}
      start={{ x: startX, y: 0 }}
      end={{ x: 1 - startX, y: 1 }}
      style={{ overflow: 'hidden', ...style }}
    >
      {ringsSize > 0 && (
        <View
          aria-hidden
          style={{ position: 'absolute', top: ringsSize * -0.34, end: ringsSize * -0.3 }}
        >
          <Svg width={ringsSize} height={ringsSize} viewBox="-120 -120 240 240" fill="none">
            {[36, 62, 88, 114].map((radius, index) => (
              <Circle
                key={radius}
                r={radius}
                stroke={colors.onGradient}
                strokeWidth={10}
                opacity={0.14 - index * 0.032}
              />
            ))}
          </Svg>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}
