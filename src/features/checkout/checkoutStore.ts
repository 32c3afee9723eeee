import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { create } from 'zustand';

import { showOfflineSnackbar } from '@/components/Snackbar';
import type { PaymentIntent } from '@/data/api/schema';
import { findOpenAttempt } from '@/data/paymentAttempts';
import { homeQuery } from '@/data/queries/home';
import { userQueryClient } from '@/data/queryClients';

export interface Checkout {
  intent: PaymentIntent;
  /** The result takes the place of the current screen, such as a finished form. */
  replacesScreen?: boolean;
}

interface CheckoutState {
  checkout: Checkout | null;
  /** The intent of each payment since launch, to offer another method after a failure. */
  intentsByKey: Record<string, PaymentIntent>;
}

export const useCheckoutStore = create<CheckoutState>(() => ({ checkout: null, intentsByKey: {} }));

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

export function openResult(idempotencyKey: string, { intent, replacesScreen }: Checkout) {
  useCheckoutStore.setState(state => ({
    checkout: null,
    intentsByKey: { ...state.intentsByKey, [idempotencyKey]: intent },
  }));
  if (replacesScreen) router.replace(`/payment/${idempotencyKey}`);
  else router.push(`/payment/${idempotencyKey}`);
}
