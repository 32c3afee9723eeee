import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import { callControl, createSubscriber, type SubscriptionSpec } from './control';
import { confirmPayment, fillField, tapButton } from './steps';

export async function createSingleLineSubscriber(spec: SubscriptionSpec = {}) {
  const subscriber = await createSubscriber([spec]);
  const { id: lineId, msisdn } = subscriber.lines[0]!;
  return { ...subscriber, lineId, msisdn };
}

/** Sets the operator's answer to orders on one number. "delay" leaves them pending. */
export function setOrderMode(msisdn: string, mode: 'success' | 'delay' | 'refusal') {
  return callControl('/order-modes', { msisdn, mode });
}

export function activateService(
  { userId, lineId }: { userId: string; lineId: string },
  serviceId: string,
) {
  return callControl('/services', { userId, lineId, serviceId });
}

/** On Gifts, sends the default gift of 500 MB. */
export async function sendDefaultGift(page: Page, msisdn: string) {
  await fillField(page, t('checkout.target'), `0${msisdn}`);
  await tapButton(page, t('gifts.review'));
  await confirmPayment(page, 1100);
}

export function getShopPage(page: Page) {
  return page.getByTitle('Web view').contentFrame();
}
