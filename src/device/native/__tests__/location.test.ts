import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 31.95, longitude: 35.91 } } as Location.LocationObject;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it.each([
  ['granted', { granted: true }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the access as %s', async (expected, permission) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(permission as Location.LocationPermissionResponse);

  expect(await location.getAccess()).toBe(expected);
});

it('reports that location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await location.getAccess()).toBe('servicesOff');
});

it.each([
  ['requestable', 'ios', Location.requestForegroundPermissionsAsync],
  ['denied', 'android', Linking.openSettings],
  ['servicesOff', 'ios', Linking.openSettings],
  ['servicesOff', 'android', Linking.sendIntent],
] as const)(
  'opens the prompt or screen for %s on %s',
  async (access, platform, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await location.requestAccess(access);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);

it('returns a recent fix without waiting for a new one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValueOnce(FIX);

  expect(await location.getPosition()).toEqual({ lat: 31.95, lng: 35.91 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('returns null when the fix fails', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location unavailable'));

  expect(await location.getPosition()).toBeNull();
});

it('returns null when no fix arrives within 10 seconds', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});
