import { getLanguage } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { API_URL } from '../support/urls';

test('offer terms page', async ({ page }) => {
  await page.goto(`${API_URL}/v1/catalog/offers/iphone_17/terms?language=${getLanguage()}`);
  await captureScreen(page, 'offer-terms-page');
});
