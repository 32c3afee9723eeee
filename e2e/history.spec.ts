import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';

import { toAmmanTime } from '@/domain/time/calendar';
import { TEST_CARDS } from './support/control';
import {
  createSubscriberWithHistory,
  getDocumentPage,
  rechargeFirstLine,
  selectFilter,
} from './support/history';
import {
  confirmPayment,
  getVisibleText,
  openSignedIn,
  openWithLiveEvents,
  tapButton,
} from './support/steps';
import { expect, test } from './support/test';
import { API_URL } from './support/urls';

const ROW = { name: /Today|Yesterday/ };

test('filters by type, status and line narrow the list and its totals', async ({ page }) => {
  const { subscriber } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/history');
  await expect(getVisibleText(page, 'Paid34.150From balance5.000Transactions4')).toBeVisible();

  await selectFilter(page, 'All types', 'Recharges');
  await expect(getVisibleText(page, 'Paid10.000From balance0.000Transactions2')).toBeVisible();

  await selectFilter(page, 'Any status', 'Failed');
  await expect(page.getByRole('button', ROW)).toHaveText([/9995/]);

  await selectFilter(page, 'All lines', 'Work');
  await tapButton(page, 'Show all transactions');
  await expect(page.getByRole('button', ROW)).toHaveCount(4);
});

test('a calendar range leaves out the transactions of other days', async ({ page }) => {
  const { subscriber } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/history');

  await tapButton(page, 'All time');
  await tapButton(page, 'Choose dates');
  await tapButton(page, 'Previous year');
  await page.getByRole('checkbox', { name: /, 3 / }).click();
  await page.getByRole('checkbox', { name: /, 17 / }).click();
  await tapButton(page, 'Show these dates');

  const month = toAmmanTime().subtract(1, 'year').format('MMM YYYY');
  await expect(page.getByRole('button', { name: `3 – 17 ${month}` })).toBeVisible();
  await expect(getVisibleText(page, 'No matching transactions')).toBeVisible();
});

test('a payment is found by its amount in Arabic digits, and its receipt is shared', async ({
  page,
}) => {
  const { subscriber, recharge } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/history');

  await tapButton(page, 'Search history');
  await page.getByRole('searchbox').fill('١٠');
  await expect(page.getByRole('button', ROW)).toHaveCount(1);
  await page.getByRole('button', ROW).click();
  await tapButton(page, 'Share receipt');

  await expect(
    getDocumentPage(page).getByRole('row', { name: `Reference ${recharge.reference}` }),
  ).toBeVisible();
});

test('a PDF statement lists the current filter', async ({ page }) => {
  const { subscriber, recharge, declinedRecharge } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/history');
  await selectFilter(page, 'All types', 'Recharges');

  await tapButton(page, 'Get a statement');
  await tapButton(page, 'Share statement');

  await expect(getDocumentPage(page).getByRole('cell', { name: /^SL-/ })).toHaveText([
    declinedRecharge.reference,
    recharge.reference,
  ]);
});

test('a CSV statement keeps a nickname that looks like a formula as text', async ({ page }) => {
  const { subscriber, recharge } = await createSubscriberWithHistory({ nickname: '=1+1' });
  await openSignedIn(page, subscriber, '/transactions?sheet=statement');

  await page.getByRole('radio', { name: 'CSV' }).click();
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share statement');

  const records = parse(await readFile(await (await download).path()), {
    bom: true,
    columns: true,
  });
  expect(records.at(-1)).toMatchObject({
    Reference: recharge.reference,
    Line: "'=1+1",
    Paid: '10.000',
  });
});

test('Repeat on a row pays again and adds a row', async ({ page }) => {
  const { subscriber } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/transactions?search=10');

  await tapButton(page, 'Repeat');
  await confirmPayment(page, 10_000);
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', ROW)).toHaveCount(2);
});

test('a payment made on another phone appears without a refresh', async ({ page }) => {
  const { subscriber } = await createSubscriberWithHistory();
  await openWithLiveEvents(page, subscriber, '/history');
  await expect(page.getByRole('button', ROW)).toHaveCount(4);

  await rechargeFirstLine(subscriber, TEST_CARDS.approved, 2000);

  await expect(page.getByRole('button', ROW)).toHaveCount(5);
});

test('the first page and its transactions open after a restart without the server', async ({
  page,
}) => {
  const { subscriber, recharge } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/history');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('pageParams'));

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await page.getByRole('button', { name: /4242/ }).click();

  await expect(getVisibleText(page, recharge.reference)).toBeVisible();
});
