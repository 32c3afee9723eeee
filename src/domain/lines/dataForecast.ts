import { toAmmanTime, type DateInput } from '../time/calendar';

export type DataForecast =
  | { outcome: 'unknown' | 'sufficient' | 'exhausted' }
  | { outcome: 'insufficient'; dayCount: number };

interface ForecastInput {
  /** The last valid day. A billed line has none, and renews when its data expires. */
  expiryDate?: string;
  dataUsageRateMB: number;
  units: { kind: string; unlimited: boolean; remaining: number; expiresAt?: string }[];
}

/** Estimates whether a line's data lasts until its renewal at the recent usage rate. */
export function forecastData(line: ForecastInput, now: DateInput): DataForecast {
  const data = line.units.find(unit => unit.kind === 'data');
  if (!data?.expiresAt || data.unlimited) return { outcome: 'unknown' };

  const renewalTime = line.expiryDate
    ? toAmmanTime(line.expiryDate).add(1, 'day')
    : toAmmanTime(data.expiresAt);
  const daysUntilRenewal = renewalTime.diff(toAmmanTime(now), 'day', true);
  if (daysUntilRenewal <= 0) return { outcome: 'unknown' };
  if (data.remaining === 0) return { outcome: 'exhausted' };
  if (line.dataUsageRateMB === 0) return { outcome: 'unknown' };

  const daysOfData = data.remaining / line.dataUsageRateMB;
  return daysOfData >= daysUntilRenewal
    ? { outcome: 'sufficient' }
    : { outcome: 'insufficient', dayCount: Math.ceil(daysOfData) };
}
