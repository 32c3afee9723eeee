import { randomUUID } from 'expo-crypto';

import type { PaymentIntent, PaymentRequest, Quote } from './api/schema';
import { createUserStore } from './userStorage';

/** A confirmed payment. It is stored before it is sent, and kept until a final status or a refusal. */
export interface PaymentAttempt {
  idempotencyKey: string;
  request: PaymentRequest;
  targetMsisdn: string;
  sentAt: number;
}

export const usePaymentAttemptStore = createUserStore<{ attempts: PaymentAttempt[] }>(
  'payment-attempts',
  { attempts: [] },
);

export function createAttempt(intent: PaymentIntent, quote: Quote): PaymentAttempt {
  return {
    idempotencyKey: randomUUID(),
    request: {
      intent: { ...intent, subscriptionId: quote.subscriptionId },
      quotedTotalFils: quote.totalFils,
    },
    targetMsisdn: quote.targetMsisdn,
    sentAt: Date.now(),
  };
}

/** Finds the unfinished attempt with the same action and target, whatever its amount and method. */
export function findOpenAttempt(intent: PaymentIntent, targetMsisdn: string | undefined) {
  return usePaymentAttemptStore.getState().attempts.find(attempt => {
    const { type, invoiceId, serviceId, serviceAction, giftType } = attempt.request.intent;
    return (
      attempt.targetMsisdn === targetMsisdn &&
      type === intent.type &&
      invoiceId === intent.invoiceId &&
      serviceId === intent.serviceId &&
      serviceAction === intent.serviceAction &&
      giftType === intent.giftType
    );
  });
}

/** Resolves once the attempt is on disk. */
export async function saveAttempt(attempt: PaymentAttempt) {
  await usePaymentAttemptStore.setState({
    attempts: [...listOtherAttempts(attempt.idempotencyKey), attempt],
  });
}

export function removeAttempt(idempotencyKey: string) {
  usePaymentAttemptStore.setState({ attempts: listOtherAttempts(idempotencyKey) });
}

function listOtherAttempts(idempotencyKey: string) {
  return usePaymentAttemptStore
    .getState()
    .attempts.filter(attempt => attempt.idempotencyKey !== idempotencyKey);
}
