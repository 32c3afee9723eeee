import { t } from '@/i18n';
import { acceptBiometricOffer, addBiometricSensor, createSession } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, TEST_CARDS } from '../support/control';
import {
  fillField,
  getVisibleText,
  openSignedIn,
  submitCardPage,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('biometric login, More and Settings', async ({ page }) => {
  await addBiometricSensor(page);
  await openSignedIn(page, await createSubscriber([{}]));
  await getVisibleText(page, t('lock.offerTitle')).waitFor();
  await captureScreen(page, 'biometric-offer');
  await acceptBiometricOffer(page);

  await page.goto('/more');
  await tapButton(page, 'Cancel');
  await captureScreen(page, 'lock', { isMainScreen: true });
  await tapButton(page, t('lock.unlock.faceId'));
  await tapButton(page, 'Not recognized');
  await captureScreen(page, 'lock-failed');
  await tapButton(page, t('lock.unlock.faceId'));
  await tapButton(page, 'Recognized');

  await captureScreen(page, 'more', { isMainScreen: true });
  await tapButton(page, t('settings.title'));
  await captureScreen(page, 'settings', { isMainScreen: true });
});

for (const sheet of ['language', 'appearance']) {
  test(`settings, ${sheet}`, async ({ page }) => {
    await openSignedIn(page, await createSubscriber([]), `/settings?sheet=${sheet}`);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, `settings-${sheet}`);
  });
}

test('saved cards', async ({ page }) => {
  // The card page refuses an expired card, so the response is edited to contain one.
  await page.route('**/v1/cards', async route => {
    const response = await route.fetch();
    const cards = await response.json();
    Object.assign(cards.at(-1), { expiry: '08/25', expired: true });
    await route.fulfill({ response, json: cards });
  });
  const cardNumbers = [TEST_CARDS.slow, TEST_CARDS.approved, TEST_CARDS.declined];
  await openSignedIn(page, await createSubscriber([], cardNumbers), '/settings/cards');
  await getVisibleText(page, /4242/).waitFor();
  await captureScreen(page, 'cards', { isMainScreen: true });
  await tapButton(page, /4242/);
  await captureScreen(page, 'cards-options');
  await tapButton(page, t('settings.cards.remove'));
  await captureScreen(page, 'cards-remove');
});

test('saved cards, empty and declined', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([], []), '/settings/cards');
  await getVisibleText(page, t('settings.cards.emptyTitle')).waitFor();
  await captureScreen(page, 'cards-empty');
  await tapButton(page, t('settings.cards.add'));
  await submitCardPage(page, TEST_CARDS.declined);
  await getVisibleText(page, t('settings.cards.setupFailed')).waitFor();
  await captureScreen(page, 'cards-declined');
});

test('signed-in devices', async ({ page }) => {
  const subscriber = await createSubscriber([]);
  await createSession(subscriber, 'Galaxy A55');
  await openSignedIn(page, subscriber, '/settings/devices');
  await getVisibleText(page, 'Galaxy A55').waitFor();
  await captureScreen(page, 'devices', { isMainScreen: true });
  await tapButton(page, t('settings.devices.signOutLabel', { name: 'Galaxy A55' }));
  await captureScreen(page, 'devices-sign-out');
  await tapButton(page, t('auth.signOut'));
  await getVisibleText(page, t('settings.devices.noOthers')).waitFor();
  await captureScreen(page, 'devices-only-current');
});

test('change password', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/settings/password');
  await fillField(page, t('settings.password.current'), 'wrong-password');
  await captureScreen(page, 'change-password');
  await fillField(page, t('auth.newPassword'), 'another-password');
  await tapButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'change-password-refused');
});

test('delete account', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/settings/delete-account');
  await getVisibleText(page, t('settings.deletion.warning')).waitFor();
  await captureScreen(page, 'delete-account', { isMainScreen: true });
});

test('sign out', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/more');
  await tapButton(page, t('auth.signOut'));
  await captureScreen(page, 'sign-out');
});
