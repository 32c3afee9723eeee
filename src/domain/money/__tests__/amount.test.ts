import fc from 'fast-check';

import { readCases } from '@test/readCases';
import { formatFils, formatFilsForInput, parseAmountFils } from '../amount';
import { createAmountSchema, RECHARGE_LIMITS, stepAmount } from '../amountSchema';

it.each(readCases<{ input: string; expected: number | null }>('amounts'))(
  'parses $input as $expected',
  ({ input, expected }) => {
    expect(parseAmountFils(input)).toBe(expected);
  },
);

it.each([
  [0, '0.000'],
  [5, '0.005'],
  [1_234_500, '1,234.500'],
  [-1100, '−1.100'],
])('formats %i fils as %s', (fils, expected) => {
  expect(formatFils(fils)).toBe(expected);
});

it('parses every formatted input back to the same amount', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fils => parseAmountFils(formatFilsForInput(fils)) === fils),
    { seed: 1, examples: [[0], [10_000], [1_000_000]] },
  );
});

it.each([
  ['0.25', 'range'],
  ['250', 'range'],
  ['1.2', 'step'],
  ['1,500', 'format'],
])('rejects a recharge of %s with the %s issue', (input, expected) => {
  expect(createAmountSchema(RECHARGE_LIMITS).safeParse(input).error?.issues[0]?.message).toBe(
    expected,
  );
});

it.each([
  [1200, 1, 1500],
  [1200, -1, 1000],
  [500, -1, 500],
  [250_000, -1, 200_000],
] as const)('steps %i fils in direction %i to %i', (fils, direction, expected) => {
  expect(stepAmount(fils, direction, RECHARGE_LIMITS)).toBe(expected);
});
