import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, TEST_CARDS } from '../support/control';
import {
  confirmPayment,
  fillField,
  getCardPage,
  getVisibleText,
  openSignedIn,
  payDefaultRecharge,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('recharge form', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ balanceFils: 7250 }]), '/recharge?amount=10');
  await page.getByRole('radio', { name: 'Visa' }).waitFor();
  await captureScreen(page, 'recharge', { isMainScreen: true });
  await fillField(page, t('common.amountInJod'), '250');
  await page.getByRole('radio', { name: t('checkout.newCard') }).click();
  await captureScreen(page, 'recharge-invalid');
  await page.getByRole('radio', { name: t('checkout.voucher') }).click();
  await fillField(page, t('checkout.voucherCode'), '1234 5678 9012 34');
  await captureScreen(page, 'recharge-voucher');
  await tapButton(page, t('recharge.redeem'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'checkout-refused');
  await tapButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('common.change') }).click();
  await tapButton(page, t('common.pickContact'));
  await tapButton(page, 'Two mobile numbers');
  await captureScreen(page, 'recharge-target');
});

test('confirmation and success', async ({ page }) => {
  await openSignedIn(
    page,
    await createSubscriber([{ balanceFils: 2000, debtFils: 5000 }]),
    '/recharge?amount=10',
  );
  await tapButton(page, t('bills.payAmount', { amount: formatJod(10_000) }));
  await getVisibleText(page, t('transactions.debtRepaid')).waitFor();
  await captureScreen(page, 'checkout', { isMainScreen: true });
  await confirmPayment(page, 10_000);
  await getVisibleText(page, t('transactions.reference')).waitFor();
  await captureScreen(page, 'result-succeeded', { isMainScreen: true });
});

test('decline and card page', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}], [TEST_CARDS.declined]), '/recharge');
  await payDefaultRecharge(page);
  await getVisibleText(page, t('checkout.failedTitle')).waitFor();
  await captureScreen(page, 'result-failed');
  await tapButton(page, t('checkout.otherMethod'));
  await page.getByRole('radio', { name: t('checkout.newCard') }).click();
  await captureScreen(page, 'checkout-other-method');
  await tapButton(page, t('common.continue'));
  await confirmPayment(page, 5000);
  await getCardPage(page).locator('form').waitFor();
  await captureScreen(page, 'card-page');
  await tapButton(page, 'Switch to Sila');
  await captureScreen(page, 'result-card-page-interrupted', { isMainScreen: true });
});

test('pending', async ({ page }) => {
  await page.clock.install();
  await openSignedIn(page, await createSubscriber([{}], [TEST_CARDS.slow]), '/recharge');
  await payDefaultRecharge(page);
  await getVisibleText(page, t('checkout.pendingTitle')).waitFor();
  await captureScreen(page, 'result-pending');
  await page.clock.fastForward(60_000);
  await captureScreen(page, 'result-notify');
});

test('unconfirmed', async ({ page }) => {
  await page.route('**/v1/transactions', route => route.abort());
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');
  await payDefaultRecharge(page);
  await getVisibleText(page, t('checkout.notReceivedTitle')).waitFor();
  await captureScreen(page, 'result-unconfirmed');
  await tapButton(page, t('common.close'));
  await captureScreen(page, 'home-open-payment');
});
