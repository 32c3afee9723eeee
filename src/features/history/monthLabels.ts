import type { MonthTotal } from '@/data/api/schema';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

/** What was paid in the month, or else what was spent from a balance. The two are never added. */
export function describeMonthTotal({ paidFils, fromBalanceFils }: MonthTotal): string {
  if (paidFils > 0) return t('history.monthPaid', { amount: formatJod(paidFils) });
  if (fromBalanceFils === 0) return '';
  return t('history.monthFromBalance', { amount: formatJod(fromBalanceFils) });
}
