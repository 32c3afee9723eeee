import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import { isRtl } from '@/i18n';
import { ListItem } from './ListItem';

const THUMB_TRAVEL = 20;

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch. */
export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps) {
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    />
  );
}

/** The look of a switch. Its parent provides the role and the press handler. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const onOffset = isRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <View
      style={{
        width: 48,
        padding: 3,
        borderRadius: 14,
        backgroundColor: isOn ? colors.primary : colors.outline,
      }}
    >
      <Animated.View
        style={{
          width: 22,
          height: 22,
          borderRadius: 11,
          backgroundColor: colors.onGradient,
          transform: [{ translateX: isOn ? onOffset : 0 }],
          transitionProperty: 'transform',
          transitionDuration: 150,
        }}
      />
    </View>
  );
}
