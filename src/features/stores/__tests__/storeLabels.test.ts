import type { Store } from '@/data/api/schema';
import { setLanguage } from '@/i18n';
import { buildDailyHours, buildStore } from '@test/storeRecords';
import { describeStatus, formatDistance } from '../storeLabels';

const REFIT = {
  startDate: '2027-01-24',
  endDate: '2027-02-20',
  intervals: [],
  label: { en: 'Closed for refit', ar: 'مغلق لأعمال التجديد' },
};
const STORE = buildStore({ hours: buildDailyHours('09:00', '22:00'), specialHours: [REFIT] });

function formatStatus(store: Store, ammanTime: string) {
  const now = new Date(`${ammanTime}+03:00`);
  jest.useFakeTimers({ now });
  const { headline, detail } = describeStatus(store, now);
  return detail ? `${headline} · ${detail}` : headline;
}

afterEach(() => setLanguage('en'));

it.each([
  ['2027-01-09T12:00', 'Open now · until 10 PM'],
  ['2027-01-09T21:00', 'Closes soon · 10 PM'],
  ['2027-01-09T22:00', 'Closed · opens Sun 9 AM'],
  ['2027-01-10T07:59', 'Closed · opens 9 AM'],
  ['2027-01-10T08:00', 'Opens soon · 9 AM'],
  ['2027-01-23T23:00', 'Closed · opens 21 Feb 9 AM'],
  ['2027-02-01T12:00', 'Closed for refit until 20 Feb'],
  ['2027-02-20T12:00', 'Closed · opens Sun 9 AM'],
])('describes the status at %s as "%s"', (ammanTime, expected) => {
  expect(formatStatus(STORE, ammanTime)).toBe(expected);
});

it.each([
  ['Open 24 hours', buildDailyHours('00:00', '24:00')],
  ['Open now · until 12:30 AM', buildDailyHours('10:00', '00:30')],
  ['Closed', []],
])('describes other hours as "%s"', (expected, hours) => {
  expect(formatStatus(buildStore({ hours }), '2027-01-09T12:00')).toBe(expected);
});

it('uses Levantine month names in Arabic', () => {
  setLanguage('ar');

  expect(formatStatus(STORE, '2027-02-01T12:00')).toBe('مغلق لأعمال التجديد حتى 20 شباط');
});

it.each([
  [0.01, '0.1\u00A0km'],
  [0.84, '0.8\u00A0km'],
  [9.96, '10\u00A0km'],
  [283.4, '283\u00A0km'],
])('formats %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
