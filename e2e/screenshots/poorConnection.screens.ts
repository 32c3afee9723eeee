import { t } from '@/i18n';
import { createSubscriberWithTwoBills } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import {
  confirmPayment,
  getVisibleText,
  openSignedIn,
  payDefaultRecharge,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('saved cards that failed to load', async ({ page }) => {
  await page.route('**/v1/cards', route => route.abort());
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');
  await getVisibleText(page, t('checkout.cardsFailed')).waitFor();
  await captureScreen(page, 'recharge-cards-failed');
});

test('payment in flight', async ({ page }) => {
  await page.route('**/v1/transactions', () => {});
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');
  await payDefaultRecharge(page);
  await captureScreen(page, 'checkout-sending');
});

test('several unconfirmed payments', async ({ page }) => {
  await page.route('**/v1/transactions', route => route.abort());
  await openSignedIn(page, await createSubscriberWithTwoBills(), '/recharge');
  await payDefaultRecharge(page);
  await getVisibleText(page, t('checkout.notReceivedTitle')).waitFor();
  await tapButton(page, t('common.close'));

  await tapButton(page, t('bills.payAll.title'));
  await confirmPayment(page, 57_210);
  await getVisibleText(page, t('bills.payAll.nonePaidTitle')).waitFor();
  await captureScreen(page, 'pay-all-unconfirmed');

  await tapButton(page, t('common.done'));
  await captureScreen(page, 'home-open-payments');
  await tapButton(page, t('checkout.view'));
  await captureScreen(page, 'open-payments', { isMainScreen: true });
});

test('unconfirmed renewal', async ({ page }) => {
  await page.route('**/v1/{transactions,idempotency-keys/*}', route => route.abort());
  await openSignedIn(page, await createSubscriber([{ balanceFils: 7250 }]), '/line?sheet=renew');
  await tapButton(page, t('renewal.renewNow'));
  await getVisibleText(page, t('checkout.unknownTitle')).waitFor();
  await captureScreen(page, 'result-unknown');

  await tapButton(page, t('common.close'));
  await tapButton(page, t('home.renew'));
  await getVisibleText(page, t('renewal.viewAttempt')).waitFor();
  await captureScreen(page, 'renew-unconfirmed');
});
