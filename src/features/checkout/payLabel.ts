import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

/** "Pay 5.000 JOD", or "Pay" while the form has no valid amount. */
export function getPayLabel(amountFils: number | undefined): string {
  return amountFils ? t('bills.payAmount', { amount: formatJod(amountFils) }) : t('bills.pay');
}
