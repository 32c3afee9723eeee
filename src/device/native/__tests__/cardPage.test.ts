import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { cardPage } from '../cardPage';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

it.each([
  ['success', 'completed'],
  ['cancel', 'dismissed'],
  ['dismiss', 'interrupted'],
  ['locked', 'interrupted'],
])('reports the browser result %s as %s', async (type, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as WebBrowserAuthSessionResult);

  expect(await cardPage.openPage('https://gateway.example/pay')).toBe(expected);
});
