/** Colours on a gradient, which is the same in both themes. */
const gradientColors = {
  onGradient: '#FFFFFF',
  onGradientVariant: '#FFFFFFE0',
  gradientOverlay: '#FFFFFF24',
  onLight: '#17191C',
  scrim: '#000000',
};

export const lightColors = {
  ...gradientColors,
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceElevated: '#ECEAE4',
  outline: '#E3E0D8',
  onSurface: '#17191C',
  onSurfaceVariant: '#5C6066',
  onPrimary: '#FFFFFF',
  primary: '#08695F',
  primaryContainer: '#DDF1EC',
  info: '#2A55B5',
  infoContainer: '#E5ECFB',
  warning: '#8F5200',
  warningContainer: '#FCEFD6',
  error: '#B3302B',
  errorContainer: '#FBE8E5',
  accent: '#7A3C9E',
  accentContainer: '#F2E8F8',
  neutral: '#5C6066',
  neutralContainer: '#ECEAE4',
};

export const darkColors: typeof lightColors = {
  ...gradientColors,
  background: '#0A0C0E',
  surface: '#15181C',
  surfaceElevated: '#20242A',
  outline: '#282D34',
  onSurface: '#F1EEE7',
  onSurfaceVariant: '#9A9FA7',
  onPrimary: '#05231F',
  primary: '#62D6C2',
  primaryContainer: '#12332F',
  info: '#8FB2FF',
  infoContainer: '#19253F',
  warning: '#F2B660',
  warningContainer: '#382911',
  error: '#FF8B82',
  errorContainer: '#3A1917',
  accent: '#D2A3F0',
  accentContainer: '#2E1D3A',
  neutral: '#9A9FA7',
  neutralContainer: '#20242A',
};

export type ColorName = keyof typeof lightColors;

/** A colour with a matching `${tone}Container` background. */
export type Tone = 'primary' | 'info' | 'warning' | 'error' | 'accent' | 'neutral';

export const LINE_GRADIENTS = {
  prepaid: ['#0B7A6E', '#07393C'],
  postpaid: ['#3450B4', '#191C52'],
  fiber: ['#7A3C9E', '#31174D'],
  '4g': ['#A5502B', '#4F1F16'],
} as const;

export const LOGO_DOT_COLOR = '#F2B660';
