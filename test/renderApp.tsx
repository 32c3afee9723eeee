import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { httpClient } from '@/data/api/client';
import { usePreferencesStore } from '@/data/preferences';
import { publicQueryClient } from '@/data/queryClients';
import { clearSession } from '@/data/session';
import { DeviceContext } from '@/device/adapters';
import { createFakeDevice } from './fakeDevice';
import { FakeServer } from './fakeServer';
import { AUTHENTICATION } from './records';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00Z') });
  await clearSession(createFakeDevice().tokenStorage);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  publicQueryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** Starts the real routes at `path`, against a fake server and a fake device, with fake timers. */
export async function renderApp({
  path = '/',
  server = new FakeServer(),
  device = createFakeDevice(),
  isSignedIn = true,
} = {}) {
  httpClient.defaults.adapter = server.handleRequest;
  if (isSignedIn) {
    await device.tokenStorage.writeToken(AUTHENTICATION.token);
    await AsyncStorage.setItem('session-user', JSON.stringify(AUTHENTICATION.user));
  }
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  await advanceTime(); // Start-up.
  await advanceTime(); // The first screen's requests.
  return { server, device };
}

/** Moves the clock and renders what follows. The default lets immediate responses arrive. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the topmost control with the role and the name. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

/** Presses the topmost button with the name, and lets the next screen's requests finish. */
export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
