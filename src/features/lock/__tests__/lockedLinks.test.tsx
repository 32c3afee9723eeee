import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { resolveSystemLink } from '@/navigation/systemLinks';
import { createBiometricDevice, enableBiometricLogin } from '@test/biometricLogin';
import { FakePushService } from '@test/fakePushService';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const UNLOCK = 'Unlock with Face ID';

async function launchLocked(path = '/') {
  await enableBiometricLogin();
  const pushService = new FakePushService();
  const device = { ...createBiometricDevice('cancelled', 'succeeded'), pushService };
  await renderApp({ path, device });
  return pushService;
}

async function launchWithLink() {
  await launchLocked(resolveSystemLink({ path: 'sila://recharge', initial: true })!);
}

async function receiveLink() {
  await launchLocked();
  act(() => router.navigate(resolveSystemLink({ path: 'sila://recharge' })!));
  await advanceTime();
}

async function openPush() {
  const pushService = await launchLocked();
  act(() => pushService.emitMessage({ link: '/recharge', isOpened: true }));
  await advanceTime();
}

describe.each([
  ['a launch URL', launchWithLink],
  ['a link to the running app', receiveLink],
  ['a tapped push', openPush],
])('%s under the lock', (_, openRecharge) => {
  it('exposes only the lock screen', async () => {
    await openRecharge();

    expect(screen.getByText('Sila is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount in JOD')).toBeNull();
  });

  it('shows its screen after unlock', async () => {
    await openRecharge();

    await pressButton(UNLOCK);

    expect(screen.getByLabelText('Amount in JOD')).toBeVisible();
  });

  it('leads to sign-in when the user chooses the password', async () => {
    await openRecharge();

    await pressButton(/password/);

    expect(screen).toHavePathname('/sign-in');
  });
});

it('keeps the lock over a public screen that a link opens', async () => {
  await launchLocked(resolveSystemLink({ path: 'sila://help', initial: true })!);

  expect(screen.getByText('Sila is locked')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Help' })).toBeNull();
});
