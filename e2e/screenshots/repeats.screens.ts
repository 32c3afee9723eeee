import { getLanguage, t } from '@/i18n';
import { callAppApi } from '../support/api';
import { createSubscriberWithTwoBills } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import { createSubscriberWithHistory } from '../support/history';
import { createTemplate } from '../support/shortcuts';
import {
  fillField,
  getVisibleText,
  openSignedIn,
  payDefaultRecharge,
  tapButton,
} from '../support/steps';
import { test } from '../support/test';

const PHRASES = {
  en: { recharge: 'Weekly credit', bill: 'Work bill' },
  ar: { recharge: 'رصيد الأسبوع', bill: 'فاتورة العمل' },
};

async function createSubscriberWithTemplates() {
  const subscriber = await createSubscriberWithTwoBills();
  const phrases = PHRASES[getLanguage()];
  const lineId = subscriber.lines[1]!.id;
  const recharge = await createTemplate(subscriber, phrases.recharge);
  const bill = await createTemplate(subscriber, phrases.bill, { type: 'bill_payment', lineId });
  return { subscriber, recharge, bill, billedLineId: lineId };
}

test('save as repeat', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/recharge');
  await payDefaultRecharge(page);
  await tapButton(page, t('repeats.saveAsRepeat'));
  await getVisibleText(page, t('repeats.whatToSay')).waitFor();
  await captureScreen(page, 'repeats-new', { isMainScreen: true });
  await fillField(page, t('repeats.phrase'), '');
  await captureScreen(page, 'repeats-new-invalid');
});

test('a transaction that cannot be repeated', async ({ page }) => {
  const { subscriber, declinedRecharge } = await createSubscriberWithHistory();
  await openSignedIn(page, subscriber, `/repeats/new?transactionId=${declinedRecharge.id}`);
  await getVisibleText(page, t('repeats.notRepeatableTitle')).waitFor();
  await captureScreen(page, 'repeats-not-repeatable');
});

test('repeats', async ({ page, context }) => {
  const { subscriber, recharge } = await createSubscriberWithTemplates();
  await openSignedIn(page, subscriber, recharge.runPath);
  await page.getByRole('dialog').getByText(/4242/).hover();
  await captureScreen(page, 'repeats-confirmation');
  await page.goto('/repeats');
  await getVisibleText(page, t('repeats.amountDue')).waitFor();
  await captureScreen(page, 'repeats-list', { isMainScreen: true });
  await context.setOffline(true);
  await captureScreen(page, 'repeats-offline');
  await context.setOffline(false);
  await tapButton(page, /3\.000/);
  await page.getByRole('button', { name: t('repeats.delete') }).hover();
  await captureScreen(page, 'repeats-edit');
});

test('repeats with a removed card and line', async ({ page }) => {
  const { subscriber, recharge, bill, billedLineId } = await createSubscriberWithTemplates();
  await callAppApi(subscriber, 'DELETE', `/cards/${recharge.cardId}`);
  await callAppApi(subscriber, 'DELETE', `/lines/${billedLineId}`);
  await openSignedIn(page, subscriber, '/repeats');
  await getVisibleText(page, t('repeats.cardRemoved')).waitFor();
  await captureScreen(page, 'repeats-warnings');
  await tapButton(page, t('repeats.run', { phrase: PHRASES[getLanguage()].recharge }));
  await getVisibleText(page, t('checkout.otherMethod')).hover();
  await captureScreen(page, 'repeats-card-removed');
  await page.goto(bill.runPath);
  await getVisibleText(page, t('repeats.lineRemovedTitle')).waitFor();
  await captureScreen(page, 'repeats-line-removed');
  await tapButton(page, t('repeats.delete'));
  await getVisibleText(page, t('repeats.deleteMessage')).hover();
  await captureScreen(page, 'repeats-delete');
});

test('repeats, empty, not found and failed', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]), '/repeats');
  await getVisibleText(page, t('repeats.emptyTitle')).waitFor();
  await captureScreen(page, 'repeats-empty', { isMainScreen: true });
  await page.goto(`/repeats/${crypto.randomUUID()}/run`);
  await getVisibleText(page, t('repeats.notFoundTitle')).waitFor();
  await captureScreen(page, 'repeats-not-found');
  await page.route('**/v1/voice-shortcuts/*', () => undefined);
  await page.reload();
  await getVisibleText(page, t('repeats.opening')).waitFor();
  await captureScreen(page, 'repeats-opening');
  await page.route('**/v1/voice-shortcuts/*', route => route.abort());
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'repeats-error');
});
