import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import type { Transaction } from '@/data/api/schema';
import { cancelPayment, refreshAfterPayment } from '@/data/queries/payments';
import { useDevice } from '@/device/adapters';
import { t } from '@/i18n';
import { ResultLayout } from './ResultLayout';

interface CardActionResultProps {
  idempotencyKey: string;
  transaction: Transaction;
  actionUrl: string;
}

/**
 * Opens the gateway's page for a new card or 3-D Secure. A dismissed page cancels the payment.
 * After an interruption the payment stays pending, and the payer can reopen the page or cancel.
 */
export function CardActionResult({
  idempotencyKey,
  transaction,
  actionUrl,
}: CardActionResultProps) {
  const { cardPage } = useDevice();
  const cancellation = useMutation({
    mutationFn: () => cancelPayment(idempotencyKey, transaction.id),
  });
  const {
    mutate: openPage,
    isPending: isPageOpen,
    error: pageError,
  } = useMutation({
    mutationFn: (url: string) => cardPage.openPage(url),
    onSuccess: outcome => (outcome === 'dismissed' ? cancellation.mutate() : refreshAfterPayment()),
  });
  useEffect(() => openPage(actionUrl), [openPage, actionUrl]);

  return (
    <ResultLayout
      icon={ShieldCheck}
      tone="info"
      title={t('checkout.actionTitle')}
      message={t('checkout.actionMessage')}
      payment={transaction}
      error={cancellation.error ?? pageError}
    >
      <Button
        label={t('checkout.openCardPage')}
        requiresConnection
        isLoading={isPageOpen}
        onPress={() => openPage(actionUrl)}
      />
      <Button
        variant="secondary"
        label={t('checkout.cancelPayment')}
        requiresConnection
        isLoading={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </ResultLayout>
  );
}
