import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, PLANS } from '../support/control';
import { activateService, createSingleLineSubscriber, setOrderMode } from '../support/orders';
import { confirmPayment, getVisibleText, openSignedIn, tapButton } from '../support/steps';
import { test } from '../support/test';

test('service catalog and changes', async ({ page, context }) => {
  const subscriber = await createSingleLineSubscriber({ balanceFils: 8750 });
  await activateService(subscriber, 'data_night');
  await setOrderMode(subscriber.msisdn, 'delay');
  await openSignedIn(page, subscriber, '/services?service=data_night');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'service-detail');

  await tapButton(page, t('services.changes.deactivate'));
  await getVisibleText(page, t('services.deactivationNotice')).waitFor();
  await captureScreen(page, 'service-deactivate');
  await tapButton(page, t('common.cancel'));

  await page.getByRole('switch').nth(1).click();
  await getVisibleText(page, t('services.recurringNotice')).waitFor();
  await captureScreen(page, 'service-activate');

  await confirmPayment(page, 2000);
  await getVisibleText(page, t('services.states.activating')).waitFor();
  await captureScreen(page, 'services', { isMainScreen: true });

  await setOrderMode(subscriber.msisdn, 'refusal');
  await getVisibleText(page, t('services.states.activating')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'services-rejected');

  await context.setOffline(true);
  await getVisibleText(page, t('common.noConnection')).waitFor();
  await captureScreen(page, 'services-offline');
});

test('services of a billed line', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ planCode: PLANS.fiber }, {}]), '/services');
  const buyButton = page.getByRole('button', { name: t('services.changes.buy') });
  await buyButton.waitFor();
  await captureScreen(page, 'services-fiber');

  await buyButton.click();
  await getVisibleText(page, t('services.nextBill')).waitFor();
  await captureScreen(page, 'service-buy');

  await tapButton(page, t('common.cancel'));
  await page.getByRole('radio', { name: t('services.activeFilter') }).click();
  await captureScreen(page, 'services-empty');
});

test('service refused for an insufficient balance', async ({ page }) => {
  await openSignedIn(page, await createSingleLineSubscriber(), '/services?service=roaming_umrah');
  await tapButton(page, t('services.changes.buy'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'service-refused');
});

test('services while loading and after a failure', async ({ page }) => {
  await page.route('**/v1/lines/*', () => {});
  await openSignedIn(page, await createSingleLineSubscriber(), '/services');
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'services-loading');

  await page.route('**/v1/lines/*', route => route.fulfill({ status: 500 }));
  await page.reload();
  await getVisibleText(page, t('common.loadFailed')).waitFor();
  await captureScreen(page, 'services-error');
});
