import {
  acceptBiometricOffer,
  addBiometricSensor,
  createSession,
  isTokenValid,
} from './support/account';
import { createSubscriber, createUnlinkedNumber, TEST_CARDS } from './support/control';
import {
  enterCode,
  fillField,
  getVisibleText,
  openSignedIn,
  requestLinkCode,
  submitCardPage,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

test('biometric login is offered after the first line and locks the next launch', async ({
  page,
}) => {
  await addBiometricSensor(page);
  await openSignedIn(page, await createSubscriber([]), '/add-line');
  await enterCode(page, await requestLinkCode(page, await createUnlinkedNumber()));
  await acceptBiometricOffer(page);
  const heading = page.getByRole('heading', { name: 'Saved cards' });

  await page.goto('/settings/cards');
  await tapButton(page, 'Cancel');
  await expect(heading).toBeHidden();
  await tapButton(page, 'Unlock with Face ID');
  await tapButton(page, 'Recognized');

  await expect(heading).toBeVisible();
});

test('the chosen appearance overrides the system and survives a restart', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/settings?sheet=appearance');
  const title = page.getByRole('heading', { name: 'Settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', 'rgb(241, 238, 231)');
  await page.goto('/settings');
  await expect(title).toHaveCSS('color', 'rgb(241, 238, 231)');

  await tapButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'System' }).click();
  await expect(title).toHaveCSS('color', 'rgb(23, 25, 28)');
});

test('changing the language restarts the app in Arabic', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/settings?sheet=language');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a new card becomes the default and the old one is removed', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([], [TEST_CARDS.slow]), '/settings/cards');

  await tapButton(page, 'Add card');
  await submitCardPage(page, TEST_CARDS.approved);
  await tapButton(page, /4242/);
  await tapButton(page, 'Make default');
  await expect(page.getByRole('button', { name: /4242.*Default/ })).toBeVisible();

  await tapButton(page, /4444/);
  await tapButton(page, 'Remove card');
  await page
    .getByRole('dialog', { name: /^Remove/ })
    .getByRole('button', { name: 'Remove card' })
    .click();
  await expect(getVisibleText(page, 'Card removed')).toBeVisible();
  await expect(page.getByRole('button', { name: /4444/ })).toBeHidden();
});

test('signing out another device revokes its token', async ({ page }) => {
  const subscriber = await createSubscriber([]);
  const otherToken = await createSession(subscriber, 'Tablet');
  await openSignedIn(page, subscriber, '/settings/devices');

  await tapButton(page, 'Sign out Tablet');
  await tapButton(page, 'Sign out');

  await expect(getVisibleText(page, 'Device signed out')).toBeVisible();
  expect(await isTokenValid(otherToken)).toBe(false);
});

test('a changed password signs in', async ({ page }) => {
  const subscriber = await createSubscriber([]);
  await openSignedIn(page, subscriber, '/settings');

  await tapButton(page, 'Change password');
  await fillField(page, 'Current password', subscriber.password);
  await fillField(page, 'New password', 'another-password');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
  const token = await createSession({ ...subscriber, password: 'another-password' }, 'Tablet');
  expect(await isTokenValid(token)).toBe(true);
});

test('deleting the account opens sign-in and revokes its token', async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await openSignedIn(page, subscriber, '/more');

  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete account');
  await fillField(page, 'Password', subscriber.password);
  await tapButton(page, 'Delete my account');

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect(await isTokenValid(subscriber.token)).toBe(false);
});
