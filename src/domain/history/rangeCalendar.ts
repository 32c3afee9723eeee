import { DATE_FORMAT, toAmmanTime } from '../time/calendar';
import type { DateRange } from './periods';

const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Six weeks from Sunday, so that all months are equally tall. Other months' days are null. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const firstDay = toAmmanTime(month);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const day = firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex - firstDay.day(), 'day');
      return day.month() === firstDay.month() ? day.format(DATE_FORMAT) : null;
    }),
  );
}

/** The first date starts a range, the second completes it in either order, and a third restarts. */
export function addDateToRange({ from, to }: Partial<DateRange>, date: string): Partial<DateRange> {
  if (!from || to) return { from: date };
  return date < from ? { from: date, to: from } : { from, to: date };
}
