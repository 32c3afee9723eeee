import { darkColors, lightColors } from '../colors';

const TONES = ['primary', 'info', 'warning', 'error', 'accent', 'neutral'];
const NEUTRALS = ['background', 'surface', 'surfaceElevated'];
const PAIRS = [
  ['onPrimary', 'primary'],
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ...[...TONES, 'onSurface', 'onSurfaceVariant'].flatMap(text =>
    NEUTRALS.map(background => [text, background]),
  ),
];

function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(PAIRS)('gives %s on %s a contrast of at least 5', (text, background) => {
    const luminances = [text, background].map(
      role => getLuminance(colors[role as keyof typeof colors]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(5);
  });
});
