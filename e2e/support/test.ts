import { test as base, expect } from '@playwright/test';

import { setLanguage } from '@/i18n';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Sets `t` to the project's language, and fails a test on any console error. */
export const test = base.extend({
  async page({ page, locale }, runTest) {
    setLanguage(locale === 'ar-JO' ? 'ar' : 'en');
    // Without a sensor, the biometric login offer does not cover Home.
    await page.addInitScript(
      () => window.parent === window && (localStorage.biometrics ??= 'none'),
    );
    if (locale === 'ar-JO') {
      await page.addInitScript(
        () => window.parent === window && (localStorage.direction ??= 'rtl'),
      );
    }
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
