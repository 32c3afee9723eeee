import { readCases } from '@test/readCases';
import { buildDailyHours, buildStore } from '@test/storeRecords';
import { getOpeningStatus } from '../openingHours';
import { listUpcomingSpecialHours, listWeekHours, type Schedule } from '../schedule';

const RAMADAN = {
  startDate: '2027-02-08',
  endDate: '2027-03-08',
  intervals: [{ open: '11:00', close: '16:00' }],
  label: { en: 'Ramadan hours', ar: 'دوام رمضان' },
};

interface OpeningHoursCase {
  schedule: Schedule;
  instant: string;
  expected: { isOpen: boolean; nextTransitionAt: string | null };
}

it.each(readCases<OpeningHoursCase>('opening-hours'))(
  'case %#, at $instant',
  ({ schedule, instant, expected }) => {
    expect(getOpeningStatus(schedule, new Date(instant))).toEqual({
      isOpen: expected.isOpen,
      nextTransitionAt: expected.nextTransitionAt && new Date(expected.nextTransitionAt),
    });
  },
);

it("uses the store's own UTC offset", () => {
  const store = buildStore({ utcOffsetMinutes: -300, hours: buildDailyHours('09:00', '17:00') });

  expect(getOpeningStatus(store, new Date('2027-01-09T21:00:00Z'))).toEqual({
    isOpen: true,
    nextTransitionAt: new Date('2027-01-09T22:00:00Z'),
  });
});

it("starts the week on the store's date, not the UTC date", () => {
  const week = listWeekHours(buildStore(), new Date('2027-01-09T21:30:00Z'));

  expect([week[0]?.date, week[6]?.date]).toEqual(['2027-01-10', '2027-01-16']);
});

it('applies special hours to the days of the week that they cover', () => {
  const store = buildStore({ specialHours: [RAMADAN] });

  const week = listWeekHours(store, new Date('2027-02-07T09:00:00Z'));

  expect(week.slice(0, 2).map(day => day.intervals[0]?.open)).toEqual(['10:00', '11:00']);
});

it.each([
  ['start within the period', '2027-01-09', [RAMADAN]],
  ['start after the period', '2026-12-01', []],
  ['are in effect and outlast the week', '2027-02-20', [RAMADAN]],
  ['end within the week', '2027-03-02', []],
])('lists upcoming special hours correctly when they %s', (_, date, expected) => {
  const store = buildStore({ specialHours: [RAMADAN] });

  expect(listUpcomingSpecialHours(store, new Date(date), 60)).toEqual(expected);
});
