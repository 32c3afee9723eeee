import type { Page } from '@playwright/test';

import type { Home } from '@/data/api/schema';
import { countDaysUntil } from '@/domain/time/calendar';
import { callAppApi } from './support/api';
import { callControl, type Subscriber } from './support/control';
import { createSingleLineSubscriber } from './support/orders';
import {
  confirmPayment,
  fillField,
  getVisibleText,
  openSignedIn,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

const ELIGIBLE_LINE = { balanceFils: 2000, payLaterEligible: true };

async function fetchLine(subscriber: Subscriber) {
  const home = await callAppApi<Home>(subscriber, 'GET', '/home');
  return home.lines[0]!;
}

async function renewWithPayLater(page: Page) {
  await tapButton(page, 'Renew');
  await tapButton(page, 'Renew and pay later');
  await expect(getVisibleText(page, 'Plan renewed')).toBeVisible();
  await tapButton(page, 'Done');
}

async function rechargeTenDinars(page: Page) {
  await tapButton(page, 'Recharge');
  await fillField(page, 'Amount in JOD', '10');
  await tapButton(page, 'Pay 10.000 JOD');
  await confirmPayment(page, 10_000);
  await expect(getVisibleText(page, 'Recharged 10.000 JOD')).toBeVisible();
}

test('Acceptance 3: pay-later renewal creates a debt of 5 and extends the expiry', async ({
  page,
}) => {
  const subscriber = await createSingleLineSubscriber(ELIGIBLE_LINE);
  const initialLine = await fetchLine(subscriber);
  await openSignedIn(page, subscriber);

  await renewWithPayLater(page);

  await expect(getVisibleText(page, 'You owe 5.000 JOD')).toBeVisible();
  const renewedLine = await fetchLine(subscriber);
  expect(renewedLine).toMatchObject({ deferredDebtFils: 5000, balanceFils: 2000 });
  expect(countDaysUntil(renewedLine.expiryDate!, initialLine.expiryDate)).toBe(30);
});

test('Acceptance 4: a recharge of 10 repays the debt, adds 5 and shows in History', async ({
  page,
}) => {
  await openSignedIn(page, await createSingleLineSubscriber(ELIGIBLE_LINE));
  await renewWithPayLater(page);

  await rechargeTenDinars(page);

  await expect(getVisibleText(page, /Added to your balance\W*5\.000/)).toBeVisible();
  await expect(getVisibleText(page, 'New balance7.000')).toBeVisible();
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Recharge.*Visa/ })).toBeVisible();
});

test('Acceptance 4: the balance is exactly 5 when the earlier 2 JOD were spent', async ({
  page,
}) => {
  const subscriber = await createSingleLineSubscriber(ELIGIBLE_LINE);
  await openSignedIn(page, subscriber);
  await renewWithPayLater(page);
  // The two plan periods include 400 SMS, so 20 are charged.
  await callControl('/usage', {
    msisdn: subscriber.msisdn,
    kind: 'sms',
    quantity: 420,
    unitPriceFils: 100,
  });

  await rechargeTenDinars(page);

  await expect(getVisibleText(page, 'New balance5.000')).toBeVisible();
});

test('an expired line recharges its shortfall and renews from the result', async ({ page }) => {
  await openSignedIn(
    page,
    await createSingleLineSubscriber({ balanceFils: 1750, daysUntilExpiry: -2 }),
  );
  await tapButton(page, 'Renew');
  await tapButton(page, 'Recharge 3.500 JOD');
  await tapButton(page, 'Pay 3.500 JOD');
  await confirmPayment(page, 3500);

  await tapButton(page, 'Renew now');
  await page.getByRole('dialog').getByRole('button', { name: 'Renew now' }).click();

  await expect(getVisibleText(page, 'Plan renewed')).toBeVisible();
  await expect(getVisibleText(page, 'New balance0.250')).toBeVisible();
});
