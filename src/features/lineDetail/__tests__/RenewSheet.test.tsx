import { screen } from 'expo-router/testing-library';

import { buildQuote, createOrderServer } from '@test/orderRecords';
import { buildLine, buildTransaction } from '@test/records';
import { pressButton, renderApp } from '@test/renderApp';

async function openRenewSheet(overrides: object = {}) {
  const server = createOrderServer([buildLine(overrides)]);
  server.setResponse('post', '/v1/quotes', () => buildQuote());
  await renderApp({ path: '/line?sheet=renew', server });
  return server;
}

async function rechargeLine(overrides: object) {
  await renderApp({ path: '/recharge', server: createOrderServer([buildLine(overrides)]) });
  await pressButton('Pay 5.000 JOD');
  await pressButton('Confirm and pay 5.000 JOD');
}

it.each([
  [5000, 'Renew now', false],
  [2000, 'Renew and pay later', true],
])('with a balance of %d, "%s" sends payLater %s', async (balanceFils, label, payLater) => {
  const server = await openRenewSheet({ balanceFils });
  await pressButton(label);
  expect(server.listRequests('post', '/v1/transactions')[0]?.body).toMatchObject({
    intent: { type: 'renewal', lineId: 'line-1', method: 'balance', payLater },
    quotedTotalFils: 5000,
  });
});

it('does not offer pay-later to a line in debt', async () => {
  await openRenewSheet({ balanceFils: 2000, deferredDebtFils: 5000 });
  expect(screen.getByText(/You still owe 5.000 JOD/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Renew and pay later' })).toBeNull();
});

it('opens Recharge with the shortfall rounded up to 0.5', async () => {
  await openRenewSheet({ balanceFils: 1750, payLaterEligible: false });
  await pressButton('Recharge 3.500 JOD');
  expect(screen.getByLabelText('Amount in JOD')).toHaveDisplayValue('3.5');
});

it("shows the server's refusal", async () => {
  const server = await openRenewSheet();
  server.setRefusal('post', '/v1/transactions', { detail: 'This line was closed.' });
  await pressButton('Renew now');
  expect(screen.getByText('This line was closed.')).toBeVisible();
});

it('reopens a renewal whose response was lost instead of starting another', async () => {
  const server = await openRenewSheet();
  server.setNetworkFailure('post', '/v1/transactions');
  server.setRefusal('get', '/v1/idempotency-keys/{id}', { status: 404, code: 'not_found' });
  await pressButton('Renew now');
  await pressButton('Close');

  await pressButton('Renew');
  await pressButton('Check that renewal');

  expect(screen.getByText('Payment not received')).toBeVisible();
});

it('says that a billed line renews by itself', async () => {
  await openRenewSheet({ type: 'postpaid', expiryDate: undefined });
  expect(screen.getByText('This line renews by itself with each bill.')).toBeVisible();
});

it("renews the route's line rather than the active one", async () => {
  const server = createOrderServer([buildLine(), buildLine({ id: 'line-2', msisdn: '790000102' })]);
  await renderApp({ path: '/line?sheet=renew&lineId=line-2', server });
  await pressButton('Renew now');
  expect(server.listRequests('post', '/v1/transactions')[0]?.body.intent.lineId).toBe('line-2');
});

it('opens from the result of recharging a line that is due', async () => {
  await rechargeLine({ expiryDate: '2027-01-10' });
  await pressButton('Renew now');
  expect(screen.getByText('Renew Lamma 5')).toBeVisible();
});

it('is not offered after recharging a line that is not due', async () => {
  await rechargeLine({ expiryDate: '2027-01-21' });
  expect(screen.getByText('Recharged 5.000 JOD')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Renew now' })).toBeNull();
});

it("shows the line's expiry date on the result of a renewal", async () => {
  const server = await openRenewSheet({ expiryDate: '2027-02-20' });
  server.setResponse('get', '/v1/idempotency-keys/{id}', () =>
    buildTransaction({ type: 'renewal', method: 'balance' }),
  );
  await pressButton('Renew now');
  expect(screen.getByText('20 Feb 2027')).toBeVisible();
});
