import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/data/connectivity';
import type { ColorName } from '@/design-system/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { Icon } from './Icon';
import { showOfflineSnackbar } from './Snackbar';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceElevated', foreground: 'onSurface' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  primaryOnGradient: { background: 'onGradient', foreground: 'onLight' },
  secondaryOnGradient: { background: 'gradientOverlay', foreground: 'onGradient' },
  unavailable: { background: 'surfaceElevated', foreground: 'onSurfaceVariant' },
  unavailableOnGradient: { background: 'gradientOverlay', foreground: 'onGradientVariant' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Offline, the button looks disabled and a tap says "No connection". */
  requiresConnection?: boolean;
  /** Shares the free width of a row. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  requiresConnection,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = requiresConnection && !isOnline;
  const { background, foreground } =
    VARIANTS[isUnavailable ? getUnavailableVariant(variant) : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => (isUnavailable ? showOfflineSnackbar() : onPress())}
      style={{
        ...BUTTON_STYLE,
        flexGrow: grow,
        minHeight: isCompact ? MIN_TOUCH_SIZE : 52,
        backgroundColor: colors[background],
        opacity: isDisabled ? 0.5 : 1,
      }}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
      <Text weight="semibold" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** An offline button still answers a tap, so it is greyed rather than faded below 4.5:1 contrast. */
function getUnavailableVariant(variant: keyof typeof VARIANTS) {
  return variant.endsWith('OnGradient') ? 'unavailableOnGradient' : 'unavailable';
}

const BUTTON_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  minWidth: 88,
  maxWidth: '100%',
  paddingHorizontal: 20,
  paddingVertical: 8,
  borderRadius: RADII.full,
};
