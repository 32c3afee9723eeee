import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Jordan has no daylight saving time.
const AMMAN_UTC_OFFSET_MINUTES = 180;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';

/** An instant, or a calendar date ("2027-01-09") or month ("2027-01"). */
export type DateInput = string | number | Date;

/** Returns a UTC-mode value whose fields are the wall clock in Amman, whatever the phone's zone. */
export function toAmmanTime(input: DateInput = Date.now()): Dayjs {
  const isCalendarDate = typeof input === 'string' && input.length <= DATE_FORMAT.length;
  return dayjs.utc(input).add(isCalendarDate ? 0 : AMMAN_UTC_OFFSET_MINUTES, 'minute');
}

/** Counts calendar days in Amman: 0 is today, 1 tomorrow and -1 yesterday. */
export function countDaysUntil(input: DateInput, now: DateInput = Date.now()): number {
  return toAmmanTime(input).startOf('day').diff(toAmmanTime(now).startOf('day'), 'day');
}

/** `expiresAt` is exclusive: a bundle that expires at midnight is valid until the previous day. */
export function getLastValidTime(expiresAt: string): number {
  return Date.parse(expiresAt) - 1;
}

export function addMonths(month: string, monthCount: number): string {
  return toAmmanTime(month).add(monthCount, 'month').format(MONTH_FORMAT);
}
