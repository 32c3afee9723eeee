import { getStatementRange, listChartMonths, resolvePeriod } from '../periods';

const TODAY = '2027-01-09';

it.each([
  ['allTime', undefined, undefined],
  ['thisMonth', '2027-01-01', TODAY],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last3Months', '2026-11-01', TODAY],
  ['last12Months', '2026-02-01', TODAY],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('resolves %s to %s – %s', (preset, from, to) => {
  expect(resolvePeriod(preset, TODAY)).toEqual({ from, to });
});

it.each([
  [{}, '2025-01-10'],
  [{ from: '2020-01-01', to: '2026-12-31' }, '2025-01-01'],
  [{ from: '2020-01-01', to: '2028-02-28' }, '2026-03-01'],
  [{ from: '2026-12-03', to: '2026-12-31' }, '2026-12-03'],
])('starts the statement of %j on %s', (range, expected) => {
  expect(getStatementRange(range, TODAY).from).toBe(expected);
});

it('charts the months that a range touches', () => {
  expect(listChartMonths({ from: '2026-10-31', to: '2026-12-01' }, TODAY)).toEqual([
    '2026-10',
    '2026-11',
    '2026-12',
  ]);
});

it('charts at most the last 12 months', () => {
  const months = listChartMonths({}, TODAY);

  expect([months[0], months.at(-1)]).toEqual(['2026-02', '2027-01']);
});
