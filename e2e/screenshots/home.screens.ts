import { t } from '@/i18n';
import testLogin from '../../dev/sample-data/test-login.json';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, PLANS } from '../support/control';
import {
  getVisibleText,
  openLineSwitcher,
  openSignedIn,
  signIn,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('home and line switcher', async ({ page, context }) => {
  await page.goto('/');
  await signIn(page, testLogin);
  await getVisibleText(page, t('home.shortcuts')).waitFor();
  await captureScreen(page, 'home', { isMainScreen: true });
  await openLineSwitcher(page);
  await captureScreen(page, 'line-switcher', { isMainScreen: true });
  await tapButton(page, /^Work/);
  await captureScreen(page, 'home-postpaid');
  await tapButton(page, t('home.hideAmounts'));
  await context.setOffline(true);
  await captureScreen(page, 'home-offline-hidden-amounts');
});

test('edit line', async ({ page }) => {
  await openSignedIn(
    page,
    await createSubscriber([{}, { nickname: 'Work', planCode: PLANS.postpaid }]),
    '/lines',
  );
  await getVisibleText(page, 'Work').waitFor();
  await captureScreen(page, 'lines');
  await tapButton(page, t('lines.options', { name: 'Work' }));
  await captureScreen(page, 'line-rename');
  await tapButton(page, t('lines.remove'));
  await captureScreen(page, 'line-remove');
});

const LINES_BY_STATE = {
  expired: { planCode: PLANS.router, daysUntilExpiry: -7 },
  suspended: { suspended: true, balanceFils: 2000, debtFils: 5000 },
};
for (const [state, line] of Object.entries(LINES_BY_STATE)) {
  test(`home, ${state}`, async ({ page }) => {
    await openSignedIn(page, await createSubscriber([line]));
    await getVisibleText(page, t('home.shortcuts')).waitFor();
    await captureScreen(page, `home-${state}`);
  });
}

test('home, loading and failed', async ({ page }) => {
  await page.route('**/v1/home', () => {});
  await openSignedIn(page, await createSubscriber([{}]));
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen(page, 'home-loading');
  await page.route('**/v1/home', route => route.abort());
  await page.reload();
  await getVisibleText(page, t('common.retry')).waitFor();
  await captureScreen(page, 'home-failed');
});
