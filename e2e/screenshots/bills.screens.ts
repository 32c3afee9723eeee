import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import testLogin from '../../dev/sample-data/test-login.json';
import {
  createBilledSubscriber,
  createInvoice,
  createSubscriberWithTwoBills,
  openPaymentForm,
  payAtStore,
  tapPay,
  WORK_LINE,
} from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, TEST_CARDS } from '../support/control';
import {
  confirmPayment,
  fillField,
  getVisibleText,
  openLineSwitcher,
  openSignedIn,
  signIn,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

const INVOICE_LIST_URL = '**/v1/lines/*/invoices';

function openPaymentHistory(page: Page) {
  return page.getByRole('tab', { name: t('bills.tabs.payments') }).click();
}

test('bills of the test login', async ({ page, context }) => {
  await page.goto('/');
  await signIn(page, testLogin);
  await getVisibleText(page, t('bills.totalDue')).waitFor();
  await captureScreen(page, 'bills-total-due', { isMainScreen: true });
  await openLineSwitcher(page);
  await captureScreen(page, 'bills-total-due-switcher');
  await tapButton(page, /^Work/);
  await tapButton(page, t('home.viewBills'));
  await getVisibleText(page, t('bills.statuses.unpaid')).waitFor();
  await captureScreen(page, 'bills', { isMainScreen: true });
  await page.getByRole('radio', { name: 'Home fiber' }).click();
  await getVisibleText(page, t('bills.remainder', { amount: '14.000' })).waitFor();
  await captureScreen(page, 'bills-overdue', { isMainScreen: true });
  await openPaymentHistory(page);
  await getVisibleText(page, '37.120').waitFor();
  await captureScreen(page, 'bills-payments', { isMainScreen: true });
  await page
    .getByRole('tab', { name: t('bills.tabs.invoices') })
    .first()
    .click();
  await context.setOffline(true);
  await getVisibleText(page, t('common.noConnection')).waitFor();
  await captureScreen(page, 'bills-offline');
});

test('bills without content', async ({ page }) => {
  let failRequests = () => {};
  const failureGate = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(INVOICE_LIST_URL, async route => {
    await failureGate;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openSignedIn(page, await createSubscriber([WORK_LINE]));
  await tapButton(page, t('home.viewBills'));
  await captureScreen(page, 'bills-loading');
  failRequests();
  await getVisibleText(page, t('common.loadFailed')).waitFor();
  await captureScreen(page, 'bills-error');
  await page.unroute(INVOICE_LIST_URL);
  await tapButton(page, t('common.retry'));
  await getVisibleText(page, t('bills.emptyTitle')).waitFor();
  await captureScreen(page, 'bills-empty');
  await openPaymentHistory(page);
  await getVisibleText(page, t('bills.noPaymentsTitle')).waitFor();
  await captureScreen(page, 'bills-payments-empty');
  await page.goto('/pay-bill');
  await getVisibleText(page, t('bills.form.nothingDueTitle')).waitFor();
  await captureScreen(page, 'pay-bill-nothing-due');
});

test('invoice from unpaid to paid', async ({ page }) => {
  const subscriber = await createSubscriber([WORK_LINE]);
  const { msisdn } = subscriber.lines[0]!;
  await createInvoice(msisdn, { monthsAgo: 2, itemCodes: ['caller_tune'] });
  await payAtStore(msisdn, 30_160);
  const invoice = await createInvoice(msisdn, {
    itemCodes: ['caller_tune', 'gulf_roaming', 'roaming_calls', 'loyalty_discount'],
  });
  await openSignedIn(page, subscriber, `/invoices/${invoice.id}`);
  await getVisibleText(page, t('bills.payPart')).waitFor();
  await captureScreen(page, 'invoice', { isMainScreen: true });
  await payAtStore(msisdn, 15_000);
  await getVisibleText(page, t('bills.invoice.remaining')).waitFor();
  await captureScreen(page, 'invoice-part-paid');
  await payAtStore(msisdn, 26_470);
  await getVisibleText(page, t('bills.payPart')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'invoice-paid');
  await tapButton(page, new RegExp(`^${t('bills.invoice.categories.roaming')}`));
  await page.mouse.wheel(0, 480);
  await captureScreen(page, 'invoice-charges', { isMainScreen: true });
  await getVisibleText(page, t('history.report.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-details');
  await tapButton(page, t('bills.invoice.summaryPdf'));
  await page.getByTitle('Document').waitFor();
  await captureScreen(page, 'invoice-summary-document');
});

test('payment form', async ({ page }) => {
  const { subscriber, invoicePath } = await createBilledSubscriber({ daysUntilDue: -3 }, [
    TEST_CARDS.slow,
  ]);
  await openSignedIn(page, subscriber, invoicePath);
  await getVisibleText(page, t('bills.payPart')).waitFor();
  await captureScreen(page, 'invoice-overdue');
  await openPaymentForm(page, 32_850);
  await captureScreen(page, 'pay-bill', { isMainScreen: true });
  await page.getByRole('tab', { name: t('bills.form.part') }).click();
  await fillField(page, t('common.amountInJod'), '10');
  await captureScreen(page, 'pay-bill-part');
  await page.getByRole('tab', { name: t('bills.form.full') }).click();
  await page.getByRole('radio', { name: t('checkout.voucher') }).click();
  await captureScreen(page, 'pay-bill-voucher');
  await page.getByRole('radio', { name: 'Mastercard' }).click();
  await tapPay(page, 32_850);
  await captureScreen(page, 'pay-bill-confirmation');
  await confirmPayment(page, 32_850);
  await getVisibleText(page, t('checkout.pendingTitle')).waitFor();
  await tapButton(page, t('common.close'));
  await getVisibleText(page, t('bills.paymentPending')).waitFor();
  await captureScreen(page, 'invoice-pending');
  await page.goto('/pay-bill');
  await getVisibleText(page, t('bills.form.pendingMessage')).waitFor();
  await captureScreen(page, 'pay-bill-pending');
});

test('links to bills from a prepaid line', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/pay-bill');
  await getVisibleText(page, t('bills.form.notBilledTitle')).waitFor();
  await captureScreen(page, 'pay-bill-not-billed');
  await page.goto(`/invoices/${crypto.randomUUID()}`);
  await getVisibleText(page, t('bills.invoice.notFoundTitle')).waitFor();
  await captureScreen(page, 'invoice-not-found');
});

test('pay all', async ({ page }) => {
  await openSignedIn(page, await createSubscriberWithTwoBills(), '/pay-all');
  await getVisibleText(page, '24.360').waitFor();
  await captureScreen(page, 'pay-all', { isMainScreen: true });
  await confirmPayment(page, 57_210);
  await getVisibleText(page, t('bills.payAll.allPaidTitle')).waitFor();
  await captureScreen(page, 'pay-all-succeeded');
});

test('pay all with a declined card', async ({ page }) => {
  const subscriber = await createSubscriberWithTwoBills([TEST_CARDS.declined]);
  await openSignedIn(page, subscriber, '/pay-all');
  await confirmPayment(page, 57_210);
  await getVisibleText(page, t('bills.payAll.nonePaidTitle')).waitFor();
  await payAtStore(subscriber.lines[1]!.msisdn, 32_850);
  await getVisibleText(page, t('bills.payAll.paidSeparately')).waitFor();
  await captureScreen(page, 'pay-all-mixed', { isMainScreen: true });
});
