import {
  createSubscriber,
  createUnlinkedNumber,
  createVoucher,
  TEST_CARDS,
} from './support/control';
import {
  confirmPayment,
  fillField,
  getCardPage,
  getVisibleText,
  openSignedIn,
  payDefaultRecharge,
  submitCardPage,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

const SUCCESS_TITLE = 'Recharged 5.000 JOD';

test('Acceptance 5: an amount of 250 shows the range and disables Pay', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');

  await fillField(page, 'Amount in JOD', '250');

  await expect(page.getByRole('alert')).toHaveText('Amount 0.5–200');
  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();
});

test('a recharge with a saved card raises the balance on Home', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ balanceFils: 7250 }]));

  await tapButton(page, 'Recharge');
  await payDefaultRecharge(page);
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, /^12\.250$/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a new card passes 3-D Secure and is saved', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}], []), '/recharge');

  await page.getByRole('switch', { name: 'Save this card' }).click();
  await payDefaultRecharge(page);
  await submitCardPage(page, TEST_CARDS.threeDSecure);
  await getCardPage(page).getByRole('button', { name: 'Approve' }).click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Recharge');

  await expect(page.getByRole('radio', { name: 'Visa 3220' })).toBeChecked();
});

test('closing the card page cancels the payment', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}], []), '/recharge');

  await payDefaultRecharge(page);
  await tapButton(page, 'Close the card page');

  await expect(
    getVisibleText(page, "The payment was cancelled. You weren't charged."),
  ).toBeVisible();
});

test('a payer can switch to the app during 3-D Secure and then finish', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}], []), '/recharge');
  await payDefaultRecharge(page);
  await submitCardPage(page, TEST_CARDS.threeDSecure);
  const approveButton = getCardPage(page).getByRole('button', { name: 'Approve' });
  await approveButton.waitFor();

  await tapButton(page, 'Switch to Sila');
  await tapButton(page, 'Open the card page');
  await approveButton.click();

  await expect(getVisibleText(page, SUCCESS_TITLE)).toBeVisible();
});

test('a declined card shows its reason and offers another method', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}], [TEST_CARDS.declined]), '/recharge');
  await payDefaultRecharge(page);
  await expect(getVisibleText(page, "The card doesn't have enough funds.")).toBeVisible();

  await tapButton(page, 'Use another method');
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await fillField(page, 'Voucher code', await createVoucher(5000));
  await tapButton(page, 'Continue');
  await confirmPayment(page, 5000);

  await expect(getVisibleText(page, SUCCESS_TITLE)).toBeVisible();
});

test("recharging another number does not show that number's balance", async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');

  await tapButton(page, /Change$/);
  await fillField(page, 'Another number', `+962 ${await createUnlinkedNumber()}`);
  await tapButton(page, 'Use this number');
  await payDefaultRecharge(page);

  await expect(getVisibleText(page, SUCCESS_TITLE)).toBeVisible();
  await expect(getVisibleText(page, 'New balance')).toBeHidden();
});

test('a response lost after commit, then a restart, ends on the same reference', async ({
  page,
}) => {
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');
  const references: string[] = [];
  await page.route('**/v1/idempotency-keys/*', route => route.abort());
  await page.route('**/v1/transactions', async route => {
    references.push((await (await route.fetch()).json()).reference);
    await route.abort();
  });
  await payDefaultRecharge(page);
  await expect(getVisibleText(page, "We couldn't confirm it yet")).toBeVisible();

  await page.goto('/recharge');
  await page.unroute('**/v1/idempotency-keys/*');
  await tapButton(page, 'Pay 5.000 JOD');

  await expect(page.getByRole('button', { name: `Copy reference ${references[0]}` })).toBeVisible();
  expect(references).toHaveLength(1);
});
