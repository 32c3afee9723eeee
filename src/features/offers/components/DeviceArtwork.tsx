import { useId, type ComponentType } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Offer } from '@/data/api/schema';
import { darkColors, lightColors } from '@/design-system/colors';

// The artwork sits on a gradient, which is the same in both themes.
const DARK = darkColors.surface;
const WHITE = lightColors.surface;
const SHADE = lightColors.outline;
const BODY_PROPS = { fill: DARK, stroke: darkColors.neutral, strokeWidth: 1.2 };

/** `accentFill` is the gradient of a display. */
type ShapeProps = { accentFill: string };

function Phone({ accentFill }: ShapeProps) {
  return (
    <G transform="rotate(8 80 100)">
      <Rect x={125} y={58} width={4} height={26} rx={2} fill={darkColors.neutral} />
      <Rect x={36} y={20} width={91} height={180} rx={18} {...BODY_PROPS} />
      <Rect x={41} y={25} width={81} height={170} rx={14} fill={accentFill} />
      <Path d="M41 128c26-38 50 6 81-44v100H41z" fill={WHITE} opacity={0.16} />
      <Path d="M41 150c30-26 56 4 81-30v70H41z" fill={WHITE} opacity={0.16} />
      <Rect x={69} y={31} width={25} height={8} rx={4} fill={DARK} />
    </G>
  );
}

function Tablet({ accentFill }: ShapeProps) {
  return (
    <G transform="rotate(6 80 100)">
      <Rect x={14} y={24} width={128} height={176} rx={13} {...BODY_PROPS} />
      <Rect x={21} y={31} width={114} height={162} rx={7} fill={accentFill} />
      <Path d="M21 132c38-48 70 10 114-50v104H21z" fill={WHITE} opacity={0.16} />
      <Circle cx={78} cy={27.8} r={1.4} fill={darkColors.neutral} />
      <Path d="M144 50a3 3 0 0 1 6 0v78l-3 10-3-10z" fill={WHITE} />
    </G>
  );
}

function Watch({ accentFill }: ShapeProps) {
  return (
    <G transform="rotate(10 80 80)">
      <Path d="M58-12h44v32l6 18v84l-6 18v32H58v-32l-6-18V38l6-18z" fill={SHADE} />
      <Rect x={117} y={58} width={8} height={17} rx={3} fill={darkColors.neutral} />
      <Rect x={41} y={34} width={78} height={92} rx={24} {...BODY_PROPS} />
      <Rect x={47} y={40} width={66} height={80} rx={19} fill={accentFill} />
      <Circle
        cx={80}
        cy={80}
        r={25}
        stroke={WHITE}
        strokeWidth={4}
        strokeDasharray={[1.5, 11.59]}
      />
      <Path
        d="M69 72l11 8 14-13"
        stroke={WHITE}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function Router({ accentFill }: ShapeProps) {
  return (
    <G transform="rotate(-6 80 100)">
      <Path
        d="M50 36a43 43 0 0 1 60 0M60 47a29 29 0 0 1 40 0M70 58a15 15 0 0 1 20 0"
        stroke={WHITE}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={18} y={72} width={124} height={70} rx={22} {...BODY_PROPS} />
      <Rect x={32} y={86} width={68} height={42} rx={10} fill={accentFill} />
      <Path
        d="M51 117v-4M61 117v-9M71 117v-14M81 117v-20"
        stroke={WHITE}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={120} cy={107} r={8} stroke={darkColors.primary} strokeWidth={2.5} />
    </G>
  );
}

function Earbuds({ accentFill }: ShapeProps) {
  return (
    <>
      {['rotate(-10 60 40)', 'translate(160 0) scale(-1 1) rotate(-10 60 40)'].map(transform => (
        <G key={transform} transform={transform}>
          <Ellipse cx={40} cy={38} rx={9} ry={10} fill={accentFill} />
          <Rect x={57} y={32} width={12} height={44} rx={6} fill={SHADE} />
          <Ellipse cx={56} cy={34} rx={16} ry={14} fill={WHITE} />
          <Ellipse cx={59} cy={32} rx={2.5} ry={5} fill={DARK} />
        </G>
      ))}
      <Rect x={30} y={84} width={100} height={64} rx={27} fill={WHITE} />
      <Path d="M31 106h98" stroke={SHADE} strokeWidth={2} />
      <Rect x={66} y={102} width={28} height={8} rx={4} fill={SHADE} />
      <Circle cx={80} cy={124} r={2.5} fill={lightColors.primary} />
    </>
  );
}

const SHAPES: Record<Offer['deviceKind'], ComponentType<ShapeProps>> = {
  phone: Phone,
  tablet: Tablet,
  watch: Watch,
  router: Router,
  earbuds: Earbuds,
};

export function DeviceArtwork({ kind, size }: { kind: Offer['deviceKind']; size: number }) {
  const gradientId = useId();
  const Shape = SHAPES[kind];
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160" fill="none">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset={0} stopColor={darkColors.warning} />
          <Stop offset={0.35} stopColor={darkColors.error} />
          <Stop offset={0.9} stopColor={lightColors.accent} />
        </LinearGradient>
      </Defs>
      <Shape accentFill={`url(#${gradientId})`} />
    </Svg>
  );
}
