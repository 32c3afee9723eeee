import { createSubscriber, createUnlinkedNumber, createVoucher } from './support/control';
import {
  enterWrongCode,
  fillField,
  getVisibleText,
  openLineSwitcher,
  openSignedIn,
  openWithLiveEvents,
  requestLinkCode,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';
import { API_URL } from './support/urls';

const TWO_LINES = [{ nickname: 'Main' }, { nickname: 'Spare', balanceFils: 1250 }];

test('Acceptance 2: five wrong codes lock linking for 30 minutes', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]));
  await openLineSwitcher(page);
  await tapButton(page, 'Add line');
  const code = await requestLinkCode(page, await createUnlinkedNumber());

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) await enterWrongCode(page, code);

  await expect(getVisibleText(page, 'Linking is locked')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(30:00|29:\d\d)$/);
});

test('Acceptance 9: offline, Recharge says "No connection" and cached units are dated', async ({
  page,
  context,
}) => {
  await openSignedIn(page, await createSubscriber([{}]));
  const minutesRing = page.getByRole('img', { name: 'Minutes: 1,000 left' });
  await expect(minutesRing).toBeVisible();

  await context.setOffline(true);
  await expect(getVisibleText(page, /Last updated .*\d+:\d\d [AP]M/)).toBeVisible();
  await tapButton(page, 'Recharge');

  await expect(page.getByRole('alert')).toHaveText('No connection');
  await expect(minutesRing).toBeVisible();
});

test('Home opens from its cache when the server is unreachable', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ balanceFils: 7250 }]));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('balanceFils'));

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await expect(getVisibleText(page, /^7\.250$/)).toBeVisible();
});

test('the selected line is kept after a restart', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(TWO_LINES));
  await openLineSwitcher(page);

  await tapButton(page, /^Spare/);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Selected: Spare' })).toBeVisible();
});

test('renaming a line updates the switcher', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(TWO_LINES));
  await openLineSwitcher(page);

  await tapButton(page, 'Options for Spare');
  await fillField(page, 'Line name', 'خط البيت');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Options for خط البيت' })).toBeVisible();
});

test('removing the active line selects the next one', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(TWO_LINES));
  await openLineSwitcher(page);

  await tapButton(page, 'Options for Main');
  await tapButton(page, 'Remove line');
  await page
    .getByRole('dialog', { name: 'Remove Main?' })
    .getByRole('button', { name: 'Remove line' })
    .click();

  await expect(page.getByRole('button', { name: 'Selected: Spare' })).toBeVisible();
});

test("Home updates live after another user's recharge", async ({ page, request }) => {
  const recipient = await createSubscriber([{ balanceFils: 1000 }]);
  await openWithLiveEvents(page, recipient);

  await request.post(`${API_URL}/v1/transactions`, {
    headers: {
      Authorization: `Bearer ${(await createSubscriber([])).token}`,
      'Idempotency-Key': crypto.randomUUID(),
    },
    data: {
      intent: {
        type: 'recharge',
        targetMsisdn: recipient.lines[0]?.msisdn,
        method: 'voucher',
        voucherCode: await createVoucher(5000),
      },
      quotedTotalFils: 5000,
    },
  });

  await expect(getVisibleText(page, /^6\.000$/)).toBeVisible();
});
