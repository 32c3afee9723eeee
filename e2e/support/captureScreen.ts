import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { getLanguage } from '@/i18n';

const SETTLE_DURATION_MS = 300;

/**
 * In the accessibility project, checks the screen with axe. Otherwise saves
 * screenshots/NAME.LANGUAGE.THEME.png, and for a main screen also one at 320 points.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  if (test.info().project.name === 'accessibility') return checkAccessibility(page, name);

  async function saveScreenshot(variant: string) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${getLanguage()}.${variant}.png` });
  }
  // A screen that is still rendering can miss the change of colour scheme.
  await page.waitForTimeout(SETTLE_DURATION_MS);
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

async function checkAccessibility(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  // Frames hold other systems' pages, such as the card page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${name}: ${id}: ${node.failureSummary} ${node.html}`),
    );
  expect.soft(seriousViolations).toEqual([]);
}
