import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import { getVisibleText, openSignedIn, tapButton } from '../support/steps';
import {
  allowLocation,
  denyLocation,
  getStoreRows,
  searchStores,
  setAmmanTime,
} from '../support/stores';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';

const STORES_URL = '**/v1/catalog/stores';

async function captureRoute(page: Page, path: string, expectedText: string, name: string) {
  await page.goto(path);
  await expect(getVisibleText(page, expectedText)).toBeInViewport();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => setAmmanTime(page));

test('map, selection and detail', async ({ page }) => {
  await allowLocation(page);
  await openSignedIn(page, await createSubscriber([{}]), '/stores');
  await getVisibleText(page, t('stores.nearestFirst')).waitFor();
  await captureScreen(page, 'stores');
  await getStoreRows(page).first().click();
  await captureScreen(page, 'stores-selected');
  await tapButton(page, t('stores.details'));
  await tapButton(page, t('stores.addFavorite'));
  await captureScreen(page, 'store-detail', { isMainScreen: true });
  await tapButton(page, t('stores.directions'));
  await expect(page.getByRole('link').last()).toBeInViewport();
  await captureScreen(page, 'store-directions');
});

// The map's sheet lags behind a resize, so the page starts at the small size.
test('map on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await allowLocation(page);
  await openSignedIn(page, await createSubscriber([{}]), '/stores');
  await getVisibleText(page, t('stores.nearestFirst')).waitFor();
  await getStoreRows(page).first().click();
  await captureScreen(page, 'stores-selected-320');
});

test('search and cluster', async ({ page }) => {
  await captureRoute(page, '/find-store', t('stores.location.enable'), 'stores-signed-out');
  await searchStores(page, 'zzz');
  await captureScreen(page, 'stores-no-match');
  await searchStores(page, 'jabal');
  await captureScreen(page, 'stores-search');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /stores, \d+ open|المفتوح منها/ }).click();
  await getVisibleText(page, t('stores.map.clusterTitle')).waitFor();
  await captureScreen(page, 'stores-cluster');
});

test('list and filters', async ({ page }) => {
  await denyLocation(page);
  await openSignedIn(page, await createSubscriber([{}]), '/stores');
  await tapButton(page, t('stores.map.showList'));
  await getVisibleText(page, t('stores.location.denied')).waitFor();
  await captureScreen(page, 'stores-list-denied', { isMainScreen: true });
  await tapButton(page, t('stores.filters.title'));
  const sheet = page.getByRole('dialog');
  const showButton = sheet.getByRole('button').last();
  // A click before the sheet has opened or grown would scroll its container.
  await expect(showButton).toBeInViewport({ ratio: 1 });
  await sheet.getByRole('checkbox', { name: t('stores.facilities.device_repair') }).click();
  await sheet.getByRole('tab', { name: t('stores.filters.later') }).click();
  await expect(showButton).toBeInViewport({ ratio: 1 });
  await sheet.getByRole('radio').nth(1).click();
  await captureScreen(page, 'stores-filters', { isMainScreen: true });
  await showButton.click();
  await captureScreen(page, 'stores-filtered');
});

test('nothing nearby is open', async ({ page }) => {
  await setAmmanTime(page, '2027-01-10T07:15');
  await allowLocation(page);
  await page.goto('/find-store');
  await page.getByRole('checkbox', { name: t('stores.status.openNow') }).click();
  await getVisibleText(page, t('stores.openingNext')).waitFor();
  await captureScreen(page, 'stores-opening-next');
});

test('location without a fix, and switched off', async ({ page }) => {
  await allowLocation(page, null);
  await captureRoute(page, '/find-store', t('stores.location.noFix'), 'stores-no-fix');
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await captureRoute(page, '/find-store', t('stores.location.locating'), 'stores-locating');
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'geolocation'));
  await captureRoute(page, '/find-store', t('stores.location.servicesOff'), 'stores-services-off');
});

test('special hours and an unknown store', async ({ page }) => {
  await setAmmanTime(page, '2027-02-05T15:00');
  await captureRoute(page, '/store/amman_abdali', t('stores.openingHours'), 'store-ramadan');
  await captureRoute(page, '/store/amman_sweileh', t('stores.openingHours'), 'store-refit');
  await captureRoute(page, '/store/unknown', t('stores.notFoundTitle'), 'store-not-found');
});

test('loading, failed and empty', async ({ page }) => {
  await page.route(STORES_URL, () => {});
  await page.goto('/find-store');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeInViewport();
  await captureScreen(page, 'stores-loading');
  await page.route(STORES_URL, route => route.abort());
  await captureRoute(page, '/find-store', t('common.retry'), 'stores-failed');
  await page.route(STORES_URL, route => route.fulfill({ json: [] }));
  await captureRoute(page, '/find-store', t('stores.emptyTitle'), 'stores-empty');
});

test('offline', async ({ page }) => {
  await allowLocation(page);
  await page.goto('/find-store');
  await page.waitForFunction(() => localStorage.queries?.includes('amman_abdali'));
  await page.route(`${API_URL}/**`, route => route.abort());
  await captureRoute(page, '/find-store', t('common.noConnection'), 'stores-offline');
});
