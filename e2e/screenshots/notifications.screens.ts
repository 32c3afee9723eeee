import { t } from '@/i18n';
import testLogin from '../../dev/sample-data/test-login.json';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import { getVisibleText, openSignedIn, signIn, tapButton } from '../support/steps';
import { test } from '../support/test';

test('inbox', async ({ page, context }) => {
  await page.goto('/');
  await signIn(page, testLogin);
  await getVisibleText(page, t('home.shortcuts')).waitFor();
  await captureScreen(page, 'inbox-bell');
  const inboxResponse = page.waitForResponse('**/v1/notifications');
  await page.getByRole('button', { name: t('notifications.title') }).click();
  await inboxResponse;
  await captureScreen(page, 'inbox', { isMainScreen: true });
  await context.setOffline(true);
  await captureScreen(page, 'inbox-offline');
});

test('empty inbox and notification settings', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([]), '/notifications');
  await getVisibleText(page, t('notifications.emptyTitle')).waitFor();
  await captureScreen(page, 'inbox-empty');
  await tapButton(page, t('notifications.chooseCategories'));
  await page.getByRole('switch').last().click();
  await captureScreen(page, 'notification-settings', { isMainScreen: true });
  await tapButton(page, t('notifications.turnOn'));
  await tapButton(page, "Don't allow");
  await captureScreen(page, 'notification-settings-denied');
});

test('inbox, loading and failed', async ({ page }) => {
  await page.route('**/v1/notifications', () => {});
  await openSignedIn(page, await createSubscriber([]), '/notifications');
  await getVisibleText(page, t('notifications.permission.undetermined')).waitFor();
  await captureScreen(page, 'inbox-loading');
  await page.route('**/v1/notifications', route => route.abort());
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'inbox-failed');
});
