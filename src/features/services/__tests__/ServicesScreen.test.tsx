import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { usePaymentAttemptStore } from '@/data/paymentAttempts';
import type { FakeServer } from '@test/fakeServer';
import {
  buildLineDetail,
  buildLineService,
  buildQuote,
  createOrderServer,
  NIGHT_SERVICE,
} from '@test/orderRecords';
import { buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/renderApp';

const REJECTION = { en: 'The network declined it.', ar: 'رفضته الشبكة.' };

let server: FakeServer;

beforeEach(() => {
  server = createOrderServer();
});

function setLineService(overrides: object) {
  server.setResponse('get', '/v1/lines/{id}', () =>
    buildLineDetail({ services: [buildLineService(overrides)] }),
  );
}

function setOrder(overrides: object) {
  const order = buildTransaction({ type: 'service_change', method: 'balance', ...overrides });
  server.setResponse('post', '/v1/transactions', () => order);
  server.setResponse('get', '/v1/idempotency-keys/{id}', () => order);
}

async function openServices(path = '/services') {
  await renderApp({ path, server });
  await advanceTime();
}

async function startActivation() {
  await openServices();
  await pressControl('switch', 'Night internet');
  setOrder({ status: 'pending' });
  setLineService({ state: 'activating' });
  await pressButton(/^Confirm/);
}

it('stays on the list and shows activating after the confirmation', async () => {
  await startActivation();
  expect(screen).toHavePathname('/services');
  expect(screen.getByText('Activating…')).toBeVisible();
});

it('refreshes a pending service from the server after 2 minutes', async () => {
  setLineService({ state: 'activating' });
  await openServices();
  setLineService({ state: 'active' });

  await advanceTime(119_000);
  expect(screen.getByText('Activating…')).toBeVisible();
  await advanceTime(1100);
  expect(screen.getByRole('switch', { name: 'Night internet' })).toBeChecked();
});

it('keeps the attempt until the order has a final status', async () => {
  await startActivation();
  expect(usePaymentAttemptStore.getState().attempts).toHaveLength(1);
  setOrder({ status: 'succeeded' });
  await advanceTime(2000);
  expect(usePaymentAttemptStore.getState().attempts).toEqual([]);
});

it('reverts a rejected activation and says why', async () => {
  await startActivation();
  setOrder({ status: 'failed', failureReason: REJECTION });
  setLineService({ state: 'inactive', failureReason: REJECTION });
  await advanceTime(2000);
  await advanceTime(5000);

  expect(screen.getByRole('switch', { name: 'Night internet' })).not.toBeChecked();
  expect(screen.getByText('The network declined it.')).toBeVisible();
});

it('says that a rejected activation was refunded', async () => {
  await startActivation();
  setOrder({ status: 'failed', failureReason: REJECTION });
  await advanceTime(2000);
  expect(screen.getByText(/The money is back in your balance/)).toBeVisible();
});

it('quotes a deactivation for an active service', async () => {
  setLineService({ state: 'active' });
  await openServices();
  await pressControl('switch', 'Night internet');
  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toEqual({
    type: 'service_change',
    lineId: 'line-1',
    serviceId: 'data_night',
    serviceAction: 'deactivate',
    method: 'balance',
  });
});

it('tells a billed line that it pays on its next bill', async () => {
  server = createOrderServer([buildLine({ type: 'postpaid' })]);
  server.setResponse('post', '/v1/quotes', () => buildQuote({ amountFils: 0, totalFils: 0 }));
  await openServices();
  await pressControl('switch', 'Night internet');
  expect(screen.getByText('Your next bill')).toBeVisible();
});

it('offers a recharge of the shortfall when the balance is insufficient', async () => {
  server = createOrderServer([buildLine({ balanceFils: 600 })]);
  server.setRefusal('post', '/v1/quotes', { code: 'balance_insufficient' });
  await openServices();
  await pressControl('switch', 'Night internet');
  await pressButton('Recharge');
  expect(screen).toHavePathnameWithParams('/recharge?to=790000101&amount=1');
});

it('has a Buy button instead of a switch for a priced one-time service', async () => {
  server.setResponse('get', '/v1/catalog/services', () => [{ ...NIGHT_SERVICE, period: 'once' }]);
  await openServices();
  expect(screen.getByRole('button', { name: 'Buy Night internet' })).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('has a switch for a free one-time service', async () => {
  server.setResponse('get', '/v1/catalog/services', () => [
    { ...NIGHT_SERVICE, period: 'once', priceFils: 0 },
  ]);
  await openServices();
  expect(screen.getByRole('switch', { name: 'Night internet' })).toBeVisible();
});

it('lists a withdrawn service that the line still has', async () => {
  server.setResponse('get', '/v1/catalog/services', () => []);
  setLineService({ state: 'active' });
  await openServices();
  expect(screen.getByRole('switch', { name: 'Night internet' })).toBeChecked();
});

it('says so when a linked service is not offered for the line type', async () => {
  server = createOrderServer([buildLine({ type: 'fiber' })]);
  await openServices('/services?service=data_night');
  expect(screen.getByText("That service isn't available on this line.")).toBeVisible();
});

it('says "No connection" instead of quoting while offline', async () => {
  await openServices();
  act(() => onlineManager.setOnline(false));
  await pressControl('switch', 'Night internet');
  expect(screen.getByText('No connection')).toBeVisible();
  expect(server.listRequests('post', '/v1/quotes')).toEqual([]);
});
