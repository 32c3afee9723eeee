export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
export type Script = 'latin' | 'arabic';

const TYPE_SCALE = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  footnote: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  figure: { fontSize: 44, lineHeight: 52, weight: 'bold' },
} as const;

export type TypeVariant = keyof typeof TYPE_SCALE;

export function getFontStyle(
  script: Script,
  variant: TypeVariant,
  weight: FontWeight = TYPE_SCALE[variant].weight,
) {
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  const fontFamily = `${script}-${weight}`;
  if (script === 'arabic') {
    // Letter spacing would break the joins between Arabic letters.
    return { fontFamily, fontSize, lineHeight: Math.round(lineHeight * 1.15), letterSpacing: 0 };
  }
  return { fontFamily, fontSize, lineHeight, letterSpacing: fontSize >= 20 ? fontSize * -0.02 : 0 };
}

/** Body text scales to 200%. Headings are already large, and scale less so that they still fit. */
export function getMaxFontScale(variant: TypeVariant): number {
  return TYPE_SCALE[variant].fontSize >= 20 ? 1.4 : 2;
}
