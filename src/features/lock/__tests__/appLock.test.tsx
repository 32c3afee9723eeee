import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import type { BiometricResult } from '@/device/biometrics';
import {
  BIOMETRIC_LOGIN_KEY,
  createBiometricDevice,
  enableBiometricLogin,
} from '@test/biometricLogin';
import { FakeServer } from '@test/fakeServer';
import { buildHome } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

async function returnFromBackground(durationMs: number) {
  act(() => appStateListeners.forEach(listener => listener('background')));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => appStateListeners.forEach(listener => listener('active')));
  await advanceTime();
}

async function launchLocked(options: Parameters<typeof renderApp>[0], attemptsRemaining?: number) {
  await enableBiometricLogin(attemptsRemaining);
  return renderApp(options);
}

const queryLockScreen = () => screen.queryByText('Sila is locked');
const queryOffer = () => screen.queryByText('Enable biometric login');
const readStoredState = async () =>
  JSON.parse((await AsyncStorage.getItem(BIOMETRIC_LOGIN_KEY))!).state;

describe('the offer', () => {
  it('waits for the first line', async () => {
    const server = new FakeServer();
    server.setResponse('get', '/v1/home', () => buildHome({ lines: [] }));

    await renderApp({ server, device: createBiometricDevice() });

    expect(queryOffer()).toBeNull();
  });

  it('enables biometric login after a successful prompt, without locking', async () => {
    await renderApp({ device: createBiometricDevice('succeeded') });

    await pressButton('Enable');

    expect(await readStoredState()).toMatchObject({ isEnabled: true });
    expect(queryLockScreen()).toBeNull();
  });

  it('stays open after a failed prompt', async () => {
    await renderApp({ device: createBiometricDevice('failed') });

    await pressButton('Enable');

    expect(queryOffer()).toBeVisible();
  });

  it('remembers a refusal', async () => {
    await renderApp({ device: createBiometricDevice() });

    await pressButton('Not now');

    expect(queryOffer()).toBeNull();
    expect(await readStoredState()).toMatchObject({ isEnabled: false, isDecided: true });
  });
});

describe('at launch', () => {
  it('hides the app from screen readers until it is unlocked', async () => {
    await launchLocked({ device: createBiometricDevice('cancelled', 'succeeded') });
    expect(screen.queryByText('My line')).toBeNull();

    await pressButton('Unlock with Face ID');

    expect(screen.getByText('My line')).toBeVisible();
  });

  it('does not repeat a cancelled prompt by itself', async () => {
    const { device } = await launchLocked({ device: createBiometricDevice() });

    await returnFromBackground(120_000);
    await advanceTime(5000);

    expect(device.biometrics.showPrompt).toHaveBeenCalledTimes(1);
  });

  it('is not locked again by a prompt that sends the app to the background', async () => {
    let resolvePrompt = (_: BiometricResult) => {};
    const prompt = new Promise<BiometricResult>(resolve => (resolvePrompt = resolve));
    await launchLocked({ device: createBiometricDevice(prompt) });
    act(() => appStateListeners.forEach(listener => listener('background')));
    jest.setSystemTime(Date.now() + 120_000);

    resolvePrompt('succeeded');
    await advanceTime();
    act(() => appStateListeners.forEach(listener => listener('active')));

    expect(queryLockScreen()).toBeNull();
  });

  it('ends the session after three failed prompts', async () => {
    const { device, server } = await launchLocked({
      device: createBiometricDevice('failed', 'failed', 'failed'),
    });
    await pressButton('Unlock with Face ID');
    expect(screen.getByText('Not recognized. 1 try left.')).toBeVisible();

    await pressButton('Unlock with Face ID');

    expect(screen).toHavePathname('/sign-in');
    expect(server.listRequests('delete', '/v1/session')).toHaveLength(1);
    expect(await device.tokenStorage.readToken()).toBeNull();
  });

  it('counts the failures of an earlier launch', async () => {
    await launchLocked({ device: createBiometricDevice('failed') }, 1);
    await advanceTime();

    expect(screen).toHavePathname('/sign-in');
  });

  it('ends the session after a lockout or removed enrolment, also offline', async () => {
    const server = new FakeServer();
    server.setNetworkFailure('delete', '/v1/session');

    await launchLocked({ server, device: createBiometricDevice('unavailable') });
    await advanceTime();

    expect(screen).toHavePathname('/sign-in');
    expect(queryLockScreen()).toBeNull();
  });
});

describe('after the background', () => {
  it.each([
    { durationMs: 59_999, isLocked: false },
    { durationMs: 60_000, isLocked: true },
    { durationMs: -1000, isLocked: true },
  ])('is locked after $durationMs ms: $isLocked', async ({ durationMs, isLocked }) => {
    await launchLocked({ device: createBiometricDevice('succeeded') });

    await returnFromBackground(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  it('covers an open confirmation and restores it', async () => {
    await launchLocked({
      path: '/recharge',
      device: createBiometricDevice('succeeded', 'cancelled', 'succeeded'),
    });
    await pressButton(/^Pay/);
    await returnFromBackground(60_000);
    expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();

    await pressButton('Unlock with Face ID');

    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeVisible();
  });
});

describe('the switch in Settings', () => {
  it('is hidden without a sensor', async () => {
    await renderApp({ path: '/settings' });

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('stops hiding the app in the app switcher when it is turned off', async () => {
    const { device } = await launchLocked({
      path: '/settings',
      device: createBiometricDevice('succeeded'),
    });
    expect(device.appSwitcherPrivacy.setContentHidden).toHaveBeenLastCalledWith(true);

    fireEvent.press(screen.getByRole('switch', { name: 'Sign in with Face ID' }));
    await advanceTime();

    expect(device.appSwitcherPrivacy.setContentHidden).toHaveBeenLastCalledWith(false);
  });
});
