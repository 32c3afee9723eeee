import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { callControl, PLANS } from '../support/control';
import { activateService, createSingleLineSubscriber } from '../support/orders';
import { getVisibleText, openSignedIn, payDefaultRecharge, tapButton } from '../support/steps';
import { test } from '../support/test';

const DAILY_USAGE_MB = [210, 120, 260, 190, 340, 250, 110, 170, 220, 380, 290, 100, 230, 150];

test('line detail and forecast', async ({ page }) => {
  const subscriber = await createSingleLineSubscriber({ balanceFils: 9750 });
  const { msisdn } = subscriber;
  for (const [daysAgo, quantity] of DAILY_USAGE_MB.entries()) {
    await callControl('/usage', { msisdn, quantity, daysAgo });
    await callControl('/usage', { msisdn, kind: 'minutes', quantity: 47, daysAgo });
  }
  await activateService(subscriber, 'missed_call_alerts');
  await activateService(subscriber, 'music');
  await openSignedIn(page, subscriber);
  await getVisibleText(page, t('lineDetail.forecast.sufficient')).waitFor();
  await captureScreen(page, 'home-forecast');

  await tapButton(page, t('lineDetail.forecast.sufficient'));
  await getVisibleText(page, t('services.activeTitle')).waitFor();
  await captureScreen(page, 'line', { isMainScreen: true });
  await page.getByRole('button', { name: /0\.500/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'line-usage', { isMainScreen: true });

  await callControl('/usage', { msisdn, quantity: 4000, daysAgo: 1 });
  await getVisibleText(page, t('lineDetail.addData')).waitFor();
  await getVisibleText(page, t('lines.statuses.active')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'line-low-data');
  await tapButton(page, t('common.back'));
  await captureScreen(page, 'home-low-data', { isMainScreen: true });
});

for (const [name, spec] of Object.entries({
  postpaid: { planCode: PLANS.postpaid },
  expired: { planCode: PLANS.router, daysUntilExpiry: -7, debtFils: 10_000 },
})) {
  test(`${name} line detail`, async ({ page }) => {
    await openSignedIn(page, await createSingleLineSubscriber(spec), '/line');
    await getVisibleText(page, t('services.activeTitle')).waitFor();
    await captureScreen(page, `line-${name}`);
  });
}

test('pay-later renewal', async ({ page }) => {
  await openSignedIn(
    page,
    await createSingleLineSubscriber({ balanceFils: 2000, payLaterEligible: true }),
    '/line?sheet=renew',
  );
  await getVisibleText(page, t('renewal.dueDate')).waitFor();
  await captureScreen(page, 'renew-pay-later', { isMainScreen: true });

  await tapButton(page, t('renewal.payLater'));
  await getVisibleText(page, t('checkout.successTitles.renewal')).waitFor();
  await captureScreen(page, 'renew-result');

  await tapButton(page, t('common.done'));
  await tapButton(page, t('home.renew'));
  await captureScreen(page, 'renew-in-debt');
});

test('renewal after a recharge', async ({ page }) => {
  await openSignedIn(
    page,
    await createSingleLineSubscriber({ balanceFils: 2250, daysUntilExpiry: 1 }),
    '/recharge',
  );
  await payDefaultRecharge(page);
  await getVisibleText(page, t('renewal.renewNow')).waitFor();
  await captureScreen(page, 'renew-prompt', { isMainScreen: true });

  await tapButton(page, t('renewal.renewNow'));
  await getVisibleText(page, t('transactions.total')).waitFor();
  await captureScreen(page, 'renew-now');
});
