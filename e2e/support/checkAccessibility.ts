import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Fails the test for each serious or critical axe violation on the current screen. */
export async function checkAccessibility(page: Page, screenName: string) {
  // The Content-Security-Policy of the server's own pages would block a script tag.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE_SOURCE);
  // Frames hold other systems' pages, such as the card page.
  const violations = await page.evaluate(async () => {
    const results = await axe.run({ iframes: false, resultTypes: ['violations'] });
    return results.violations;
  });
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${screenName}: ${id}: ${node.failureSummary} ${node.html}`),
    );
  expect.soft(seriousViolations).toEqual([]);
}
