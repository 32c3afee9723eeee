import dayjs from 'dayjs';

import { countDaysUntil, toAmmanTime, type DateInput } from '@/domain/time/calendar';
import { getLanguage, t } from '.';

// dayjs has no Jordanian locale: Levantine month names with the digits 0–9.
const months =
  'كانون الثاني_شباط_آذار_نيسان_أيار_حزيران_تموز_آب_أيلول_تشرين الأول_تشرين الثاني_كانون الأول'.split(
    '_',
  );
const weekdays = 'الأحد_الاثنين_الثلاثاء_الأربعاء_الخميس_الجمعة_السبت'.split('_');
const jordanianLocale = {
  name: 'ar',
  months,
  monthsShort: months,
  weekdays,
  weekdaysShort: weekdays,
  meridiem: (hour: number) => (hour < 12 ? 'صباحاً' : 'مساءً'),
};
dayjs.locale('ar', jordanianLocale, true);

/** Formats with a dayjs pattern, in Amman's time and the app's language. */
export function formatWithPattern(input: DateInput, pattern: string): string {
  return toAmmanTime(input).locale(getLanguage()).format(pattern);
}

/** "January 2027". */
export function formatMonth(month: string): string {
  return formatWithPattern(month, 'MMMM YYYY');
}

/** "J" in English. Arabic has no month initials, so it shows the month's number. */
export function formatMonthAxisLabel(month: string): string {
  return getLanguage() === 'ar' ? formatWithPattern(month, 'M') : formatMonth(month).charAt(0);
}

/** "21 Jan 2027". */
export function formatFullDate(input: DateInput): string {
  return formatWithPattern(input, 'D MMM YYYY');
}

/** "21 Jan", with the year unless it is this year. */
export function formatDayAndMonth(input: DateInput): string {
  const isThisYear = toAmmanTime(input).year() === toAmmanTime().year();
  return formatWithPattern(input, isThisYear ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or "4 Jan". */
export function formatRecentDay(input: DateInput): string {
  const dayCount = countDaysUntil(input);
  if (dayCount === 0) return t('common.today');
  if (dayCount === -1) return t('common.yesterday');
  return formatDayAndMonth(input);
}

/** "9 Jan 2027, 9:41 AM". */
export function formatTimestamp(input: DateInput): string {
  return formatWithPattern(input, `D MMM YYYY${t('common.comma')}h:mm A`);
}

/** "9:41 AM" today, and otherwise with the day. */
export function formatRecentTime(input: DateInput): string {
  const time = formatWithPattern(input, 'h:mm A');
  return countDaysUntil(input) === 0 ? time : formatRecentDay(input) + t('common.comma') + time;
}

/** "4:32", or "23:59:59" from an hour. */
export function formatCountdown(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
