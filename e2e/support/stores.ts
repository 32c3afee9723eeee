import type { Page } from '@playwright/test';

import { t } from '@/i18n';

/** Between the Abdali and Jabal Al-Weibdeh stores. */
const CENTRAL_AMMAN = { latitude: 31.9575, longitude: 35.9095 };

/** Starts the page's clock at a wall-clock time in Amman. The default is a Saturday morning. */
export function setAmmanTime(page: Page, time = '2027-01-09T09:41') {
  return page.clock.setSystemTime(new Date(`${time}+03:00`));
}

export async function allowLocation(
  page: Page,
  position: typeof CENTRAL_AMMAN | null = CENTRAL_AMMAN,
) {
  await page.context().setGeolocation(position);
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that is not in the granted list. */
export function denyLocation(page: Page) {
  return page.context().grantPermissions([]);
}

export function getStoreRows(page: Page) {
  return page.getByRole('button', { name: /^([^:]+ Store, |معرض )/ });
}

/** Reads the first four rows. */
export function readStoreRowLabels(page: Page) {
  return getStoreRows(page).evaluateAll(rows => rows.slice(0, 4).map(row => row.ariaLabel));
}

export function searchStores(page: Page, query: string) {
  return page.getByRole('searchbox', { name: t('stores.searchPlaceholder') }).fill(query);
}
