import { fireEvent, screen } from 'expo-router/testing-library';

import type { Offer } from '@/data/api/schema';
import { createOrderServer, PHONE_OFFER } from '@test/orderRecords';
import { buildLine } from '@test/records';
import { advanceTime, renderApp } from '@test/renderApp';

const WATCH_OFFER: Offer = {
  ...PHONE_OFFER,
  id: 'watch',
  deviceKind: 'watch',
  deviceName: { en: 'Watch GT 5', ar: 'Watch GT 5' },
};

async function openOffers(query = '', lines = [buildLine({ type: 'postpaid' })]) {
  const server = createOrderServer(lines);
  server.setResponse('get', '/v1/catalog/offers', () => [PHONE_OFFER, WATCH_OFFER]);
  await renderApp({ path: `/offers${query}`, server });
  await advanceTime();
}

it('filters by device kind', async () => {
  await openOffers();
  fireEvent.press(screen.getByRole('radio', { name: 'Watches' }));
  expect(screen.getByText('Watch GT 5')).toBeVisible();
  expect(screen.queryByText('Galaxy A56')).toBeNull();
});

it('opens the offer that the route names', async () => {
  await openOffers('?offer=galaxy_a56');
  expect(screen.getByRole('heading', { name: 'Galaxy A56' })).toBeVisible();
});

it('says so when a linked offer has ended', async () => {
  await openOffers('?offer=unknown');
  expect(screen.getByText('That offer has ended.')).toBeVisible();
});

it.each([
  ['no line', []],
  ['a prepaid line', [buildLine()]],
  ['a fiber line', [buildLine({ type: 'fiber' })]],
])('sends a user with %s to Home', async (_, lines) => {
  await openOffers('?offer=galaxy_a56', lines);
  expect(screen).toHavePathname('/');
});
