import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { pressButton } from '@test/renderApp';
import { renderStores } from '@test/renderStores';
import { buildStore } from '@test/storeRecords';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderStore(overrides = {}) {
  return renderStores({ path: '/store/abdali', stores: [buildStore(overrides)] });
}

function buildSpecialHours(startDate: string, endDate: string) {
  const label = { en: 'Ramadan hours', ar: 'دوام رمضان' };
  return [{ startDate, endDate, label, intervals: [{ open: '20:00', close: '01:00' }] }];
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

it('applies and labels special hours in the next seven days', async () => {
  await renderStore({ specialHours: buildSpecialHours('2027-01-11', '2027-01-12') });

  expect(screen.getAllByText('Ramadan hours')).toHaveLength(2);
  expect(screen.getAllByText('8 PM – 1 AM')).toHaveLength(2);
  expect(screen.getAllByText('10 AM – 10 PM')).toHaveLength(5);
});

it('announces upcoming special hours', async () => {
  await renderStore({ specialHours: buildSpecialHours('2027-02-08', '2027-03-08') });

  expect(screen.getByText(/Ramadan hours.*8 Feb – 8 Mar/)).toBeVisible();
});

it.each([
  ['Google Maps', 'https://www.google.com/maps/dir/?api=1&destination=31.964%2C35.9065'],
  ['Waze', 'https://waze.com/ul?ll=31.964%2C35.9065&navigate=yes'],
  ['Apple Maps', 'https://maps.apple.com/?daddr=31.964,35.9065&dirflg=d'],
])('opens directions in %s', async (name, expectedUrl) => {
  await renderStore();
  await pressButton('Directions');

  fireEvent.press(screen.getByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('does not offer Apple Maps on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderStore();

  await pressButton('Directions');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

it('dials the phone number without its separators', async () => {
  await renderStore({ phone: '+962 6 500-0101' });

  await pressButton('Call the store');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+96265000101');
});

it('has no call button without a phone number', async () => {
  await renderStore();

  expect(screen.queryByLabelText('Call the store')).toBeNull();
});

it('says so when no app opens a link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
  await renderStore({ phone: '065000101' });

  await pressButton('Call the store');

  expect(screen.getByText('No app on this phone can open that.')).toBeVisible();
});

it("shares the store's name and deep link", async () => {
  const { device } = await renderStore();

  await pressButton('Share');

  expect(device.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Abdali Store\n.*\nsila:\/\/store\/abdali$/s),
  );
});

it('copies the address with its city', async () => {
  await renderStore();

  await pressButton('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith('Abdali Boulevard, Amman');
});

it('leads from an unknown store to the list', async () => {
  await renderStores({ path: '/store/unknown' });

  await pressButton('Find a store');

  expect(screen).toHavePathname('/find-store');
});
