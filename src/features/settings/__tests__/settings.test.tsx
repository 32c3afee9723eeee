import { screen } from 'expo-router/testing-library';

import { CARD_PAGE_URL } from '@test/cardPage';
import { FakeServer } from '@test/fakeServer';
import { SAVED_CARD } from '@test/records';
import { pressButton, pressControl, renderApp, typeText } from '@test/renderApp';

describe('language', () => {
  it('reloads once, even if the phone ignores the new direction', async () => {
    const { device } = await renderApp({ path: '/settings?sheet=language' });

    await pressControl('radio', 'العربية');
    screen.unmount();
    await renderApp({ path: '/settings', device });

    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
    expect(jest.mocked(device.layoutDirection.reloadWithDirection).mock.calls).toEqual([[true]]);
  });

  it('does not reload for the current language', async () => {
    const { device } = await renderApp({ path: '/settings?sheet=language' });

    await pressControl('radio', 'English');

    expect(device.layoutDirection.reloadWithDirection).not.toHaveBeenCalled();
  });
});

describe('saved cards', () => {
  it('offers only removal for an expired card', async () => {
    const server = new FakeServer();
    server.setResponse('get', '/v1/cards', () => [
      { ...SAVED_CARD, expired: true, isDefault: false },
    ]);
    await renderApp({ path: '/settings/cards', server });

    await pressButton(/Expired/);

    expect(screen.getByRole('button', { name: 'Remove card' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Make default' })).toBeNull();
  });

  it("shows the bank's reason for a declined card", async () => {
    const { server } = await renderApp({ path: '/settings/cards' });
    server.setResponse('post', '/v1/card-setups', () => ({ id: 'setup-1', status: 'pending' }));
    server.setResponse('post', '/v1/card-setups/{id}/completion', () => ({
      id: 'setup-1',
      status: 'failed',
      failureReason: { en: 'Your bank declined the card.', ar: 'رفض البنك البطاقة.' },
    }));

    await pressButton('Add card');

    expect(screen.getByText("The card wasn't saved. Your bank declined the card.")).toBeVisible();
  });

  it('leaves the setup pending when the card page is interrupted', async () => {
    const { server, device } = await renderApp({ path: '/settings/cards' });
    server.setResponse('post', '/v1/card-setups', () => ({
      id: 'setup-1',
      status: 'pending',
      actionUrl: CARD_PAGE_URL,
    }));
    jest.mocked(device.cardPage.openPage).mockResolvedValue('interrupted');

    await pressButton('Add card');

    expect(screen.getByText(/once you finish on the card page/)).toBeOnTheScreen();
    expect(server.listRequests('post', '/v1/card-setups/{id}/completion')).toEqual([]);
  });
});

it('sends no password change with a short new password', async () => {
  const { server } = await renderApp({ path: '/settings/password' });

  await typeText('Current password', 'correct-horse');
  await typeText('New password', '1234567');
  await pressButton('Save');

  expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  expect(server.listRequests('put', '/v1/me/password')).toEqual([]);
});

it.each(['password_incorrect', 'rate_limited'])(
  'keeps the session after the refusal %s of a deletion',
  async code => {
    const { server, device } = await renderApp({ path: '/settings/delete-account' });
    server.setRefusal('post', '/v1/me/deletion', { code, detail: 'Refused.' });

    await typeText('Password', 'wrong-password');
    await pressButton('Delete my account');

    expect(screen.getByText('Refused.')).toBeVisible();
    expect(await device.tokenStorage.readToken()).toBe('token-1');
  },
);
