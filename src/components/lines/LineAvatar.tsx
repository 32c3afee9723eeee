import Briefcase from 'lucide-react-native/icons/briefcase';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { LineType } from '@/domain/lines/lineType';
import { GradientSurface } from '../GradientSurface';
import { Icon } from '../Icon';

const ICONS = { prepaid: Smartphone, postpaid: Briefcase, fiber: Router, '4g': RadioTower };

export function LineAvatar({ type, size = 40 }: { type: LineType; size?: number }) {
  return (
    <GradientSurface
      lineType={type}
      ringsSize={0}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={ICONS[type]} size={size / 2} color="onGradient" />
    </GradientSurface>
  );
}
