import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText } from '../support/steps';
import { test } from '../support/test';

test('update required', async ({ page }) => {
  await page.route('**/v1/configuration', async route => {
    const response = await route.fetch();
    const overrides = { minimumAppVersion: '99.0.0', playStoreUrl: 'https://store.example.com' };
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await page.goto('/');
  await getVisibleText(page, t('update.title')).waitFor();
  await captureScreen(page, 'update-required', { isMainScreen: true });
});
