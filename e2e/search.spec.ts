import { t } from '@/i18n';
import { createBilledSubscriber } from './support/bills';
import { createSubscriber } from './support/control';
import { openSearch, typeQuery, waitForStoredCatalog } from './support/search';
import { getVisibleText, openSignedIn, signIn, tapButton } from './support/steps';
import { expect, test } from './support/test';
import { API_URL } from './support/urls';

const JOURNEYS = [
  { query: 'بدي اضيف خط', result: /^Add a line/, expectedText: "What's the number?" },
  { query: 'puk', result: /^My SIM is locked/, expectedText: 'Ten wrong PUK entries' },
  { query: '3abdoun', result: /^Abdoun Store/, expectedText: 'Cairo Street' },
];

for (const connection of ['online', 'offline']) {
  test(`opens an action, an FAQ and a store from Search, ${connection}`, async ({ page }) => {
    await openSignedIn(page, await createSubscriber([{}]));
    if (connection === 'offline') {
      await waitForStoredCatalog(page);
      await page.route(`${API_URL}/**`, route => route.abort());
      await page.reload();
    }
    await openSearch(page);

    for (const { query, result, expectedText } of JOURNEYS) {
      await typeQuery(page, query);
      await tapButton(page, result);
      await expect(getVisibleText(page, expectedText)).toBeVisible();
      await tapButton(page, /^(Back|Close)$/);
      await expect(page.getByRole('searchbox')).toHaveValue(query);
    }
  });
}

test('opens a service, an offer and an invoice from Search', async ({ page }) => {
  const { subscriber, invoice } = await createBilledSubscriber();
  await openSignedIn(page, subscriber, '/search');

  await typeQuery(page, 'ايباد');
  await tapButton(page, /^Apple iPad Air/);
  await expect(page.getByRole('dialog')).toContainText('pen and keyboard are sold separately');
  await page.getByRole('button', { name: t('common.close') }).click({ position: { x: 8, y: 8 } });

  await typeQuery(page, invoice.number);
  await tapButton(page, /32\.850/);
  await expect(page).toHaveURL(`/invoices/${invoice.id}`);
  await tapButton(page, t('common.back'));

  await typeQuery(page, 'answering machine');
  await tapButton(page, /^Voicemail/);
  await expect(page.getByRole('dialog')).toContainText('Callers can leave a recorded message');
});

test('a gift command opens the filled form', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{ balanceFils: 9000 }]), '/search');

  await typeQuery(page, 'حول ٣ دنانير 0780000205');
  await tapButton(page, /^Gift 3\.000/);

  await expect(page.getByRole('textbox').first()).toHaveValue('078 000 0205');
  await expect(page.getByRole('textbox', { name: t('common.amountInJod') })).toHaveValue(/^3/);
});

test("Help works signed out, and an answer's action opens after sign-in", async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await page.goto('/');

  await tapButton(page, t('help.title'));
  await tapButton(page, t('help.categories.account'));
  await tapButton(page, 'How do I link a line to my account?');
  await tapButton(page, t('actions.add_line.title'));
  await signIn(page, subscriber);

  await expect(getVisibleText(page, t('lines.numberTitle'))).toBeVisible();
});

test("Back from an answer's action returns to the results", async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/search');
  await typeQuery(page, 'max recharge');
  await tapButton(page, /^What are the minimum/);
  await tapButton(page, t('actions.recharge.title'));

  await tapButton(page, t('common.close'));

  await expect(page.getByRole('searchbox')).toHaveValue('max recharge');
});

test('a recharge opened from an answer is confirmed once', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/search');
  await typeQuery(page, 'max recharge');
  await tapButton(page, /^What are the minimum/);
  await tapButton(page, t('actions.recharge.title'));

  await tapButton(page, /^Pay 5/);

  await expect(page.getByRole('button', { name: /^Confirm.*5\.000/ })).toHaveCount(1);
});
