import { useEffect } from 'react';
import { showSnackbar } from '@/components/Snackbar';
import type { Transaction } from '@/data/api/schema';
import { localizeText, t } from '@/i18n';
import { unwatchOrder } from '../checkoutStore';
import { usePaymentProgress } from '../hooks/usePaymentProgress';

/** Polls a gift or a service change that has no result screen, and announces its outcome. */
export function OrderWatcher({ idempotencyKey }: { idempotencyKey: string }) {
  const transaction = usePaymentProgress(idempotencyKey).query.data;

  useEffect(() => {
    if (!transaction || transaction.status === 'pending') return;
    const hasFailed = transaction.status === 'failed';
    showSnackbar(hasFailed ? describeFailedOrder(transaction) : describeSuccess(transaction));
    unwatchOrder(idempotencyKey);
  }, [idempotencyKey, transaction]);

  return null;
}

function describeFailedOrder({ failureReason, amountFils, feeFils }: Transaction): string {
  const reason = failureReason ? localizeText(failureReason) : t('common.unexpectedError');
  return amountFils + feeFils > 0 ? `${reason} ${t('services.refunded')}` : reason;
}

function describeSuccess({ serviceAction, label }: Transaction): string {
  return serviceAction && label
    ? t(`services.results.${serviceAction}`, { name: localizeText(label) })
    : t('checkout.successTitles.gift_sent');
}
