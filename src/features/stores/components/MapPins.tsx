import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';

interface StorePinProps {
  isOpen: boolean;
  storeCount?: number;
  isSelected?: boolean;
}

/** Filled while open and outlined while closed, so that colour is not the only difference. */
export function StorePin({ isOpen, storeCount = 1, isSelected }: StorePinProps) {
  const foreground = isOpen ? 'onPrimary' : 'neutral';
  const diameter = isSelected ? 50 : 36;
  return (
    <Disc
      diameter={diameter}
      fill={isOpen ? 'primary' : 'surface'}
      stroke={isOpen ? 'surface' : 'neutral'}
    >
      {storeCount === 1 ? (
        <Icon icon={StoreIcon} size={diameter * 0.46} color={foreground} />
      ) : (
        <Text
          variant="footnote"
          weight="bold"
          color={foreground}
          isNumeric
          allowFontScaling={false}
        >
          {storeCount}
        </Text>
      )}
    </Disc>
  );
}

export function UserPin() {
  const haloStyle = { borderRadius: RADII.full, opacity: 0.18, backgroundColor: useColors().info };
  return (
    <View collapsable={false} style={{ padding: 8 }}>
      <View style={[StyleSheet.absoluteFill, haloStyle]} />
      <Disc diameter={20} fill="info" stroke="surface" />
    </View>
  );
}

interface DiscProps {
  diameter: number;
  fill: ColorName;
  stroke: ColorName;
  children?: ReactNode;
}

/** The padding holds the shadow and completes the touch target. */
function Disc({ diameter, fill, stroke, children }: DiscProps) {
  const colors = useColors();
  return (
    <View collapsable={false} style={{ padding: 4 }}>
      <Column
        align="center"
        justify="center"
        style={{
          width: diameter,
          height: diameter,
          borderRadius: RADII.full,
          borderWidth: 2,
          borderColor: colors[stroke],
          backgroundColor: colors[fill],
          boxShadow: `0 1px 3px ${colors.scrim}40`,
        }}
      >
        {children}
      </Column>
    </View>
  );
}
