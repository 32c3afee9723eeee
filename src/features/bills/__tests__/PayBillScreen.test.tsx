import { screen } from 'expo-router/testing-library';

import { buildInvoice, createBillsServer } from '@test/invoiceRecords';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';

const PART_PAYMENT_PATH = '/pay-bill?lineId=line-1&invoiceId=invoice-1&mode=part';

async function openPaymentForm(path: string, invoices = [buildInvoice()]) {
  const { server } = await renderApp({ path, server: createBillsServer({ invoices }) });
  await advanceTime(); // The invoices.
  await advanceTime(); // The cards.
  return server;
}

it('leaves the full amount to the server', async () => {
  const server = await openPaymentForm('/pay-bill');

  await pressButton('Pay 32.850 JOD');

  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toEqual({
    type: 'bill_payment',
    lineId: 'line-1',
    method: 'card',
    savedCardId: 'card-1',
  });
});

it('quotes a part of one invoice to the fils', async () => {
  const server = await openPaymentForm(PART_PAYMENT_PATH);
  await typeText('Amount in JOD', '10.125');

  await pressButton('Pay 10.125 JOD');

  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toMatchObject({
    invoiceId: 'invoice-1',
    amountFils: 10_125,
  });
});

it.each(['0.499', '32.851'])('disables Pay for a part of %s', async amount => {
  await openPaymentForm(PART_PAYMENT_PATH);

  await typeText('Amount in JOD', amount);

  expect(screen.getByText('Amount 0.5–32.85')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('says so when nothing is due', async () => {
  await openPaymentForm('/pay-bill', [buildInvoice({ status: 'paid', remainingFils: 0 })]);

  expect(screen.getByText('Nothing to pay')).toBeVisible();
});

it('does not fall back to the active line for an unknown lineId', async () => {
  await openPaymentForm('/pay-bill?lineId=removed');

  expect(screen.getByText('This line has no bills')).toBeVisible();
});
