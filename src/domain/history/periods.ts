import type { Dayjs } from 'dayjs';

import { DATE_FORMAT, MONTH_FORMAT, toAmmanTime } from '../time/calendar';

const MAX_STATEMENT_MONTHS = 24;
const MAX_CHART_MONTHS = 12;

export const PERIOD_PRESETS = [
  'allTime',
  'thisMonth',
  'lastMonth',
  'last3Months',
  'last12Months',
  'lastYear',
] as const;

/** Inclusive dates in Amman. */
export interface DateRange {
  from: string;
  to: string;
}

export type Period = (typeof PERIOD_PRESETS)[number] | DateRange;

/** Presets start on the first of a month, so that every month's total is complete. */
export function resolvePeriod(period: Period, today: string): Partial<DateRange> {
  const day = toAmmanTime(today);
  const monthStart = day.startOf('month');
  const yearStart = day.startOf('year');
  switch (period) {
    case 'allTime':
      return {};
    case 'thisMonth':
      return buildRange(monthStart, day);
    case 'lastMonth':
      return buildRange(monthStart.subtract(1, 'month'), monthStart.subtract(1, 'day'));
    case 'last3Months':
      return buildRange(monthStart.subtract(2, 'month'), day);
    case 'last12Months':
      return buildRange(monthStart.subtract(11, 'month'), day);
    case 'lastYear':
      return buildRange(yearStart.subtract(1, 'year'), yearStart.subtract(1, 'day'));
    default:
      return period;
  }
}

/** The last 24 months of `range`. */
export function getStatementRange(range: Partial<DateRange>, today: string): DateRange {
  const to = range.to ?? today;
  const dayAfter = toAmmanTime(to).add(1, 'day');
  // Setting the day last turns a missing 29 February into 1 March, as the server does.
  const earliestDate = dayAfter
    .subtract(MAX_STATEMENT_MONTHS, 'month')
    .date(dayAfter.date())
    .format(DATE_FORMAT);
  return { from: range.from && range.from > earliestDate ? range.from : earliestDate, to };
}

/** The last 12 months of `range`, oldest first. */
export function listChartMonths(range: Partial<DateRange>, today: string): string[] {
  const lastMonth = toAmmanTime(range.to ?? today).startOf('month');
  return Array.from({ length: MAX_CHART_MONTHS }, (_, index) => lastMonth.subtract(index, 'month'))
    .filter(month => !range.from || !month.isBefore(toAmmanTime(range.from), 'month'))
    .map(month => month.format(MONTH_FORMAT))
    .reverse();
}

function buildRange(from: Dayjs, to: Dayjs): DateRange {
  return { from: from.format(DATE_FORMAT), to: to.format(DATE_FORMAT) };
}
