import { act, screen } from 'expo-router/testing-library';

import type { Notification } from '@/data/api/schema';
import type { PushMessage } from '@/device/pushService';
import { createFakeDevice } from '@test/fakeDevice';
import { FakePushService } from '@test/fakePushService';
import { FakeServer } from '@test/fakeServer';
import { buildHome, buildLine } from '@test/records';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/renderApp';

const NOTIFICATION: Notification = {
  id: 'notification-1',
  category: 'plan',
  lineId: 'line-1',
  title: { en: 'Debt due', ar: 'مبلغ مستحق' },
  body: { en: 'Recharge to repay it.', ar: 'اشحن لسداده.' },
  link: '/recharge?lineId=line-1',
  read: false,
  createdAt: '2027-01-09T09:00:00Z',
};

function createServer(overrides: Partial<Notification> = {}) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/notifications', () => ({
    items: [{ ...NOTIFICATION, ...overrides }],
  }));
  server.setResponse('get', '/v1/me/notification-preferences', () => ({ mutedCategories: [] }));
  server.setResponse('put', '/v1/me/notification-preferences', body => body);
  return server;
}

describe('the inbox', () => {
  it('opens the link of a notification and marks it as read', async () => {
    const { server } = await renderApp({ path: '/notifications', server: createServer() });

    await pressButton(/Unread.*Debt due/);

    expect(screen).toHavePathnameWithParams('/recharge?lineId=line-1');
    expect(server.listRequests('put', '/v1/notifications/{id}/read')).toHaveLength(1);
  });

  it('does not open a link outside the allowlist', async () => {
    await renderApp({
      path: '/notifications',
      server: createServer({ link: '/settings/delete-account' }),
    });

    await pressButton(/Debt due/);

    expect(screen).toHavePathname('/notifications');
  });

  it('names the line when the user has several', async () => {
    const server = createServer({ lineId: 'line-2' });
    const lines = [buildLine(), buildLine({ id: 'line-2', nickname: 'Work' })];
    server.setResponse('get', '/v1/home', () => buildHome({ lines }));

    await renderApp({ path: '/notifications', server });

    expect(screen.getByRole('button', { name: /Debt due.*Work/ })).toBeOnTheScreen();
  });

  it('allows no line break inside a payment reference', async () => {
    const body = { en: 'Reference SL-7K2M-9QX4', ar: 'الرقم المرجعي SL-7K2M-9QX4' };

    await renderApp({ path: '/notifications', server: createServer({ body }) });

    expect(screen.getByText('Reference SL-\u20607K2M-\u20609QX4')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('keeps both of two quick changes', async () => {
    const { server } = await renderApp({ path: '/settings/notifications', server: createServer() });
    server.delayMs = 1000;

    await pressControl('switch', /^Gifts/);
    await pressControl('switch', /^Bills/);
    await advanceTime(2000);

    const lastRequest = server.listRequests('put', '/v1/me/notification-preferences').at(-1);
    expect(lastRequest?.body).toEqual({ mutedCategories: ['gifts', 'bills'] });
  });

  it('restores a switch whose change was not saved', async () => {
    const { server } = await renderApp({ path: '/settings/notifications', server: createServer() });
    server.setNetworkFailure('put', '/v1/me/notification-preferences');

    await pressControl('switch', /^Gifts/);

    expect(screen.getByRole('switch', { name: /^Gifts/ })).toBeChecked();
    expect(screen.getByText(/^No connection/)).toBeVisible();
  });
});

describe('push', () => {
  async function renderWithPush() {
    const pushService = new FakePushService('granted');
    const { server } = await renderApp({ device: { ...createFakeDevice(), pushService } });
    async function emitMessage(message: PushMessage) {
      act(() => pushService.emitMessage(message));
      await advanceTime();
    }
    return { server, emitMessage };
  }

  it('neither asks for the permission nor registers at launch', async () => {
    const { device, server } = await renderApp();

    expect(device.pushService.requestPermission).not.toHaveBeenCalled();
    expect(server.listRequests('put', '/v1/session/push-token')).toEqual([]);
  });

  it('registers the device token once the user allows notifications', async () => {
    const { server } = await renderApp({ path: '/notifications', server: createServer() });

    await pressButton('Turn on');

    expect(server.listRequests('put', '/v1/session/push-token')).toMatchObject([
      { body: { platform: 'ios', token: 'device-token-1' } },
    ]);
  });

  it('updates the unread count when a push arrives in the foreground', async () => {
    const { server, emitMessage } = await renderWithPush();
    server.setResponse('get', '/v1/home', () => buildHome({ unreadNotificationCount: 1 }));

    await emitMessage({ link: '/lines', isOpened: false });

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  it.each([
    ['/lines', '/lines'],
    ['/settings/delete-account', '/notifications'],
  ])('opens a tapped push with the link %s at %s', async (link, expected) => {
    const { emitMessage } = await renderWithPush();

    await emitMessage({ link, isOpened: true });

    expect(screen).toHavePathname(expected);
  });

  it('opens the push that launched the app', async () => {
    const device = createFakeDevice();
    device.pushService.onMessage = listener => {
      listener({ link: '/lines', isOpened: true });
      return () => {};
    };

    await renderApp({ device });

    expect(screen).toHavePathname('/lines');
  });
});
