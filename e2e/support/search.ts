import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import { tapButton } from './steps';

export function openSearch(page: Page) {
  return tapButton(page, t('search.launcher'));
}

/** Also waits for the results, which render after the field. */
export async function typeQuery(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.evaluate(() => new Promise<void>(resolve => requestIdleCallback(() => resolve())));
}

/** Waits until the phone's storage has every searchable part of the catalog. */
export function waitForStoredCatalog(page: Page) {
  return page.waitForFunction(() =>
    ['services', 'offers', 'faqs', 'stores'].every(name =>
      localStorage.queries?.includes(`/v1/catalog/${name}`),
    ),
  );
}
