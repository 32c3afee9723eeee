import { queryOptions, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { getProblem, isRefusal } from '../api/errors';
import type { PaymentIntent, Transaction } from '../api/schema';
import { removeAttempt, saveAttempt, type PaymentAttempt } from '../paymentAttempts';
import { userQueryClient } from '../queryClients';

const POLL_INTERVAL_MS = 1500;
const TOPICS_CHANGED_BY_PAYMENT = ['lines', 'transactions', 'invoices', 'cards', 'gifts'];

const buildPaymentKey = (idempotencyKey: string) => ['transactions', 'by-key', idempotencyKey];

export function useQuoteQuery(intent: PaymentIntent) {
  return useQuery(buildQuoteQuery(intent));
}

export function buildQuoteQuery(intent: PaymentIntent) {
  // A wrong voucher counts towards a lock, so a quote is never repeated automatically.
  return queryOptions({
    queryKey: ['quote', intent],
    queryFn: () => callApi('post', '/v1/quotes', { body: intent }),
    staleTime: 'static',
    refetchOnReconnect: false,
    gcTime: 0,
    retry: false,
  });
}

/** The transaction of an idempotency key, or null when the server has not received it. */
export function usePaymentQuery(idempotencyKey: string, isPolling: boolean) {
  return useQuery({
    queryKey: buildPaymentKey(idempotencyKey),
    async queryFn() {
      try {
        return await callApi('get', '/v1/idempotency-keys/{id}', { id: idempotencyKey });
      } catch (error) {
        if (getProblem(error)?.code === 'not_found') return null;
        throw error;
      }
    },
    refetchInterval: ({ state }) => isPolling && !isSettled(state.data) && POLL_INTERVAL_MS,
  });
}

export function isSettled(transaction: Transaction | null | undefined): boolean {
  return !!transaction && transaction.status !== 'pending';
}

/** Stores the attempt and then sends it. Sending it again is safe: it keeps its idempotency key. */
export async function sendPayment(attempt: PaymentAttempt): Promise<Transaction> {
  const { idempotencyKey, request } = attempt;
  await saveAttempt({ ...attempt, sentAt: Date.now() });
  try {
    const transaction = await callApi('post', '/v1/transactions', {
      body: request,
      headers: { 'Idempotency-Key': idempotencyKey },
    });
    userQueryClient.setQueryData(buildPaymentKey(idempotencyKey), transaction);
    if (isSettled(transaction)) removeAttempt(idempotencyKey);
    refreshAfterPayment();
    return transaction;
  } catch (error) {
    if (isRefusal(error)) removeAttempt(idempotencyKey);
    throw error;
  }
}

export async function cancelPayment(idempotencyKey: string, transactionId: string) {
  const transaction = await callApi('post', '/v1/transactions/{id}/cancellation', {
    id: transactionId,
  });
  userQueryClient.setQueryData(buildPaymentKey(idempotencyKey), transaction);
}

export function refreshAfterPayment() {
  for (const topic of TOPICS_CHANGED_BY_PAYMENT) {
    void userQueryClient.invalidateQueries({ queryKey: [topic] });
  }
}
