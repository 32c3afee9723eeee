import type { LucideIcon } from 'lucide-react-native';
import type { ViewStyle } from 'react-native';

import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** 'radio' for one of several, 'checkbox' for a toggle, and 'button' when it opens something. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
}: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'background' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={{
        ...CHIP_STYLE,
        borderColor: isSelected ? colors.onSurface : colors.outline,
        backgroundColor: isSelected ? colors.onSurface : colors.surface,
      }}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="footnote" weight="medium" color={foreground}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

const CHIP_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  minWidth: 48,
  minHeight: 36,
  paddingHorizontal: 14,
  borderWidth: 1,
  borderRadius: RADII.full,
};
