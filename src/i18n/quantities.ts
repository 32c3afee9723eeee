import { formatFils } from '@/domain/money/amount';
import { t } from '.';

const MB_PER_GB = 1024;

/** "7.250 JOD". */
export function formatJod(fils: number): string {
  return `${formatFils(fils)}\u00a0${t('common.jod')}`;
}

/** The number of gigabytes, rounded down so that it never promises more than is left. */
function formatGigabytes(megabytes: number): string {
  const gigabytes = megabytes / MB_PER_GB;
  return String(gigabytes >= 100 ? Math.floor(gigabytes) : Math.floor(gigabytes * 10) / 10);
}

export function splitDataSize(megabytes: number): { value: string; unit: string } {
  return megabytes < MB_PER_GB
    ? { value: String(Math.floor(megabytes)), unit: t('common.megabytes') }
    : { value: formatGigabytes(megabytes), unit: t('common.gigabytes') };
}

/** "500 MB" or "2.4 GB". */
export function formatDataSize(megabytes: number): string {
  const { value, unit } = splitDataSize(megabytes);
  return `${value}\u00a0${unit}`;
}
