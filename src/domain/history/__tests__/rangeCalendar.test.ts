import { addDateToRange, buildMonthGrid } from '../rangeCalendar';

it('puts Friday 1 January 2027 in the sixth column', () => {
  expect(buildMonthGrid('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});

it.each([
  ['2028-02', 29],
  ['2026-08', 31],
])('lists every day of %s', (month, expected) => {
  expect(buildMonthGrid(month).flat().filter(Boolean)).toHaveLength(expected);
});

it.each([
  [{}, { from: '2027-01-05' }],
  [{ from: '2027-01-02' }, { from: '2027-01-02', to: '2027-01-05' }],
  [{ from: '2027-01-08' }, { from: '2027-01-05', to: '2027-01-08' }],
  [{ from: '2027-01-01', to: '2027-01-02' }, { from: '2027-01-05' }],
])('adds 5 January to %j', (range, expected) => {
  expect(addDateToRange(range, '2027-01-05')).toEqual(expected);
});
