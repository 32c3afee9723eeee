import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { useColors } from '@/design-system/useColors';
import { Icon } from './Icon';

interface TintedIconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isDirectional?: boolean;
}

export function TintedIcon({ icon, tone = 'primary', size = 40, isDirectional }: TintedIconProps) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} color={tone} size={size / 2} isDirectional={isDirectional} />
    </Column>
  );
}
