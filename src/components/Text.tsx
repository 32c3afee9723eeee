import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/design-system/colors';
import {
  getFontStyle,
  getMaxFontScale,
  type FontWeight,
  type TypeVariant,
} from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { isRtl } from '@/i18n';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses the tabular digits of the Latin font in both languages. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const textStyle: TextStyle = {
    ...getFontStyle(isRtl() && !isNumeric ? 'arabic' : 'latin', variant, weight),
    ...(isNumeric && { fontVariant: ['tabular-nums'] }),
    ...(isCentered && { textAlign: 'center' }),
    color: colors[color],
    writingDirection: isRtl() ? 'rtl' : 'ltr',
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[textStyle, style]}
    />
  );
}

/** Secondary text: subtitles, hints and captions. */
export function SupportingText(props: TextProps) {
  return <Text variant="footnote" color="onSurfaceVariant" {...props} />;
}
