import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO_DOT_COLOR } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

export const LOGO_PATH = 'M35 8H27a12 12 0 0 0 0 24h10a12 12 0 0 1 0 24H29';

/** Sila's mark, for a gradient background. */
export function LogoMark({ height }: { height: number }) {
  const colors = useColors();
  return (
    <Svg width={(height * 46) / 60} height={height} viewBox="9 2 46 60" fill="none">
      <Path d={LOGO_PATH} stroke={colors.onGradient} strokeWidth={9} strokeLinecap="round" />
      <Circle cx={49} cy={8} r={5.5} fill={LOGO_DOT_COLOR} />
      <Circle cx={15} cy={56} r={5.5} fill={LOGO_DOT_COLOR} />
    </Svg>
  );
}
