import { callControl, createSubscriber } from './support/control';
import { openWithLiveEvents, tapButton } from './support/steps';
import { expect, test } from './support/test';

test('reminders reach the bell, open their screen and are marked as read', async ({ page }) => {
  const line = { daysUntilExpiry: 1 };
  const subscriber = await createSubscriber([line, { ...line, nickname: 'Spare' }]);
  await openWithLiveEvents(page, subscriber);
  const unreadItems = page.getByRole('button', { name: /Unread/ });

  await callControl('/reminders', {});
  await tapButton(page, 'Notifications, 2 unread');
  await tapButton(page, /Your plan ends soon.*Spare/);
  await expect(page).toHaveURL(`/line?lineId=${subscriber.lines[1]!.id}`);

  await page.goBack();
  await expect(unreadItems).toHaveCount(1);
  await tapButton(page, 'Mark all as read');
  await expect(unreadItems).toHaveCount(0);
});
