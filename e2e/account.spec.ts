import {
  createSubscriber,
  createUnlinkedNumber,
  generateEmail,
  readLatestCode,
} from './support/control';
import {
  enterCode,
  fillField,
  getVisibleText,
  openSignedIn,
  requestLinkCode,
  signIn,
  signOut,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

test('Acceptance 1: a new user links a line and sees its balance and units', async ({ page }) => {
  const email = generateEmail();
  const msisdn = await createUnlinkedNumber({ balanceFils: 7250 });
  await page.goto('/');

  await tapButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct-horse');
  await tapButton(page, 'Continue');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await enterCode(page, await readLatestCode(email));
  await tapButton(page, 'Add line');
  await enterCode(page, await requestLinkCode(page, msisdn));

  await expect(getVisibleText(page, /^7\.250$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Minutes: 1,000 left of 1,000' })).toBeVisible();
});

test('resetting a forgotten password signs in', async ({ page }) => {
  const { email } = await createSubscriber([]);
  await page.goto('/');

  await tapButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Send code');
  await fillField(page, 'New password', 'another-password');
  await enterCode(page, await readLatestCode(email));
  await tapButton(page, 'Save and sign in');

  await expect(getVisibleText(page, 'Add your first line')).toBeVisible();
});

test('a second user on the phone sees nothing of the first', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ nickname: 'First user line' }]));
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('First user line');

  await signOut(page);
  await signIn(page, await createSubscriber([]));

  await expect(getVisibleText(page, 'Add your first line')).toBeVisible();
  expect((await page.content()) + (await readStorage())).not.toContain('First user line');
});

test('switching to Arabic while signed out mirrors the app', async ({ page }) => {
  await page.goto('/');

  await tapButton(page, 'العربية');

  await expect(page.getByRole('button', { name: 'تسجيل الدخول' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});
