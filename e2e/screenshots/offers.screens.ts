import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, PLANS } from '../support/control';
import { getShopPage } from '../support/orders';
import { getVisibleText, openSignedIn, tapButton } from '../support/steps';
import { test } from '../support/test';

const POSTPAID_LINE = { planCode: PLANS.postpaid };

test('offers', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/offers');
  await getVisibleText(page, t('offers.viewInShop')).waitFor();
  await captureScreen(page, 'offers', { isMainScreen: true });

  for (const kind of ['tablet', 'watch', 'router', 'earbuds'] as const) {
    await page.getByRole('radio', { name: t(`offers.kinds.${kind}`) }).click();
    await captureScreen(page, `offers-${kind}`);
  }

  await page.getByRole('button', { name: '%' }).click();
  await captureScreen(page, 'offer-detail');
});

test('offers and bills, opened by an action', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE, {}]), '/invoices');
  await getVisibleText(page, t('bills.tabs.payments')).waitFor();
  await captureScreen(page, 'bills-stacked');
  await page.goto('/device-offers');
  await getVisibleText(page, t('offers.viewInShop')).waitFor();
  await captureScreen(page, 'offers-stacked');
  await page.getByRole('button', { name: t('common.change') }).click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  await getVisibleText(page, t('lines.unavailableTitle')).waitFor();
  await captureScreen(page, 'offers-unavailable');
});

test('no offers', async ({ page }) => {
  await page.route('**/v1/catalog/offers', route => route.fulfill({ json: [] }));
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/offers');
  await getVisibleText(page, t('offers.emptyTitle')).waitFor();
  await captureScreen(page, 'offers-empty');
});

test('shop', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/shop');
  const productLink = getShopPage(page).getByRole('link').nth(1);
  await productLink.waitFor();
  await captureScreen(page, 'shop', { isMainScreen: true });

  await productLink.click();
  await getShopPage(page).getByText('%').waitFor();
  await captureScreen(page, 'shop-device');
});

test('shop failure and offline', async ({ page, context }) => {
  await page.route('**/shop/?*', route => route.abort());
  await openSignedIn(page, await createSubscriber([POSTPAID_LINE]), '/offers');
  await tapButton(page, t('shop.title'));
  await getVisibleText(page, t('shop.failedTitle')).waitFor();
  await captureScreen(page, 'shop-failed');

  await context.setOffline(true);
  await getVisibleText(page, t('shop.offlineTitle')).waitFor();
  await captureScreen(page, 'shop-offline');
});
