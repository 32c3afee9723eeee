import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildHome, buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { createHistoryServer } from './historyServer';

const PATH = '/transactions/transaction-1';
const DECLINED = {
  status: 'failed',
  failureReason: { en: 'Your bank declined the card.', ar: '' },
};

function renderTransaction(overrides = {}) {
  const server = createHistoryServer([buildTransaction(overrides)]);
  server.setResponse('get', '/v1/configuration', () => ({
    shopUrl: 'https://shop.example',
    supportPhone: '+962 6 000 0000',
    supportEmail: 'care@sila.example',
    minimumAppVersion: '0.0.0',
  }));
  return renderApp({ path: PATH, server });
}

it('breaks a recharge down into debt repaid, credit and the new balance', async () => {
  await renderTransaction({
    amountFils: 10_000,
    debtRepaidFils: 4000,
    creditedFils: 6000,
    balanceAfterFils: 8000,
  });

  expect(screen.getByText(/−4\.000/)).toBeVisible();
  expect(screen.getByText(/\+6\.000/)).toBeVisible();
  expect(screen.getByText('8.000')).toBeVisible();
});

it.each([
  [{ status: 'pending' }, 'Waiting for the bank'],
  [{ status: 'pending', type: 'gift_sent', method: 'balance' }, 'Waiting for Sila to confirm'],
  [DECLINED, "Your bank declined the card. You weren't charged."],
  [{ refundTransactionId: 'refund-1' }, 'Full refund issued'],
])('ends the timeline of %j with "%s"', async (overrides, expected) => {
  await renderTransaction(overrides);

  expect(screen.getAllByRole('listitem').at(-1)).toHaveTextContent(expected, { exact: false });
});

it('shows no amount for a service cancellation', async () => {
  const label = { en: 'Night data', ar: '' };

  await renderTransaction({
    type: 'service_change',
    serviceAction: 'deactivate',
    method: 'balance',
    amountFils: 0,
    label,
  });

  expect(screen.getByRole('heading', { name: 'Night data cancellation' })).toBeVisible();
  expect(screen.queryByText('0.000')).toBeNull();
});

it('updates a pending transaction without live events', async () => {
  const { server } = await renderTransaction({ status: 'pending' });
  server.setResponse('get', '/v1/transactions/{id}', () => buildTransaction());

  await advanceTime(6000);

  expect(screen.getByText('Completed')).toBeVisible();
});

it.each([
  [
    {
      appliedInvoices: [{ id: 'invoice-1', number: 'INV-1', month: '2026-12', appliedFils: 5000 }],
    },
    /December 2026 bill/,
    '/invoices/invoice-1',
  ],
  [{ refundTransactionId: 'refund-1' }, 'View the refund', '/transactions/refund-1'],
  [{ originalTransactionId: 'payment-1' }, 'View the original payment', '/transactions/payment-1'],
  [{ repeatable: true }, 'Add to voice assistant', '/repeats/new'],
])('links %j through %s to %s', async (overrides, name, expected) => {
  await renderTransaction(overrides);

  await pressButton(name);

  expect(screen).toHavePathname(expected);
});

it('asks for confirmation before repeating', async () => {
  const repeatIntent = {
    type: 'recharge',
    targetMsisdn: '790000101',
    amountFils: 5000,
    method: 'card',
    savedCardId: 'card-1',
  };
  const { server } = await renderTransaction({ repeatable: true, repeatIntent });

  await pressButton('Repeat');

  expect(screen.getByRole('button', { name: 'Confirm and pay 5.000 JOD' })).toBeVisible();
  expect(server.listRequests('post', '/v1/transactions')).toEqual([]);
});

it('escapes a nickname in the receipt', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/home', () =>
    buildHome({ lines: [buildLine({ nickname: '<img src=x>' })] }),
  );
  const { device } = await renderApp({ path: PATH, server });

  await pressButton('Share receipt');

  expect(device.documents.shareAsPdf).toHaveBeenCalledWith({
    fileName: 'Sila-SL-7K2M-9QX4.pdf',
    html: expect.stringContaining('&#60;img src=x&#62;'),
  });
});

it('does not title the PDF of a failed payment "Receipt"', async () => {
  const { device } = await renderTransaction(DECLINED);

  await pressButton('Share details');

  expect(jest.mocked(device.documents.shareAsPdf).mock.lastCall![0].html).toContain(
    '<h1>Transaction details</h1>',
  );
});

it('reports a PDF that the phone could not create', async () => {
  const { device } = await renderTransaction();
  jest.mocked(device.documents.shareAsPdf).mockRejectedValue(new Error('disk is full'));

  await pressButton('Share receipt');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeVisible();
});

it.each([
  [/Call support/, /^tel:\+96260000000$/],
  [/Email support/, /^mailto:care@sila\.example\?subject=Problem%20with%20SL-7K2M-9QX4&body=/],
])('reports a problem through %s', async (name, expected) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderTransaction();

  await pressButton('Report a problem');
  await pressButton(name);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expected));
});

it("says that another user's transaction isn't here", async () => {
  await renderApp({ path: PATH });

  expect(screen.getByText("This transaction isn't here")).toBeVisible();
});
