import { screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { ACTION_REGISTRY } from '../actions';
import { getAllowedRoute, resolveSystemLink } from '../systemLinks';

describe('getAllowedRoute', () => {
  it.each([
    ['sila://', '/'],
    ['sila://help/puk_code', '/help/puk_code'],
    ['sila:///store/amman_abdali/', '/store/amman_abdali'],
    ['sila://store/amman.01', '/store/amman.01'],
    ['sila://help/sim.puk', '/help/sim.puk'],
    ['sila://repeats/5f0c-77/run', '/repeats/5f0c-77/run'],
    ['sila://pay-all', '/pay-all'],
    ['sila://action/renew_plan', '/line?sheet=renew'],
    ['/invoices/invoice-1?lineId=line-2', '/invoices/invoice-1?lineId=line-2'],
  ])('maps %s to %s', (link, expected) => {
    expect(getAllowedRoute(link)).toBe(expected);
  });

  it.each([
    '',
    'https://example.com/help',
    '//example.com/help',
    'sila://card-return?reference=SL-7K2M-9QX4',
    'sila://payment/key-1',
    'sila://reset-password',
    'sila://action/constructor',
    'sila://help/%E0%A4%A',
  ])('rejects "%s"', link => {
    expect(getAllowedRoute(link)).toBeNull();
  });

  it('drops the recipient and the amount of a payment', () => {
    expect(getAllowedRoute('sila://recharge?to=0791234567&amount=200')).toBe('/recharge');
  });

  it('allows the route of every action', () => {
    const routes = Object.values(ACTION_REGISTRY).map(action => action.route);
    expect(routes.map(getAllowedRoute)).toEqual(routes);
  });
});

describe('resolveSystemLink', () => {
  it('opens a public route without a session', () => {
    expect(resolveSystemLink({ path: 'sila://help' })).toBe('/help');
  });

  it('starts at the first screen when the launch URL is not allowed', () => {
    expect(resolveSystemLink({ path: 'sila://payment/key-1', initial: true })).toBe('/');
  });

  it('opens the launch URL after the session is restored', async () => {
    await renderApp({ path: resolveSystemLink({ path: 'sila://lines', initial: true })! });

    expect(screen).toHavePathname('/lines');
  });

  it('opens a link after sign-in', async () => {
    await renderApp({ isSignedIn: false });
    resolveSystemLink({ path: 'sila://lines' });

    await typeText('Email', 'name@example.com');
    await typeText('Password', 'correct horse');
    await pressButton('Sign in');
    await advanceTime();

    expect(screen).toHavePathname('/lines');
  });
});
