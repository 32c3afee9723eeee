import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { clearSession } from '@/data/session';
import { createFakeDevice } from '@test/fakeDevice';
import { FakeServer } from '@test/fakeServer';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';

it('sends no request for an invalid email', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await typeText('Email', 'name@');
  await typeText('Password', 'correct-horse');
  await pressButton('Sign in');

  expect(screen.getByText(/Enter an email address/)).toBeVisible();
  expect(server.listRequests('post', '/v1/sessions')).toEqual([]);
});

it('discards a token left by an earlier install', async () => {
  const device = createFakeDevice();
  await device.tokenStorage.writeToken('old-token');

  await renderApp({ device, isSignedIn: false });

  expect(await device.tokenStorage.readToken()).toBeNull();
});

it('opens sign-in when the session was revoked', async () => {
  const server = new FakeServer();
  server.setRefusal('get', '/v1/home', { status: 401, code: 'session_ended' });

  await renderApp({ server });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('stores nothing from a response that arrives after sign-out', async () => {
  const server = new FakeServer();
  server.delayMs = 5000;
  const { device } = await renderApp({ server });

  await act(() => clearSession(device.tokenStorage));
  await advanceTime(10_000);

  expect((await AsyncStorage.getAllKeys()).filter(key => key.startsWith('user:'))).toEqual([]);
});
