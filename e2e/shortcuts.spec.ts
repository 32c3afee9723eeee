import { createSession } from './support/account';
import { WORK_LINE } from './support/bills';
import { createSubscriber } from './support/control';
import { dragActionOver, getShortcutButtons, setShortcuts } from './support/shortcuts';
import { openSignedIn, tapButton } from './support/steps';
import { expect, test } from './support/test';

test('Acceptance 7: Gifts, dragged to the first position, stays there after a restart', async ({
  page,
}) => {
  await openSignedIn(page, await createSubscriber([{}]));
  await tapButton(page, 'Edit');

  await dragActionOver(page, 'send_gift', 'recharge');
  await page.mouse.up();
  await tapButton(page, 'Save');
  await page.waitForURL('/');
  await page.reload();

  await expect(getShortcutButtons(page)).toHaveText([
    'Gifts',
    'Recharge',
    'Services',
    'Voucher',
    'Shop',
    'Help',
  ]);
});

test('an action dragged out of More actions joins the bar', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]));
  await tapButton(page, 'Edit');
  await tapButton(page, 'Remove Shop');

  await dragActionOver(page, 'pay_bill', 'send_gift');
  await page.mouse.up();
  await tapButton(page, 'Save');

  await expect(getShortcutButtons(page)).toHaveText([
    'Recharge',
    'Pay bill',
    'Gifts',
    'Services',
    'Voucher',
    'Help',
  ]);
});

test('an edit on another phone reaches the bar', async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await openSignedIn(page, subscriber);
  await expect(getShortcutButtons(page)).toHaveCount(6);
  const token = await createSession(subscriber, 'Galaxy A55');

  await setShortcuts({ ...subscriber, token }, ['find_store']);

  await expect(getShortcutButtons(page)).toHaveText(['Stores']);
});

test('a shortcut for a postpaid line switches to that line and opens its tab', async ({ page }) => {
  const subscriber = await createSubscriber([{}, WORK_LINE]);
  await setShortcuts(subscriber, ['view_bills']);
  await openSignedIn(page, subscriber);

  await tapButton(page, 'Bills');
  await page.getByRole('radio', { name: 'Work' }).click();

  await expect(page.getByRole('tab', { name: 'Bills', selected: true })).toBeVisible();
});
