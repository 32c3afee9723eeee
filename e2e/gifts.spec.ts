import { callControl, createUnlinkedNumber, PLANS, TEST_CARDS } from './support/control';
import { createSingleLineSubscriber, sendDefaultGift, setOrderMode } from './support/orders';
import {
  getVisibleText,
  openSignedIn,
  openWithLiveEvents,
  submitCardPage,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';

test('Acceptance 8: a 500 MB gift is pending in Sent, then delivered', async ({ page }) => {
  const recipientMsisdn = await createUnlinkedNumber();
  await setOrderMode(recipientMsisdn, 'delay');
  await openSignedIn(page, await createSingleLineSubscriber({ balanceFils: 5000 }), '/gifts');

  await sendDefaultGift(page, recipientMsisdn);
  const sentGift = page.getByRole('button', { name: /^500\sMB/ });
  await expect(sentGift).toContainText('Pending');

  await setOrderMode(recipientMsisdn, 'success');
  await expect(sentGift).toContainText('Delivered');
});

test('a postpaid line pays for a gift on the card page', async ({ page }) => {
  await openSignedIn(
    page,
    await createSingleLineSubscriber({ planCode: PLANS.postpaid }),
    '/gifts',
  );
  await page.getByRole('radio', { name: 'New card' }).click();

  await sendDefaultGift(page, await createUnlinkedNumber());
  await submitCardPage(page, TEST_CARDS.approved);

  await expect(page.getByRole('heading', { name: 'Gift delivered' })).toBeVisible();
});

test('an incoming gift appears live and can be accepted', async ({ page }) => {
  const subscriber = await createSingleLineSubscriber();
  await openWithLiveEvents(page, subscriber, '/gifts?tab=received');
  await expect(getVisibleText(page, 'No gifts yet')).toBeVisible();

  await callControl('/gifts', { msisdn: subscriber.msisdn, amountFils: 3000 });
  await expect(getVisibleText(page, '3.000 JOD credit')).toBeVisible();

  await tapButton(page, 'Accept');
  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible();
});
