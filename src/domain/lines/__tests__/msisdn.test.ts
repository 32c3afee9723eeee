import { readCases } from '@test/readCases';
import { formatMsisdn, parseMsisdn } from '../msisdn';

it.each(readCases<{ input: string; expected: string | null }>('msisdn'))(
  'parses $input as $expected',
  ({ input, expected }) => {
    expect(parseMsisdn(input)).toBe(expected);
  },
);

it('parses a tel: link', () => {
  expect(parseMsisdn('tel:+962791234567')).toBe('791234567');
});

it('parses a number copied from the app', () => {
  expect(parseMsisdn(formatMsisdn('791234567'))).toBe('791234567');
});
