import { readFile } from 'node:fs/promises';

import {
  createBilledSubscriber,
  createInvoice,
  createSubscriberWithTwoBills,
  openPaymentForm,
  payAtStore,
  tapPay,
  WORK_LINE,
} from './support/bills';
import { createSubscriber, createVoucher, TEST_CARDS } from './support/control';
import {
  confirmPayment,
  fillField,
  getCardPage,
  getVisibleText,
  openLineSwitcher,
  openSignedIn,
  submitCardPage,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

const REFERENCE_PATTERN = /SL-\w{4}-\w{4}/;

test('Acceptance 6: an invoice paid with a saved card becomes paid, with a reference', async ({
  page,
}) => {
  const { subscriber } = await createBilledSubscriber();
  await openSignedIn(page, subscriber);
  await page.getByRole('tab', { name: 'Bills' }).click();
  await tapButton(page, /Unpaid$/);
  await expect(getVisibleText(page, 'Charges')).toBeVisible();

  await openPaymentForm(page, 32_850);
  await tapPay(page, 32_850);
  await confirmPayment(page, 32_850);
  await expect(page.getByRole('heading', { name: 'Paid 32.850 JOD' })).toBeVisible();
  const reference = await getVisibleText(page, REFERENCE_PATTERN).innerText();
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: reference })).toContainText('32.850');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /32\.850 Paid$/ })).toBeVisible();
});

test('a part payment leaves the remainder due', async ({ page }) => {
  const { subscriber, invoicePath } = await createBilledSubscriber();
  await openSignedIn(page, subscriber, invoicePath);

  await tapButton(page, 'Pay part');
  await fillField(page, 'Amount in JOD', '١٠٫١٢٥');
  await tapPay(page, 10_125);
  await confirmPayment(page, 10_125);
  await expect(page.getByRole('heading', { name: 'Paid 10.125 JOD' })).toBeVisible();
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, 'Part paid')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay 22.725 JOD' })).toBeVisible();
});

test('a voucher pays the amount due from Home, and its excess is credit', async ({ page }) => {
  const { subscriber } = await createBilledSubscriber({ amountFils: 7250 });
  await openSignedIn(page, subscriber);

  await tapButton(page, 'Pay now');
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await fillField(page, 'Voucher code', await createVoucher(10_000));
  await tapButton(page, /^Redeem/);
  await confirmPayment(page, 10_000);
  await expect(page.getByRole('heading', { name: 'Paid 10.000 JOD' })).toBeVisible();
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, '2.750 JOD credit for your next bill')).toBeVisible();
});

test('Pay all pays two lines on one confirmation while a prepaid line is active', async ({
  page,
}) => {
  await openSignedIn(page, await createSubscriberWithTwoBills());

  await tapButton(page, 'Pay all');
  await confirmPayment(page, 57_210);

  await expect(page.getByRole('heading', { name: 'All bills are paid' })).toBeVisible();
  await expect(page.getByRole('button', { name: REFERENCE_PATTERN })).toHaveCount(2);
});

test('Pay all reports each line when the second card is declined', async ({ page }) => {
  await openSignedIn(page, await createSubscriberWithTwoBills([]));
  await openLineSwitcher(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Pay all' }).click();

  await confirmPayment(page, 57_210);
  await submitCardPage(page, TEST_CARDS.approved);
  await expect(getCardPage(page).getByText('24.360').first()).toBeVisible();
  await submitCardPage(page, TEST_CARDS.declined);

  await expect(page.getByRole('heading', { name: '1 of 2 paid' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Home fiber/ })).toContainText('enough funds');
});

test('the payment history includes a payment made at a store', async ({ page }) => {
  const { subscriber, msisdn } = await createBilledSubscriber();
  await payAtStore(msisdn, 12_500);
  await openSignedIn(page, subscriber);
  await tapButton(page, 'View bills');

  await page.getByRole('tab', { name: 'Payment history' }).click();

  await expect(page.getByRole('button', { name: 'Sila store' })).toBeVisible();
  await expect(getVisibleText(page, '12.500 JOD paid')).toBeVisible();
});

test('a new invoice appears without a refresh', async ({ page }) => {
  const subscriber = await createSubscriber([WORK_LINE]);
  await openSignedIn(page, subscriber);
  await tapButton(page, 'View bills');
  await expect(getVisibleText(page, 'No bills yet')).toBeVisible();

  await createInvoice(subscriber.lines[0]!.msisdn, { amountFils: 29_000 });

  await expect(page.getByRole('button', { name: 'Pay 29.000 JOD' })).toBeVisible();
});

test("the operator's PDF is shared", async ({ page }) => {
  const { subscriber, invoice, invoicePath } = await createBilledSubscriber({ hasPdf: true });
  await openSignedIn(page, subscriber, invoicePath);
  const download = page.waitForEvent('download');

  await tapButton(page, 'Invoice PDF');

  const content = await readFile(await (await download).path(), 'latin1');
  expect(content).toMatch(/^%PDF-/);
  expect(content).toContain(invoice.number);
});
