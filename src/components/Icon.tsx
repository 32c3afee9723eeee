import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';
import { isRtl } from '@/i18n';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors an icon that points along the reading direction. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'onSurface', isDirectional }: IconProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={isDirectional && isRtl() ? { transform: [{ scaleX: -1 }] } : undefined}
    >
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}

export function DisclosureIcon() {
  return <Icon icon={ChevronRight} color="onSurfaceVariant" isDirectional />;
}
