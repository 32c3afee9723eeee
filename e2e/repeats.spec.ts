import type { Page } from '@playwright/test';

import { callAppApi } from './support/api';
import { createSubscriber, TEST_CARDS } from './support/control';
import { createTemplate } from './support/shortcuts';
import {
  confirmPayment,
  fillField,
  getVisibleText,
  openSignedIn,
  payDefaultRecharge,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

function readAssistantShortcuts(page: Page): Promise<{ phrase: string; url: string }[]> {
  return page.evaluate(() => JSON.parse(localStorage['voice-shortcuts']));
}

test('a recharge saved as a repeat is paid again from its voice link', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ balanceFils: 7250 }]), '/recharge');
  await payDefaultRecharge(page);
  await tapButton(page, 'Save as repeat');
  await tapButton(page, 'Save');
  await expect
    .poll(() => readAssistantShortcuts(page))
    .toMatchObject([{ phrase: '5 dinar recharge' }]);
  const [shortcut] = await readAssistantShortcuts(page);

  await page.goto(shortcut!.url.replace('sila://', '/'));
  await confirmPayment(page, 5000);
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, /^17\.250$/)).toBeVisible();
});

test('an edited phrase reaches the voice assistant', async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await createTemplate(subscriber, 'Top-up');
  await openSignedIn(page, subscriber, '/repeats');

  await tapButton(page, /3\.000/);
  await fillField(page, 'Phrase', 'Weekly credit');
  await tapButton(page, 'Save');

  await expect
    .poll(() => readAssistantShortcuts(page))
    .toMatchObject([{ phrase: 'Weekly credit' }]);
});

test('a deleted repeat leaves the voice assistant', async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await createTemplate(subscriber, 'Top-up');
  await openSignedIn(page, subscriber, '/repeats');

  await tapButton(page, /3\.000/);
  await tapButton(page, 'Delete repeat');
  await page
    .getByRole('dialog', { name: 'Delete “Top-up”?' })
    .getByRole('button', { name: 'Delete repeat' })
    .click();

  await expect(getVisibleText(page, 'No repeats yet')).toBeVisible();
  await expect.poll(() => readAssistantShortcuts(page)).toEqual([]);
});

test('a repeat whose card was removed offers another card', async ({ page }) => {
  const subscriber = await createSubscriber([{}], [TEST_CARDS.approved, TEST_CARDS.slow]);
  const { runPath, cardId } = await createTemplate(subscriber, 'Top-up');
  await callAppApi(subscriber, 'DELETE', `/cards/${cardId}`);
  await openSignedIn(page, subscriber, runPath);

  await expect(getVisibleText(page, 'This card is no longer saved.')).toBeVisible();
  await tapButton(page, 'Use another method');
  await tapButton(page, 'Continue');

  await expect(page.getByRole('dialog', { name: 'Confirm recharge' })).toContainText('4444');
});
