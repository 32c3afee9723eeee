import { t } from '@/i18n';
import { WORK_LINE } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber, PLANS } from '../support/control';
import {
  dragActionOver,
  getDragHandle,
  getShortcutButtons,
  setShortcuts,
} from '../support/shortcuts';
import { openSignedIn, tapButton } from '../support/steps';
import { test } from '../support/test';

test('shortcut bar and editor', async ({ page }) => {
  await openSignedIn(page, await createSubscriber([{}]));
  await getShortcutButtons(page).first().waitFor();
  for (const width of [320, 360, 390]) {
    await page.setViewportSize({ width, height: 844 });
    await getShortcutButtons(page).last().scrollIntoViewIfNeeded();
    await captureScreen(page, `shortcuts-bar-${width}`);
  }
  await tapButton(page, t('common.edit'));
  await getDragHandle(page, 'send_gift').waitFor();
  await captureScreen(page, 'shortcuts-editor', { isMainScreen: true });
  await dragActionOver(page, 'manage_services', 'send_gift');
  await captureScreen(page, 'shortcuts-dragging');
  await page.mouse.up();
  await tapButton(page, t('shortcuts.add', { name: t('actions.pay_bill.label') }));
  await captureScreen(page, 'shortcuts-full');
});

test('shortcut bar, empty', async ({ page }) => {
  const subscriber = await createSubscriber([{}]);
  await setShortcuts(subscriber, []);
  await openSignedIn(page, subscriber);
  await page.getByText(t('shortcuts.addShortcuts')).waitFor();
  await captureScreen(page, 'shortcuts-bar-empty');
  await tapButton(page, t('shortcuts.addShortcuts'));
  await getDragHandle(page, 'recharge').waitFor();
  await captureScreen(page, 'shortcuts-editor-empty');
});

for (const [name, lines] of Object.entries({
  'switch-line': [{}, WORK_LINE, { planCode: PLANS.fiber }],
  'add-line': [{}],
})) {
  test(`shortcut for another line type, ${name}`, async ({ page }) => {
    const subscriber = await createSubscriber(lines);
    await setShortcuts(subscriber, ['pay_bill']);
    await openSignedIn(page, subscriber);
    await getShortcutButtons(page).click();
    await page.getByRole('button', { name: t('common.cancel') }).hover();
    await captureScreen(page, `shortcuts-${name}`);
  });
}
