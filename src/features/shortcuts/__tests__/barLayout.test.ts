import { getColumnCount } from '../barLayout';

it.each([
  { barWidth: 328, fontScale: 1, expected: 6 },
  { barWidth: 288, fontScale: 1, expected: 3 },
  { barWidth: 358, fontScale: 2, expected: 3 },
  { barWidth: 288, fontScale: 2, expected: 2 },
])(
  'uses $expected columns in $barWidth points at font scale $fontScale',
  ({ barWidth, fontScale, expected }) => {
    expect(getColumnCount(['Gifts', 'Recharge'], barWidth, fontScale)).toBe(expected);
  },
);
