import type { DateRange, Period } from '@/domain/history/periods';
import { toAmmanTime } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatFullDate, formatWithPattern } from '@/i18n/dates';

/** "3 – 9 Jan 2027": the start omits the month and year that it shares with the end. */
export function formatDateRange({ from, to }: DateRange): string {
  const end = formatFullDate(to);
  const sharesUnit = (unit: 'month' | 'year') => toAmmanTime(from).isSame(toAmmanTime(to), unit);
  if (from === to) return end;
  if (sharesUnit('month')) return `${formatWithPattern(from, 'D')} – ${end}`;
  return `${formatWithPattern(from, sharesUnit('year') ? 'D MMM' : 'D MMM YYYY')} – ${end}`;
}

export function describePeriod(period: Period): string {
  return typeof period === 'string' ? t(`history.periods.${period}`) : formatDateRange(period);
}
