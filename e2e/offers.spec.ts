import { callAppApi } from './support/api';
import { createSubscriber, PLANS } from './support/control';
import { getShopPage } from './support/orders';
import { openLineSwitcher, openSignedIn, openWithLiveEvents, tapButton } from './support/steps';
import { expect, test } from './support/test';

const PREPAID_LINE = { nickname: 'Personal' };
const POSTPAID_LINE = { planCode: PLANS.postpaid, nickname: 'Work' };

test('Acceptance 11: Offers is hidden for a prepaid line and appears for a postpaid one', async ({
  page,
}) => {
  await openSignedIn(page, await createSubscriber([PREPAID_LINE, POSTPAID_LINE]));
  await expect(page.getByRole('button', { name: 'Selected: Personal' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Offers' })).toBeHidden();

  await openLineSwitcher(page);
  await page.getByRole('dialog').getByText('Work').click();
  await page.getByRole('tab', { name: 'Offers' }).click();

  await expect(page.getByRole('heading', { name: 'Offers', exact: true })).toBeVisible();
});

test('switching to a prepaid line on Offers leaves the user on Home', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE, PREPAID_LINE]), '/offers');

  await page.getByRole('button', { name: /Work.*Change/ }).click();
  await page.getByRole('dialog').getByText('Personal').click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a prepaid line that becomes active on Bills leaves the user on Home', async ({ page }) => {
  const subscriber = await createSubscriber([POSTPAID_LINE, PREPAID_LINE]);
  await openWithLiveEvents(page, subscriber, '/bills');
  await expect(page.getByRole('heading', { name: 'Bills', exact: true })).toBeVisible();

  // Bills switches only between billed lines, so the postpaid line is removed from another device.
  await callAppApi(subscriber, 'DELETE', `/lines/${subscriber.lines[0]!.id}`);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test("an offer's terms open in a browser page", async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/offers?offer=honor_400');
  const termsPage = page.waitForEvent('popup');
  await page.getByRole('dialog').getByRole('button', { name: 'Terms' }).click();
  await expect((await termsPage).getByRole('heading', { name: 'Honor 400' })).toBeVisible();
});

test('an offer opens its device in the shop, and Back returns to that page', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/offers?offer=honor_400');
  await page.getByRole('dialog').getByRole('button', { name: 'View in shop' }).click();

  await getShopPage(page).getByRole('link', { name: 'All devices' }).click();
  await expect(getShopPage(page).getByRole('heading', { name: 'Devices' })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getShopPage(page).getByRole('heading', { name: 'Honor 400' })).toBeVisible();
});

test('an offer opens from Search', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/search');
  await page.getByRole('searchbox').fill('honor 400');
  await page
    .getByRole('button', { name: /^Honor 400/ })
    .first()
    .click();
  await expect(page.getByRole('dialog', { name: 'Honor 400' })).toBeVisible();
});

test('one tap on Home opens the shop', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([PREPAID_LINE]));
  await tapButton(page, 'Shop');
  await expect(getShopPage(page).getByRole('link', { name: 'Get a line' })).toBeVisible();
});
