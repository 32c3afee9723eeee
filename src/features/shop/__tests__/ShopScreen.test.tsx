import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createOrderServer } from '@test/orderRecords';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const getWebView = () => screen.getByLabelText('Web view');

function openShop(query = '') {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  return renderApp({ path: `/shop${query}`, server: createOrderServer() });
}

it.each([
  ['', 'https://shop.example/?language=en'],
  ['?offer=galaxy_a56', 'https://shop.example/?device=galaxy_a56&language=en'],
  ['?offer=unknown', 'https://shop.example/?language=en'],
])('loads /shop%s from %s', async (query, expectedUrl) => {
  await openShop(query);
  expect(getWebView()).toHaveProp('url', expectedUrl);
});

it('keeps pages of the same origin in the web view', async () => {
  await openShop();
  expect(fireEvent(getWebView(), 'navigationRequest', 'https://shop.example/cart')).toBe(true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it.each(['https://other.example/', 'https://shop.example.other.example/', 'tel:+96260000000'])(
  'opens %s outside the app',
  async url => {
    await openShop();
    expect(fireEvent(getWebView(), 'navigationRequest', url)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

it('ignores a link with any other scheme', async () => {
  await openShop();
  expect(fireEvent(getWebView(), 'navigationRequest', 'sila://recharge')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it("goes back through the shop's pages before closing", async () => {
  await openShop();
  fireEvent(getWebView(), 'historyChange', true);
  await pressButton('Back');
  expect(screen).toHavePathname('/shop');
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

it('shows progress until the page has loaded', async () => {
  await openShop();
  expect(screen.getByRole('progressbar')).toBeVisible();
  fireEvent(getWebView(), 'progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('retries after a failure', async () => {
  await openShop();
  fireEvent(getWebView(), 'failure');
  await pressButton('Retry');
  expect(getWebView()).toBeVisible();
});

it('says "Shop needs a connection" until the connection returns', async () => {
  await openShop();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('heading', { name: 'Shop needs a connection' })).toBeVisible();
  act(() => onlineManager.setOnline(true));
  await advanceTime();
  expect(getWebView()).toBeVisible();
});

it('keeps a loaded page while offline', async () => {
  await openShop();
  fireEvent(getWebView(), 'progress', 1);
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Shop needs a connection')).toBeVisible();
  expect(getWebView()).toBeVisible();
});
