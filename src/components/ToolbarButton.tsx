import type { LucideIcon } from 'lucide-react-native';
import type { ViewStyle } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Omits the round surface, for an icon inside a field, a row or a card. */
  isPlain?: boolean;
  isDirectional?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  color,
  isPlain,
  isDirectional,
}: ToolbarButtonProps) {
  const colors = useColors();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={{ ...BUTTON_STYLE, ...(!isPlain && surfaceStyle) }}
    >
      <Icon
        icon={icon}
        color={color ?? (isPlain ? 'onSurfaceVariant' : 'onSurface')}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const BUTTON_STYLE: ViewStyle = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.full,
};
