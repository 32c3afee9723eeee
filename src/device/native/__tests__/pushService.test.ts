import { Linking, Platform } from 'react-native';

import { pushService } from '../pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const buildNotification = (data: unknown) => ({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission %s', async (expected, response) => {
  library.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await pushService.getPermission()).toBe(expected);
});

it('registers the native token without asking for the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await pushService.register()).toEqual({ platform: 'ios', token: 'native-token' });
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("creates the channel that Android's permission dialog requires", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pushService.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('account', expect.anything());
  expect(library.requestPermissionsAsync).toHaveBeenCalled();
});

it("opens the system's settings after a denial", async () => {
  library.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  await pushService.requestPermission();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('reports and clears the tap that launched the app', () => {
  const data = { notificationId: 'notification-1', link: '/line' };
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification(data),
  });
  const listener = jest.fn();

  pushService.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ ...data, isOpened: true }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([null, { link: 7 }])('reports a push with the payload %j without a link', data => {
  const listener = jest.fn();
  pushService.onMessage(listener);

  library.addNotificationReceivedListener.mock.lastCall[0](buildNotification(data));

  expect(listener.mock.calls).toEqual([[{ isOpened: false }]]);
});
