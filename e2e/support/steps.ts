import { expect, type Page } from '@playwright/test';

import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { callAppApi } from './api';
import { readLatestCode, type Subscriber } from './control';

/** Starts the app at `path` with the subscriber's session already stored. */
export async function openSignedIn(page: Page, subscriber: Subscriber, path = '/') {
  const signedInUser = await callAppApi(subscriber, 'GET', '/me');
  await page.addInitScript(
    ({ token, user }) => {
      // The marker keeps a reload from signing in again.
      if (window.parent !== window || sessionStorage.isSessionSeeded) return;
      sessionStorage.isSessionSeeded = true;
      localStorage['session-token'] = token;
      localStorage['session-user'] = user;
    },
    { token: subscriber.token, user: JSON.stringify(signedInUser) },
  );
  await page.goto(path);
}

/** Opens the app and waits until the server has authenticated its WebSocket. */
export async function openWithLiveEvents(page: Page, subscriber: Subscriber, path = '/') {
  const firstFrame = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await openSignedIn(page, subscriber, path);
  await firstFrame;
}

/** Screens beneath the top one stay mounted, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(
  page: Page,
  { email, password }: Pick<Subscriber, 'email' | 'password'>,
) {
  await fillField(page, t('auth.email'), email);
  await fillField(page, t('auth.password'), password);
  await tapButton(page, t('auth.signIn'));
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: t('shell.tabs.more') }).click();
  await tapButton(page, t('auth.signOut'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('auth.signOut') })
    .click();
}

export function openLineSwitcher(page: Page) {
  return page.getByRole('button', { name: t('lines.switchLine', { name: '' }) }).click();
}

/** On Add line, submits the number and returns the code that was sent. */
export async function requestLinkCode(page: Page, msisdn: string) {
  await fillField(page, t('lines.number'), `0${msisdn}`);
  await tapButton(page, t('lines.sendCode'));
  await expect(getVisibleText(page, t('lines.codeTitle'))).toBeVisible();
  return readLatestCode(msisdn);
}

export function enterCode(page: Page, code: string) {
  return fillField(page, t('common.verificationCode'), code);
}

export async function enterWrongCode(page: Page, correctCode: string) {
  await expect(page.getByRole('textbox', { name: t('common.verificationCode') })).toHaveValue('');
  const response = page.waitForResponse('**/verification');
  await enterCode(page, (correctCode.startsWith('0') ? '1' : '0') + correctCode.slice(1));
  await response;
}

export function confirmPayment(page: Page, totalFils: number) {
  return tapButton(page, t('checkout.confirmAmount', { amount: formatJod(totalFils) }));
}

/** On Recharge, pays the default amount of 5 JOD with the selected method. */
export async function payDefaultRecharge(page: Page) {
  await tapButton(page, t('bills.payAmount', { amount: formatJod(5000) }));
  await confirmPayment(page, 5000);
}

export function getCardPage(page: Page) {
  return page.getByTitle('Card page').contentFrame();
}

export async function submitCardPage(page: Page, cardNumber: string) {
  const cardPage = getCardPage(page);
  await cardPage.locator('[name=number]').fill(cardNumber);
  await cardPage.locator('[name=expiry]').fill('08/45');
  await cardPage.locator('[name=cvc]').fill('123');
  await cardPage.locator('[name=cvc]').press('Enter');
}
