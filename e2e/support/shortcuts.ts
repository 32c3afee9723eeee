import type { Page } from '@playwright/test';

import type {
  PaymentIntent,
  Quote,
  SavedCard,
  Transaction,
  VoiceShortcut,
} from '@/data/api/schema';
import { t } from '@/i18n';
import type { ActionKey } from '@/navigation/actions';
import { callAppApi } from './api';
import type { Subscriber } from './control';

// The duration of the list's lift and reorder animations.
const DRAG_ANIMATION_MS = 400;

export function setShortcuts(subscriber: Subscriber, actionKeys: string[]) {
  const shortcuts = actionKeys.map((actionKey, position) => ({ actionKey, position }));
  return callAppApi(subscriber, 'PUT', '/me/shortcuts', { shortcuts });
}

/** Makes `payment` with the default card and saves it as a template. */
export async function createTemplate(
  subscriber: Subscriber,
  phrase: string,
  payment: Omit<PaymentIntent, 'method'> = {
    type: 'recharge',
    lineId: subscriber.lines[0]!.id,
    amountFils: 3000,
  },
) {
  const [card] = await callAppApi<SavedCard[]>(subscriber, 'GET', '/cards');
  const intent = { ...payment, method: 'card', savedCardId: card!.id };
  const quote = await callAppApi<Quote>(subscriber, 'POST', '/quotes', intent);
  const transaction = await callAppApi<Transaction>(subscriber, 'POST', '/transactions', {
    intent,
    quotedTotalFils: quote.totalFils,
  });
  const { id } = await callAppApi<VoiceShortcut>(subscriber, 'POST', '/voice-shortcuts', {
    transactionId: transaction.id,
    phrase,
  });
  return { runPath: `/repeats/${id}/run`, cardId: card!.id };
}

export function getShortcutButtons(page: Page) {
  return page.getByRole('toolbar', { name: t('home.shortcuts') }).getByRole('button');
}

export function getDragHandle(page: Page, actionKey: ActionKey) {
  const name = t('shortcuts.reorder', { name: t(`actions.${actionKey}.label`) });
  return page.getByRole('button', { name, exact: true });
}

/** The list ignores presses until it positions its rows absolutely, 100 ms after measuring them. */
function waitUntilDraggable(page: Page, actionKey: ActionKey) {
  const handle = getDragHandle(page, actionKey);
  return page.locator('[style*="position: absolute"]', { has: handle }).waitFor();
}

/** Drags one action's row over another's and keeps the pointer down. */
export async function dragActionOver(page: Page, sourceKey: ActionKey, targetKey: ActionKey) {
  await waitUntilDraggable(page, sourceKey);
  await getDragHandle(page, sourceKey).hover();
  const target = (await getDragHandle(page, targetKey).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ANIMATION_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 3, { steps: 12 });
  await page.waitForTimeout(DRAG_ANIMATION_MS);
}
