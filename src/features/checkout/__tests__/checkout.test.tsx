import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { usePaymentAttemptStore } from '@/data/paymentAttempts';
import { FakeServer } from '@test/fakeServer';
import { buildTransaction, SAVED_CARD } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const CONFIRM = 'Confirm and pay 5.000 JOD';

async function openConfirmation() {
  const { server } = await renderApp({ path: '/recharge' });
  await pressButton('Pay 5.000 JOD');
  return server;
}

async function confirmWithLostRequest() {
  const server = await openConfirmation();
  server.setNetworkFailure('post', '/v1/transactions');
  server.setRefusal('get', '/v1/idempotency-keys/{id}', { status: 404, code: 'not_found' });
  await pressButton(CONFIRM);
  return server;
}

it('sends one request for a double tap', async () => {
  const server = await openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: CONFIRM }));
  await pressButton(CONFIRM);

  expect(server.listRequests('post', '/v1/transactions')).toHaveLength(1);
});

it("shows the server's message for a refusal and keeps no attempt", async () => {
  const server = await openConfirmation();
  server.setRefusal('post', '/v1/transactions', { detail: 'This line was closed.' });

  await pressButton(CONFIRM);

  expect(screen.getByText('This line was closed.')).toBeVisible();
  expect(usePaymentAttemptStore.getState().attempts).toEqual([]);
});

it('asks again with the new total when the quote has changed', async () => {
  const server = await openConfirmation();
  server.setRefusal('post', '/v1/transactions', { status: 409, code: 'quote_changed' });
  server.setResponse('post', '/v1/quotes', () => ({
    ...buildTransaction(),
    subscriptionId: 'subscription-1',
    totalFils: 6000,
  }));

  await pressButton(CONFIRM);

  expect(screen.getByRole('button', { name: 'Confirm and pay 6.000 JOD' })).toBeEnabled();
});

it('looks the payment up when its request times out at 15 s', async () => {
  const server = await openConfirmation();
  server.delayMs = 20_000;
  await pressButton(CONFIRM);

  await advanceTime(14_000);
  expect(server.listRequests('get', '/v1/idempotency-keys/{id}')).toHaveLength(0);
  await advanceTime(1000);
  await advanceTime();
  expect(server.listRequests('get', '/v1/idempotency-keys/{id}')).toHaveLength(1);
});

it('says "We\'ll notify you" after 60 s of pending', async () => {
  const server = await openConfirmation();
  server.setResponse('post', '/v1/transactions', () => buildTransaction({ status: 'pending' }));
  server.setResponse('get', '/v1/idempotency-keys/{id}', () =>
    buildTransaction({ status: 'pending' }),
  );
  await pressButton(CONFIRM);

  await advanceTime(59_000);
  expect(screen.queryByText("We'll notify you")).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText("We'll notify you")).toBeVisible();
});

it('does not resend a lost request on reconnection', async () => {
  const server = await confirmWithLostRequest();

  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));
  await advanceTime(5000);

  expect(server.listRequests('post', '/v1/transactions')).toHaveLength(1);
});

it('resends a lost request with the same idempotency key', async () => {
  const server = await confirmWithLostRequest();

  await pressButton('Send again');

  const [first, second] = server.listRequests('post', '/v1/transactions');
  expect(second!.headers['Idempotency-Key']).toBe(first!.headers['Idempotency-Key']);
});

it('offers a retry when the saved cards fail to load', async () => {
  const server = new FakeServer();
  server.setNetworkFailure('get', '/v1/cards');
  await renderApp({ path: '/recharge', server });
  await advanceTime(2000);
  server.setResponse('get', '/v1/cards', () => [SAVED_CARD]);

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: /4242/ })).toBeChecked();
});

it('says that it is confirming while it looks up a timed-out payment', async () => {
  const server = await openConfirmation();
  server.delayMs = 20_000;
  await pressButton(CONFIRM);

  await advanceTime(15_000);
  await advanceTime();

  expect(screen.getByText('Confirming your payment')).toBeVisible();
});
