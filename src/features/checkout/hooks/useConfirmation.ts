import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getProblem, isRefusal } from '@/data/api/errors';
import { createAttempt } from '@/data/paymentAttempts';
import { sendPayment, useQuoteQuery } from '@/data/queries/payments';
import { openResult, watchOrder, type Checkout } from '../checkoutStore';

/** Quotes a checkout and pays it on confirmation. A refusal stays here; anything else opens the result. */
export function useConfirmation(checkout: Checkout) {
  const quoteQuery = useQuoteQuery(checkout.intent);
  const payment = useMutation({ mutationFn: sendPayment });
  // A second tap can arrive before the render that disables the button.
  const isSendingRef = useRef(false);

  function confirmPayment() {
    if (!quoteQuery.data || isSendingRef.current) return;
    isSendingRef.current = true;
    const attempt = createAttempt(checkout.intent, quoteQuery.data);
    payment.mutate(attempt, {
      onSettled(transaction, error) {
        if (isRefusal(error)) {
          isSendingRef.current = false;
          if (getProblem(error)?.code === 'quote_changed') void quoteQuery.refetch();
          return;
        }
        checkout.onSent?.(transaction);
        if (transaction && checkout.staysOnScreen) watchOrder(attempt.idempotencyKey);
        else openResult(attempt.idempotencyKey, checkout);
      },
    });
  }

  return {
    quote: quoteQuery.error ? undefined : quoteQuery.data,
    error: quoteQuery.error ?? payment.error,
    isQuoting: quoteQuery.isFetching,
    isSending: payment.isPending,
    retryQuote: quoteQuery.refetch,
    confirmPayment,
  };
}
