import { DATE_FORMAT, toAmmanTime } from '../time/calendar';

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 1440;

const EPOCH_DATE = '1970-01-01';
const EPOCH_WEEKDAY = 4;

/** Times are "HH:mm". An interval with `close <= open` runs past midnight. */
export interface Interval {
  open: string;
  close: string;
}

export interface SpecialHours {
  startDate: string;
  endDate: string;
  intervals: Interval[];
  label: { ar: string; en: string };
}

export interface Schedule {
  utcOffsetMinutes: number;
  /** Day 0 is Sunday. */
  hours: (Interval & { day: number })[];
  specialHours: SpecialHours[];
}

/** A date and a time on the store's wall clock. */
export interface LocalTime {
  date: string;
  time: string;
}

export interface DayHours {
  date: string;
  /** The intervals that start on `date`, earliest first. */
  intervals: Interval[];
  specialHours?: SpecialHours;
}

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Counts minutes from 1970-01-01 00:00 on the store's wall clock. */
export function getEpochMinute(schedule: Schedule, instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS) + schedule.utcOffsetMinutes;
}

export function getEpochDay(schedule: Schedule, instant: Date): number {
  return Math.floor(getEpochMinute(schedule, instant) / MINUTES_PER_DAY);
}

// Every store looks up the same few dates, and formatting one costs more than a status.
const datesByEpochDay = new Map<number, string>();

function formatEpochDay(epochDay: number): string {
  let date = datesByEpochDay.get(epochDay);
  if (!date) {
    date = toAmmanTime(EPOCH_DATE).add(epochDay, 'day').format(DATE_FORMAT);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

export function toLocalTime(schedule: Schedule, instant: Date): LocalTime {
  const wallClock = toAmmanTime(EPOCH_DATE).add(getEpochMinute(schedule, instant), 'minute');
  return { date: wallClock.format(DATE_FORMAT), time: wallClock.format('HH:mm') };
}

export function toInstant(schedule: Schedule, { date, time }: LocalTime): Date {
  return new Date(Date.parse(date) + (parseMinutes(time) - schedule.utcOffsetMinutes) * MINUTE_MS);
}

export function getDayHours(schedule: Schedule, epochDay: number): DayHours {
  const date = formatEpochDay(epochDay);
  const weekday = (epochDay + EPOCH_WEEKDAY) % 7;
  const specialHours = schedule.specialHours.find(
    range => range.startDate <= date && date <= range.endDate,
  );
  const intervals: Interval[] = specialHours
    ? [...specialHours.intervals]
    : schedule.hours.filter(interval => interval.day === weekday);
  intervals.sort((first, second) => parseMinutes(first.open) - parseMinutes(second.open));
  return { date, intervals, specialHours };
}

/** Lists the store's today and the six days after it. */
export function listWeekHours(schedule: Schedule, now: Date): DayHours[] {
  const today = getEpochDay(schedule, now);
  return Array.from({ length: 7 }, (_, dayOffset) => getDayHours(schedule, today + dayOffset));
}

/** Lists the special hours that extend beyond `listWeekHours` and start within `dayCount` days. */
export function listUpcomingSpecialHours(schedule: Schedule, now: Date, dayCount: number) {
  const today = getEpochDay(schedule, now);
  return schedule.specialHours.filter(
    ({ startDate, endDate }) =>
      endDate >= formatEpochDay(today + 7) && startDate <= formatEpochDay(today + dayCount),
  );
}
