import { openURL } from 'expo-linking';
import { screen } from 'expo-router/testing-library';

import { FakeServer } from '@test/fakeServer';
import { pressButton, renderApp } from '@test/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'sila', version: '1.4.0' } },
}));

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const APP_STORE_URL = 'https://store.example.com/sila';

function createServer(minimumAppVersion: string) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/configuration', () => ({
    minimumAppVersion,
    appStoreUrl: APP_STORE_URL,
    shopUrl: 'https://shop.example.com',
    supportEmail: 'care@example.com',
    supportPhone: '+96260000000',
  }));
  return server;
}

const queryUpdateHeading = () => screen.queryByRole('heading', { name: 'Time to update Sila' });

it('replaces the app when the installed version is below the minimum', async () => {
  await renderApp({ server: createServer('1.10.0') });

  expect(queryUpdateHeading()).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('opens the app when the installed version equals the minimum', async () => {
  await renderApp({ server: createServer('1.4.0') });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('opens the app when the minimum cannot be fetched', async () => {
  const server = new FakeServer();
  server.setNetworkFailure('get', '/v1/configuration');

  await renderApp({ server });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('opens the store page without a session', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  await renderApp({ server: createServer('2.0.0'), isSignedIn: false });

  await pressButton('Update now');

  expect(openURL).toHaveBeenLastCalledWith(APP_STORE_URL);
});

it('says what to do when the store does not open', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No handler'));
  await renderApp({ server: createServer('2.0.0') });

  await pressButton('Update now');

  expect(screen.getByRole('alert')).toHaveTextContent(/search for Sila/);
});
