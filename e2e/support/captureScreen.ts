import type { Page } from '@playwright/test';

import { getLanguage } from '@/i18n';

const SETTLE_DURATION_MS = 300;

/** Saves screenshots/NAME.LANGUAGE.THEME.png, and for a main screen also one at 320 points. */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  async function saveScreenshot(variant: string) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${getLanguage()}.${variant}.png` });
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(colorScheme);
  }
  if (isMainScreen) {
    await page.setViewportSize({ width: 320, height: 640 });
    await saveScreenshot('320');
    await page.setViewportSize({ width: 390, height: 844 });
  }
}
