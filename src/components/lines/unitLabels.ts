import type { UnitKind } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { groupThousands } from '@/domain/text/digits';
import { t } from '@/i18n';
import { formatDataSize } from '@/i18n/quantities';

export const UNIT_TONES: Record<UnitKind, Tone> = {
  data: 'primary',
  minutes: 'info',
  sms: 'accent',
};

/** "8 GB" or "1,000", where the context names the kind. */
export function formatUnitQuantity(kind: UnitKind, quantity: number): string {
  return kind === 'data' ? formatDataSize(quantity) : groupThousands(quantity);
}

/** "8 GB", "1,000 minutes" or "200 SMS". */
export function describeUnitQuantity(kind: UnitKind, count: number): string {
  const quantity = formatUnitQuantity(kind, count);
  return kind === 'data' ? quantity : t(`units.${kind}`, { count, quantity });
}
