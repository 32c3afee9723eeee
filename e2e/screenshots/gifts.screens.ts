import { t } from '@/i18n';
import { captureScreen } from '../support/captureScreen';
import { callControl, createSubscriber, createUnlinkedNumber, PLANS } from '../support/control';
import { createSingleLineSubscriber, setOrderMode } from '../support/orders';
import {
  confirmPayment,
  fillField,
  getVisibleText,
  openSignedIn,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

test('sending a gift', async ({ page }) => {
  const recipientMsisdn = await createUnlinkedNumber();
  await setOrderMode(recipientMsisdn, 'delay');
  await openSignedIn(page, await createSingleLineSubscriber({ balanceFils: 7250 }), '/gifts');
  await fillField(page, t('checkout.target'), `0${recipientMsisdn}`);
  await tapButton(page, t('gifts.review'));
  await getVisibleText(page, t('transactions.newBalance')).waitFor();
  await captureScreen(page, 'gift-confirm');

  await confirmPayment(page, 1100);
  await getVisibleText(page, t('gifts.statuses.pending')).waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'gifts', { isMainScreen: true });

  await setOrderMode(recipientMsisdn, 'refusal');
  await getVisibleText(page, t('gifts.statuses.failed')).waitFor();
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'gifts-failed');
});

test('gift form variants', async ({ page }) => {
  await openSignedIn(
    page,
    await createSubscriber([{ balanceFils: 7250 }, { planCode: PLANS.postpaid }]),
    '/gifts',
  );
  await tapButton(page, t('gifts.review'));
  await page.getByRole('radio', { name: t('gifts.types.credit') }).click();
  await fillField(page, t('common.amountInJod'), '25');
  await captureScreen(page, 'gifts-invalid');

  await page.getByRole('button', { name: t('common.change') }).click();
  await captureScreen(page, 'gifts-sender');

  await page.getByRole('dialog').getByRole('radio').last().click();
  await page.getByRole('radio', { name: t('gifts.types.subscription') }).click();
  await captureScreen(page, 'gifts-card');
});

test('received gifts', async ({ page }) => {
  const subscriber = await createSingleLineSubscriber();
  const { msisdn } = subscriber;
  await openSignedIn(page, subscriber, '/gifts?tab=received');
  await getVisibleText(page, t('gifts.noReceivedTitle')).waitFor();
  await captureScreen(page, 'gifts-received-empty');

  await callControl('/gifts', { msisdn, giftType: 'subscription' });
  await callControl('/gifts', { msisdn, giftType: 'data', dataMB: 1024 });
  await callControl('/gifts', { msisdn, amountFils: 3000 });
  await page
    .getByRole('button', { name: t('gifts.accept'), exact: true })
    .nth(2)
    .click();
  await getVisibleText(page, t('gifts.statuses.accepted')).waitFor();
  await captureScreen(page, 'gifts-received', { isMainScreen: true });
});
