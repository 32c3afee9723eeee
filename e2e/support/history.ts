import type { Page } from '@playwright/test';

import type { PaymentIntent, SavedCard, Transaction } from '@/data/api/schema';
import { callAppApi } from './api';
import { createInvoice, payAtStore } from './bills';
import { createSubscriber, PLANS, TEST_CARDS, type Subscriber } from './control';

/**
 * A subscriber with two lines and four transactions: a recharge of 10, a renewal of 5 from the
 * balance, a declined recharge of 3, and a bill payment of 24.150 at a store.
 */
export async function createSubscriberWithHistory({ nickname = 'My line' } = {}) {
  const subscriber = await createSubscriber(
    [{ nickname }, { nickname: 'Work', planCode: PLANS.postpaid }],
    [TEST_CARDS.declined, TEST_CARDS.approved],
  );
  const recharge = await rechargeFirstLine(subscriber, TEST_CARDS.approved, 10_000);
  await payIntent(
    subscriber,
    { type: 'renewal', lineId: subscriber.lines[0]!.id, method: 'balance' },
    5000,
  );
  const declinedRecharge = await rechargeFirstLine(subscriber, TEST_CARDS.declined, 3000);
  await createInvoice(subscriber.lines[1]!.msisdn, { amountFils: 24_150 });
  await payAtStore(subscriber.lines[1]!.msisdn, 24_150);
  return { subscriber, recharge, declinedRecharge };
}

export async function rechargeFirstLine(
  subscriber: Subscriber,
  cardNumber: string,
  amountFils: number,
) {
  const cards = await callAppApi<SavedCard[]>(subscriber, 'GET', '/cards');
  const savedCardId = cards.find(card => cardNumber.endsWith(card.last4))?.id;
  const lineId = subscriber.lines[0]!.id;
  return payIntent(
    subscriber,
    { type: 'recharge', lineId, amountFils, method: 'card', savedCardId },
    amountFils,
  );
}

function payIntent(subscriber: Subscriber, intent: PaymentIntent, quotedTotalFils: number) {
  return callAppApi<Transaction>(subscriber, 'POST', '/transactions', { intent, quotedTotalFils });
}

/** Opens a filter chip's sheet and selects an option. */
export async function selectFilter(page: Page, chipName: string, optionName: string) {
  await page.getByRole('button', { name: chipName, exact: true }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** The page that the preview shows in place of a PDF. */
export function getDocumentPage(page: Page) {
  return page.getByTitle('Document', { exact: true }).contentFrame();
}
