import type { Page } from '@playwright/test';

import { PLANS } from './support/control';
import { activateService, createSingleLineSubscriber, setOrderMode } from './support/orders';
import { confirmPayment, getVisibleText, openSignedIn, tapButton } from './support/steps';
import { expect, test } from './support/test';

const getNightSwitch = (page: Page) => page.getByRole('switch', { name: 'Night internet' });

test('Acceptance 12: a service is activating, then active once the operator confirms', async ({
  page,
}) => {
  const subscriber = await createSingleLineSubscriber({ balanceFils: 5000 });
  await setOrderMode(subscriber.msisdn, 'delay');
  await openSignedIn(page, subscriber, '/services');

  await getNightSwitch(page).click();
  await confirmPayment(page, 1500);
  await expect(getVisibleText(page, 'Activating…')).toBeVisible();

  await setOrderMode(subscriber.msisdn, 'success');
  await expect(getNightSwitch(page)).toBeChecked();
});

test('a rejected service reverts, says why and is refunded', async ({ page }) => {
  const subscriber = await createSingleLineSubscriber({ balanceFils: 4250 });
  await setOrderMode(subscriber.msisdn, 'refusal');
  await openSignedIn(page, subscriber, '/line');

  await tapButton(page, 'Manage services');
  await getNightSwitch(page).click();
  await confirmPayment(page, 1500);

  await expect(
    page.getByRole('button', { name: /Night internet.*The network declined/ }),
  ).toBeVisible();
  await expect(getNightSwitch(page)).not.toBeChecked();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Balance4.250 JOD')).toBeVisible();
});

test('a postpaid line deactivates a service from its detail sheet', async ({ page }) => {
  const subscriber = await createSingleLineSubscriber({ planCode: PLANS.postpaid });
  await activateService(subscriber, 'data_night');
  await openSignedIn(page, subscriber, '/services?service=data_night');

  await tapButton(page, 'Deactivate');
  await tapButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Deactivated: Night internet')).toBeVisible();
  await expect(getNightSwitch(page)).not.toBeChecked();
});

test('a service opens from Search', async ({ page }) => {
  await openSignedIn(page, await createSingleLineSubscriber(), '/search');
  await page.getByRole('searchbox').fill('voicemail');
  await page
    .getByRole('button', { name: /^Voicemail/ })
    .first()
    .click();
  await expect(page.getByRole('dialog', { name: 'Voicemail' })).toBeVisible();
});
