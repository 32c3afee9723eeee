import type { Tone } from '@/design-system/colors';
import { summarizeStatus } from '@/domain/stores/openingHours';
import { toInstant, type Interval, type LocalTime, type Schedule } from '@/domain/stores/schedule';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { countDaysUntil } from '@/domain/time/calendar';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth, formatWithPattern } from '@/i18n/dates';

/** "0.8 km", and whole kilometres from 10. */
export function formatDistance(distanceKm: number): string {
  const fractionDigits = distanceKm < 9.95 ? 1 : 0;
  return t('stores.kilometers', { distance: Math.max(distanceKm, 0.1).toFixed(fractionDigits) });
}

/** The address with its city, unless the city is already one of its parts. */
export function formatAddress(store: StoreRecord): string {
  const address = localizeText(store.address);
  const city = localizeText(store.city);
  return address.split(/[,،]\s*/).includes(city) ? address : address + t('common.comma') + city;
}

/** "Today" or "Sunday". */
export function formatWeekday(date: string, now: Date): string {
  return countDaysUntil(date, now) === 0 ? t('common.today') : formatWithPattern(date, 'dddd');
}

/** Formats "21:00" as "9 PM" and "08:30" as "8:30 AM". */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2)) % 24;
  const clock = `${hour % 12 || 12}${time.endsWith(':00') ? '' : time.slice(2)}`;
  if (hour === 0) return t('stores.time.midnight', { clock });
  if (hour >= 12 && hour < 15) return t('stores.time.noon', { clock });
  return t(hour < 12 ? 'stores.time.am' : 'stores.time.pm', { clock });
}

export function formatInterval({ open, close }: Interval): string {
  if (open === '00:00' && (close === '24:00' || close === '00:00')) {
    return t('stores.status.open24Hours');
  }
  return `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
}

/** "4 PM" today, "Sun 9 AM" within a week, and "21 Feb 9 AM" after that. */
function formatLocalTime({ date, time }: LocalTime, now: Date): string {
  const dayCount = countDaysUntil(date, now);
  if (dayCount === 0) return formatTimeOfDay(time);
  const day = dayCount < 7 ? formatWithPattern(date, 'ddd') : formatDayAndMonth(date);
  return `${day} ${formatTimeOfDay(time)}`;
}

export interface StatusLabel {
  tone: Tone;
  headline: string;
  detail?: string;
}

export function describeStatus(schedule: Schedule, now: Date): StatusLabel {
  const summary = summarizeStatus(schedule, now);
  switch (summary.kind) {
    case 'open24Hours':
      return { tone: 'primary', headline: t('stores.status.open24Hours') };
    case 'open':
      return {
        tone: 'primary',
        headline: t('stores.status.openNow'),
        detail: formatClosingTime(summary.transition),
      };
    case 'closesSoon':
    case 'opensSoon':
      return {
        tone: 'warning',
        headline: t(`stores.status.${summary.kind}`),
        detail: formatTimeOfDay(summary.transition.time),
      };
    case 'closed':
      return {
        tone: 'error',
        headline: t('stores.status.closed'),
        detail: t('stores.status.opens', { time: formatLocalTime(summary.transition, now) }),
      };
    case 'closedIndefinitely':
      return { tone: 'error', headline: t('stores.status.closed') };
    case 'specialClosure':
      return {
        tone: 'error',
        headline: t('stores.status.specialClosure', {
          label: localizeText(summary.specialHours.label),
          date: formatDayAndMonth(summary.specialHours.endDate),
        }),
      };
  }
}

/** Describes a store that is open at `visitTime`: "Open Fri 6 PM · until 9 PM". */
export function describeVisit(schedule: Schedule, visitTime: LocalTime, now: Date): StatusLabel {
  const summary = summarizeStatus(schedule, toInstant(schedule, visitTime));
  return {
    tone: summary.kind === 'closesSoon' ? 'warning' : 'primary',
    headline: formatVisitTime(visitTime, now),
    detail: 'transition' in summary ? formatClosingTime(summary.transition) : undefined,
  };
}

export function formatVisitTime(visitTime: LocalTime, now: Date): string {
  const isToday = countDaysUntil(visitTime.date, now) === 0;
  return t(isToday ? 'stores.status.openTodayAt' : 'stores.status.openAt', {
    time: formatLocalTime(visitTime, now),
  });
}

function formatClosingTime({ time }: LocalTime): string {
  return t('stores.status.until', { time: formatTimeOfDay(time) });
}
