import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, API_URL, PREVIEW_URL } from './e2e/support/urls';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 3, // Tests wait for timers and the server, so two workers do not fill two cores.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { locale: 'en-US' } },
    { name: 'accessibility', testMatch: '*.screens.ts', use: { locale: 'en-US' } },
    { name: 'screenshots-en', testMatch: '*.screens.ts', use: { locale: 'en-US' } },
    { name: 'screenshots-ar', testMatch: '*.screens.ts', use: { locale: 'ar-JO' } },
    {
      name: 'benchmark',
      testMatch: '*.bench.ts',
      workers: 1,
      use: { locale: 'en-US', contextOptions: { reducedMotion: 'no-preference' } },
    },
  ],
  webServer: {
    // Nothing reads this server's race reports, so -race in GOFLAGS would only slow it.
    command: `go -C server run -race=false ./dev -reset -port=${API_PORT} -database=sila_e2e_${API_PORT} -preview-directory=../dev/preview/dist`,
    url: `${API_URL}/readyz`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
