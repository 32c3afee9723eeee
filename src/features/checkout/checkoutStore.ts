import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { create } from 'zustand';

import { showOfflineSnackbar } from '@/components/Snackbar';
import type { PaymentIntent, Quote, Transaction } from '@/data/api/schema';
import { findOpenAttempt } from '@/data/paymentAttempts';
import { homeQuery } from '@/data/queries/home';
import { userQueryClient } from '@/data/queryClients';

export interface Checkout {
  intent: PaymentIntent;
  /** The result takes the place of the current screen, such as a finished form. */
  replacesScreen?: boolean;
  /** An accepted order opens no result, because the current screen shows its progress. */
  staysOnScreen?: boolean;
  /** The expected charge to the balance. After a refusal, Recharge opens with the shortfall. */
  priceFils?: number;
  /** Replaces the confirmation's title. */
  title?: string;
  /** Replaces the confirmation's figures. */
  renderSummary?: (quote: Quote) => ReactNode;
  /** Called unless the server refuses. `transaction` is undefined when the response was lost. */
  onSent?: (transaction: Transaction | undefined) => void;
}

interface CheckoutState {
  checkout: Checkout | null;
  /** The intent of each payment since launch, to offer another method after a failure. */
  intentsByKey: Record<string, PaymentIntent>;
  /** The idempotency keys of the pending orders that have no result screen. */
  watchedKeys: string[];
}

export const useCheckoutStore = create<CheckoutState>(() => ({
  checkout: null,
  intentsByKey: {},
  watchedKeys: [],
}));

/** Opens the confirmation of an intent, or the unfinished attempt with the same action and target. */
export function openCheckout(checkout: Checkout) {
  const { intent } = checkout;
  const lines = userQueryClient.getQueryData(homeQuery.queryKey)?.lines;
  const targetMsisdn =
    intent.targetMsisdn ?? lines?.find(line => line.id === intent.lineId)?.msisdn;
  const openAttempt = findOpenAttempt(intent, targetMsisdn);

  if (!onlineManager.isOnline()) showOfflineSnackbar();
  else if (openAttempt)
    openResult(openAttempt.idempotencyKey, { intent: openAttempt.request.intent });
  else useCheckoutStore.setState({ checkout });
}

export function closeCheckout() {
  useCheckoutStore.setState({ checkout: null });
}

export function resetCheckout() {
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
}

/** Closes the confirmation and polls its order in the background. */
export function watchOrder(idempotencyKey: string) {
  useCheckoutStore.setState(state => ({
    checkout: null,
    watchedKeys: [...state.watchedKeys, idempotencyKey],
  }));
}

export function unwatchOrder(idempotencyKey: string) {
  useCheckoutStore.setState(state => ({
    watchedKeys: state.watchedKeys.filter(key => key !== idempotencyKey),
  }));
}

export function openResult(idempotencyKey: string, { intent, replacesScreen }: Checkout) {
  useCheckoutStore.setState(state => ({
    checkout: null,
    intentsByKey: { ...state.intentsByKey, [idempotencyKey]: intent },
  }));
  if (replacesScreen) router.replace(`/payment/${idempotencyKey}`);
  else router.push(`/payment/${idempotencyKey}`);
}
