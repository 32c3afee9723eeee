import { findInvoices, matchesLine, parseReference } from '../accountRecords';

describe('matchesLine', () => {
  it.each([
    ['fib', true],
    ['٠٧٩ ٠٠٠', true],
    ['+962 79 000 0103', true],
    ['iber', false],
    ['79', false],
  ])('for "%s" is %s', (query, expected) => {
    expect(matchesLine(query, { name: 'Home fiber', msisdn: '790000103' })).toBe(expected);
  });
});

describe('findInvoices', () => {
  const invoices = [
    { number: 'INV/2612/0417', month: '2026-12' },
    { number: 'INV/2611/0417', month: '2026-11' },
    { number: 'INV/2512/0417', month: '2025-12' },
  ];

  it.each([
    ['inv-2611-0417', false, ['2026-11']],
    ['nove', false, ['2026-11']],
    ['december 2025', false, ['2025-12']],
    ['فاتورة كانون الأول', true, ['2026-12', '2025-12']],
    ['فاتورة شهر ١١', true, ['2026-11']],
    ['bills 2026', true, ['2026-12', '2026-11']],
    ['recharge 11', false, []],
  ])('for "%s" finds the expected months', (query, mentionsBill, expectedMonths) => {
    expect(findInvoices(query, invoices, mentionsBill).map(({ month }) => month)).toEqual(
      expectedMonths,
    );
  });
});

describe('parseReference', () => {
  it.each(['SL-7K2M-9QX4', 'sl 7k2m 9qx4', 'sl7k2m9qx4', 'Reference: \u2066SL-٧K2M-9QX4\u2069'])(
    'reads "%s"',
    query => {
      expect(parseReference(query)).toBe('SL-7K2M-9QX4');
    },
  );

  it.each(['SL-7K2M', 'sluggishly', 'slower data'])('rejects "%s"', query => {
    expect(parseReference(query)).toBeUndefined();
  });
});
