import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, createUnlinkedNumber, generateEmail } from '../support/control';
import {
  enterCode,
  enterWrongCode,
  fillField,
  getVisibleText,
  openSignedIn,
  requestLinkCode,
  signIn,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await getVisibleText(page, t('auth.tagline')).waitFor();
  await captureScreen(page, 'sign-in', { isMainScreen: true });
  await signIn(page, { email: generateEmail(), password: 'wrong-password' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');
});

test('sign up', async ({ page }) => {
  await page.goto('/sign-up');
  await tapButton(page, t('common.continue'));
  await captureScreen(page, 'sign-up-invalid');
  await fillField(page, t('auth.email'), 'name@example.com');
  await fillField(page, t('auth.password'), 'correct-horse');
  await tapButton(page, t('common.continue'));
  await enterCode(page, '482');
  await captureScreen(page, 'sign-up-code');
});

test('reset password', async ({ page }) => {
  await page.goto('/reset-password');
  await fillField(page, t('auth.email'), 'name@example.com');
  await captureScreen(page, 'reset-password');
  await tapButton(page, t('auth.sendCode'));
  await enterCode(page, '482913');
  await captureScreen(page, 'reset-password-code');
});

test('add line', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]));
  await getVisibleText(page, t('lines.emptyTitle')).waitFor();
  await captureScreen(page, 'home-first-run');
  await tapButton(page, t('lines.add'));
  await captureScreen(page, 'add-line');
  const code = await requestLinkCode(page, await createUnlinkedNumber());
  await enterWrongCode(page, code);
  await captureScreen(page, 'add-line-code');
  for (let attemptCount = 1; attemptCount < 5; attemptCount++) await enterWrongCode(page, code);
  await captureScreen(page, 'add-line-locked');
});

test('not found', async ({ page }) => {
  await page.goto('/missing');
  await getVisibleText(page, t('shell.notFoundTitle')).waitFor();
  await captureScreen(page, 'not-found');
});
