import { listChartMonths, summarizePeriod, summarizeYears } from '../periods';

const INVOICES = [
  { month: '2027-01', amountFils: 30_001 },
  { month: '2026-12', amountFils: 20_000 },
  { month: '2026-12', amountFils: 1500 },
  { month: '2026-10', amountFils: 10_000 },
];

it('lists twelve consecutive months across a year boundary', () => {
  const months = listChartMonths('2027-01');

  expect(months).toHaveLength(12);
  expect([months[0], months[10], months[11]]).toEqual(['2026-02', '2026-12', '2027-01']);
});

it('adds up two invoices of one month', () => {
  expect(summarizePeriod(INVOICES, '2026-12').totalFils).toBe(21_500);
});

it('totals each year, newest first', () => {
  expect(summarizeYears(INVOICES)).toMatchObject([
    { period: '2027', totalFils: 30_001 },
    { period: '2026', totalFils: 31_500 },
  ]);
});
