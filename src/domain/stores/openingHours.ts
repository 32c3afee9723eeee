import {
  getDayHours,
  getEpochDay,
  getEpochMinute,
  MINUTE_MS,
  MINUTES_PER_DAY,
  parseMinutes,
  toLocalTime,
  type LocalTime,
  type Schedule,
  type SpecialHours,
} from './schedule';

const LOOKAHEAD_DAYS = 60;
const SOON_THRESHOLD_MINUTES = 60;

export interface OpeningStatus {
  isOpen: boolean;
  /** The next opening or closing, or null when none falls within 60 days. */
  nextTransitionAt: Date | null;
}

/** Opening is inclusive and closing exclusive. The phone's time zone plays no part. */
export function getOpeningStatus(schedule: Schedule, now: Date): OpeningStatus {
  const nowMinute = getEpochMinute(schedule, now);
  const closedPeriod = findNextClosedPeriod(schedule, nowMinute);
  const isOpen = closedPeriod.start > nowMinute;
  const transitionMinute = isOpen ? closedPeriod.start : closedPeriod.end;
  const isWithinLookahead = transitionMinute - nowMinute <= LOOKAHEAD_DAYS * MINUTES_PER_DAY;
  return {
    isOpen,
    nextTransitionAt: isWithinLookahead
      ? new Date((transitionMinute - schedule.utcOffsetMinutes) * MINUTE_MS)
      : null,
  };
}

/** Finds the first gap between intervals from `fromMinute`, so touching intervals count as one. */
function findNextClosedPeriod(schedule: Schedule, fromMinute: number) {
  const today = Math.floor(fromMinute / MINUTES_PER_DAY);
  let start = fromMinute;
  // An interval of yesterday may run past midnight.
  for (let day = today - 1; day <= today + LOOKAHEAD_DAYS; day++) {
    for (const { open, close } of getDayHours(schedule, day).intervals) {
      const openMinute = day * MINUTES_PER_DAY + parseMinutes(open);
      if (openMinute > start) return { start, end: openMinute };
      const closeDay = close <= open ? day + 1 : day;
      start = Math.max(start, closeDay * MINUTES_PER_DAY + parseMinutes(close));
    }
  }
  return { start, end: Infinity };
}

export type StatusSummary =
  | { kind: 'open24Hours' | 'closedIndefinitely' }
  | { kind: 'open' | 'closesSoon' | 'opensSoon' | 'closed'; transition: LocalTime }
  | { kind: 'specialClosure'; specialHours: SpecialHours };

/** Classifies the status at `now` for display. */
export function summarizeStatus(schedule: Schedule, now: Date): StatusSummary {
  const { isOpen, nextTransitionAt } = getOpeningStatus(schedule, now);
  const { date, specialHours } = getDayHours(schedule, getEpochDay(schedule, now));
  // On the last day of a closure, the next opening time is the more useful fact.
  if (!isOpen && specialHours?.intervals.length === 0 && specialHours.endDate > date) {
    return { kind: 'specialClosure', specialHours };
  }
  if (!nextTransitionAt) return { kind: isOpen ? 'open24Hours' : 'closedIndefinitely' };

  const remainingMinutes = (nextTransitionAt.getTime() - now.getTime()) / MINUTE_MS;
  if (isOpen && remainingMinutes >= MINUTES_PER_DAY) return { kind: 'open24Hours' };
  const transition = toLocalTime(schedule, nextTransitionAt);
  if (remainingMinutes <= SOON_THRESHOLD_MINUTES) {
    return { kind: isOpen ? 'closesSoon' : 'opensSoon', transition };
  }
  return { kind: isOpen ? 'open' : 'closed', transition };
}
