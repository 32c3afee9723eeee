import { compareVersions } from '../compareVersions';

it.each([
  ['1.0.0', '1.0.1', -1],
  ['1.9.0', '1.10.0', -1],
  ['2.0.0', '1.99.99', 1],
  ['1.2', '1.2.0', 0],
])('orders %s and %s as %i', (first, second, expected) => {
  expect(Math.sign(compareVersions(first, second))).toBe(expected);
});
