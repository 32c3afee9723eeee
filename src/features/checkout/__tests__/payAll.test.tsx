import { fireEvent, screen } from 'expo-router/testing-library';

import { usePaymentAttemptStore } from '@/data/paymentAttempts';
import { requireCardPage } from '@test/cardPage';
import type { FakeServer } from '@test/fakeServer';
import { buildBilledLine, createBillsServer } from '@test/invoiceRecords';
import { buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const CONFIRM = 'Confirm and pay 57.210 JOD';

const LINES = [
  buildBilledLine(),
  buildBilledLine({ id: 'line-2', msisdn: '790000103', nickname: 'Fiber', amountDueFils: 24_360 }),
];

async function openPayAll(server = createBillsServer({ lines: LINES })) {
  const app = await renderApp({ server });
  await pressButton('Pay all');
  return app;
}

async function confirmWithLostResponse() {
  const { server } = await openPayAll();
  server.setNetworkFailure('post', '/v1/transactions');
  server.setRefusal('get', '/v1/idempotency-keys/{id}', { status: 404, code: 'not_found' });
  await pressButton(CONFIRM);
  return server;
}

function listPaidLineIds(server: FakeServer) {
  return server.listRequests('post', '/v1/transactions').map(({ body }) => body.intent.lineId);
}

it('sends one payment for each line, even after a double tap', async () => {
  const { server } = await openPayAll();

  fireEvent.press(screen.getByRole('button', { name: CONFIRM }));
  await pressButton(CONFIRM);

  expect(listPaidLineIds(server)).toEqual(['line-1', 'line-2']);
});

it("shows the server's message for each refused line", async () => {
  const { server } = await openPayAll();
  server.setRefusal('post', '/v1/transactions', { detail: 'This card has expired.' });

  await pressButton(CONFIRM);

  expect(screen.getAllByText('This card has expired.')).toHaveLength(2);
});

it('keeps the attempt and sends no further payment after a lost response', async () => {
  await confirmWithLostResponse();

  expect(screen.getByText('Unconfirmed')).toBeVisible();
  expect(screen.getByText("Not sent. You weren't charged.")).toBeVisible();
  expect(usePaymentAttemptStore.getState().attempts).toHaveLength(1);
});

it('sends no second payment for a line with an unfinished attempt', async () => {
  const server = await confirmWithLostResponse();
  await pressButton('Done');
  await pressButton('Pay all');

  await pressButton(CONFIRM);

  expect(listPaidLineIds(server)).toEqual(['line-1', 'line-2']);
});

it('cancels the payment and stops when the card page is closed', async () => {
  const app = await openPayAll();
  requireCardPage(app, 'dismissed');

  await pressButton(CONFIRM);

  expect(app.server.listRequests('post', '/v1/transactions/{id}/cancellation')).toHaveLength(1);
  expect(listPaidLineIds(app.server)).toEqual(['line-1']);
});

it('keeps the payment pending and stops when the card page is interrupted', async () => {
  const app = await openPayAll();
  requireCardPage(app, 'interrupted');

  await pressButton(CONFIRM);

  expect(screen.getByText('Finish on the card page')).toBeVisible();
  expect(app.server.listRequests('post', '/v1/transactions/{id}/cancellation')).toEqual([]);
  expect(listPaidLineIds(app.server)).toEqual(['line-1']);
});

it('says "We\'ll notify you" for a line that is still pending after 60 s', async () => {
  const { server } = await openPayAll();
  const pending = buildTransaction({ status: 'pending' });
  server.setResponse('post', '/v1/transactions', () => pending);
  server.setResponse('get', '/v1/idempotency-keys/{id}', () => pending);
  await pressButton(CONFIRM);

  await advanceTime(60_000);

  expect(screen.getAllByText("We'll notify you")).toHaveLength(2);
});

it('confirms nothing until a failed quote has been retried', async () => {
  const server = createBillsServer({ lines: LINES });
  server.setNetworkFailure('post', '/v1/quotes');

  await openPayAll(server);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
});
