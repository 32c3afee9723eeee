import { test, type Page } from '@playwright/test';

import { getLanguage } from '@/i18n';
import { checkAccessibility } from './checkAccessibility';

const SETTLE_DURATION_MS = 300;

/**
 * In the accessibility project, checks the screen with axe. Otherwise saves
 * screenshots/NAME.LANGUAGE.THEME.png, and for a main screen also one at 320 points.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  // A screen that is still rendering is incomplete, and can miss a change of colour scheme.
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (test.info().project.name === 'accessibility') return checkAccessibility(page, name);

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
