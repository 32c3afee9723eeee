import { useEffect, useState } from 'react';

import { removeAttempt, usePaymentAttemptStore } from '@/data/paymentAttempts';
import { isSettled, refreshAfterPayment, usePaymentQuery } from '@/data/queries/payments';
import { playResultHaptic } from '@/device/haptics';

const POLL_TIMEOUT_MS = 60_000;

/** Polls a payment for 60 s, not counting time on the card page, and closes its attempt at the end. */
export function usePaymentProgress(idempotencyKey: string) {
  const attempt = usePaymentAttemptStore(state =>
    state.attempts.find(candidate => candidate.idempotencyKey === idempotencyKey),
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const query = usePaymentQuery(idempotencyKey, !hasTimedOut);
  const transaction = query.data;
  const isFinal = isSettled(transaction);
  const isSuccess = transaction?.status === 'succeeded';
  const isProcessing = transaction?.status === 'pending' && !transaction.actionUrl;

  useEffect(() => {
    if (!isProcessing) return;
    const timer = setTimeout(() => setHasTimedOut(true), POLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isProcessing]);

  useEffect(() => {
    if (!isFinal) return;
    removeAttempt(idempotencyKey);
    refreshAfterPayment();
    playResultHaptic(isSuccess);
  }, [idempotencyKey, isFinal, isSuccess]);

  return { query, attempt, hasTimedOut };
}
