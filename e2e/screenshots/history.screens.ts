import type { Page } from '@playwright/test';

import { getLanguage, t } from '@/i18n';
import testLogin from '../../dev/sample-data/test-login.json';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, TEST_CARDS } from '../support/control';
import {
  createSubscriberWithHistory,
  getDocumentPage,
  rechargeFirstLine,
  selectFilter,
} from '../support/history';
import { getVisibleText, openSignedIn, signIn, tapButton } from '../support/steps';
import { expect, test } from '../support/test';

async function openSampleHistory(page: Page) {
  await page.goto('/');
  await signIn(page, testLogin);
  await page.getByRole('tab', { name: t('shell.tabs.history') }).click();
  await page.getByRole('group', { name: t('history.chart.title') }).waitFor();
}

/** Prints the open document to screenshots/NAME.LANGUAGE.pdf and closes it. */
async function captureDocument(page: Page, name: string) {
  const html = await getDocumentPage(page).owner().getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.setContent(html!);
  await printedPage.pdf({ path: `screenshots/${name}.${getLanguage()}.pdf`, format: 'A4' });
  await printedPage.close();
  await tapButton(page, 'Close the document');
}

test('history and its filters', async ({ page }) => {
  await openSampleHistory(page);
  await captureScreen(page, 'history', { isMainScreen: true });
  await tapButton(page, t('history.periods.allTime'));
  await captureScreen(page, 'history-period');
  await tapButton(page, t('history.calendar.title'));
  await tapButton(page, t('history.calendar.previousMonth'));
  await page.getByRole('checkbox', { name: / 3 / }).click();
  await page.getByRole('checkbox', { name: / 24 / }).click();
  await captureScreen(page, 'history-calendar', { isMainScreen: true });
  await tapButton(page, t('history.calendar.apply'));
  await tapButton(page, t('history.filters.allLines'));
  await captureScreen(page, 'history-lines');
  await page.getByRole('radio', { name: t('history.filters.allLines') }).click();
  await tapButton(page, t('history.filters.allTypes'));
  await captureScreen(page, 'history-types');
  await page.getByRole('radio', { name: t('history.categories.bills') }).click();
  await captureScreen(page, 'history-filtered');
  await tapButton(page, t('history.filters.anyStatus'));
  await captureScreen(page, 'history-statuses');
});

test('history, scrolled and offline', async ({ page, context }) => {
  await openSampleHistory(page);
  await page.getByRole('radio', { name: t('history.totals.fromBalanceFils') }).click();
  await context.setOffline(true);
  await captureScreen(page, 'history-offline');
  // The list renders its rows in batches, so one scroll may stop short of its end.
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getVisibleText(page, t('history.olderFailed'))).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'history-older-failed');
});

test('history search', async ({ page }) => {
  await openSampleHistory(page);
  await tapButton(page, t('history.search'));
  await page.getByRole('searchbox').fill('5');
  await page.waitForResponse('**/v1/transactions?search=5');
  await captureScreen(page, 'history-search');
  await page.getByRole('searchbox').fill('987.654');
  await getVisibleText(page, t('history.noResultsTitle')).waitFor();
  await captureScreen(page, 'history-no-results');
});

test('statement', async ({ page }) => {
  await openSampleHistory(page);
  await tapButton(page, t('history.statement.open'));
  await captureScreen(page, 'history-statement', { isMainScreen: true });
  await tapButton(page, t('history.statement.share'));
  await captureDocument(page, 'statement');
});

test('refund and refunded payment', async ({ page }) => {
  await openSampleHistory(page);
  await selectFilter(page, t('history.filters.allTypes'), t('history.categories.refunds'));
  await tapButton(page, new RegExp(`^${t('transactions.types.refund')} `));
  await captureScreen(page, 'transaction-refund');
  await tapButton(page, t('history.detail.viewOriginal'));
  await getVisibleText(page, t('history.timeline.refunded')).waitFor();
  await captureScreen(page, 'transaction-refunded');
});

test('transaction, receipt and problem report', async ({ page }) => {
  const { subscriber, recharge, declinedRecharge } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, `/transactions/${recharge.id}`);
  await getVisibleText(page, recharge.reference).waitFor();
  await captureScreen(page, 'transaction', { isMainScreen: true });
  await tapButton(page, t('transactions.receipt.share'));
  await captureDocument(page, 'receipt');
  await page.goto(`/transactions/${declinedRecharge.id}`);
  await getVisibleText(page, declinedRecharge.reference).waitFor();
  await captureScreen(page, 'transaction-failed');
  await tapButton(page, t('history.report.title'));
  await getVisibleText(page, t('help.callSupport')).waitFor();
  await captureScreen(page, 'transaction-report');
});

test('bill payment at a store', async ({ page }) => {
  const { subscriber } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, '/transactions');
  await tapButton(page, /Work/);
  await getVisibleText(page, 'INV').waitFor();
  await captureScreen(page, 'transaction-bill');
  await tapButton(page, t('transactions.receipt.share'));
  await captureDocument(page, 'receipt-bill');
});

test('transaction, pending and missing', async ({ page }) => {
  const subscriber = await createSubscriber([{}], [TEST_CARDS.slow]);
  const { id } = await rechargeFirstLine(subscriber, TEST_CARDS.slow, 5000);
  await openSignedIn(page, subscriber, `/transactions/${id}`);
  await getVisibleText(page, t('history.timeline.awaitingBank')).waitFor();
  await captureScreen(page, 'transaction-pending');
  await page.goto(`/transactions/${crypto.randomUUID()}`);
  await getVisibleText(page, t('history.detail.notFoundTitle')).waitFor();
  await captureScreen(page, 'transaction-missing');
});

test('history, loading, failed and empty', async ({ page }) => {
  await page.route('**/v1/transaction*', () => {});
  await openSignedIn(page, await createSubscriber([{}]), '/history');
  await page
    .getByRole('progressbar', { name: t('common.loading') })
    .first()
    .waitFor();
  await captureScreen(page, 'history-loading');
  await page.route('**/v1/transaction*', route => route.abort());
  await page.reload();
  await getVisibleText(page, t('common.retry')).waitFor();
  await captureScreen(page, 'history-failed');
  await page.unrouteAll();
  await tapButton(page, t('common.retry'));
  await getVisibleText(page, t('history.emptyTitle')).waitFor();
  await captureScreen(page, 'history-empty');
});
