import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Button } from '@/components/Button';
import { showSnackbar } from '@/components/Snackbar';
import { describeError, isRefusal } from '@/data/api/errors';
import { removeAttempt, type PaymentAttempt } from '@/data/paymentAttempts';
import { sendPayment } from '@/data/queries/payments';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { ResultLayout } from './ResultLayout';

// Longer than the server's read and write timeouts, so the request can no longer arrive.
const DISCARD_AFTER_MS = 5 * 60_000;

interface UnconfirmedResultProps {
  attempt: PaymentAttempt;
  /** When the server last reported the key as unknown. Undefined while it cannot be asked. */
  notFoundAt: number | undefined;
}

/** A payment whose response was lost. Only a tap sends it again, with the same idempotency key. */
export function UnconfirmedResult({ attempt, notFoundAt }: UnconfirmedResultProps) {
  const resend = useMutation({
    mutationFn: sendPayment,
    onError(error) {
      if (!isRefusal(error)) return;
      showSnackbar(describeError(error));
      navigateBack();
    },
  });

  function discardAttempt() {
    navigateBack();
    removeAttempt(attempt.idempotencyKey);
  }

  return (
    <ResultLayout
      icon={CloudOff}
      tone="warning"
      title={t(notFoundAt ? 'checkout.notReceivedTitle' : 'checkout.unknownTitle')}
      message={t(notFoundAt ? 'checkout.notReceivedMessage' : 'checkout.unknownMessage')}
      payment={{ amountFils: attempt.request.quotedTotalFils, targetMsisdn: attempt.targetMsisdn }}
      error={resend.error}
    >
      <Button
        label={t('checkout.sendAgain')}
        requiresConnection
        isLoading={resend.isPending}
        onPress={() => resend.mutate(attempt)}
      />
      {notFoundAt !== undefined && notFoundAt - attempt.sentAt > DISCARD_AFTER_MS ? (
        <Button variant="secondary" label={t('checkout.discard')} onPress={discardAttempt} />
      ) : (
        <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />
      )}
    </ResultLayout>
  );
}
