import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { usePreferencesStore } from '@/data/preferences';
import { buildBilledLine, buildInvoice, createBillsServer } from '@test/invoiceRecords';
import { buildLine } from '@test/records';
import { pressButton, renderApp } from '@test/renderApp';

const NOVEMBER = buildInvoice({
  id: 'invoice-0',
  month: '2026-11',
  status: 'paid',
  amountFils: 24_150,
  remainingFils: 0,
  paidAt: '2026-12-09T09:00:00Z',
});

async function openBills(invoices = [buildInvoice(), NOVEMBER]) {
  await renderApp({ server: createBillsServer({ invoices }) });
  await pressButton('View bills');
}

it('shows the total of each year', async () => {
  await openBills();

  expect(screen.getByText('57.000 JOD')).toBeVisible();
});

it('compares the latest bill with the month before', async () => {
  await openBills();

  expect(screen.getByText('8.700 more than Nov')).toBeVisible();
});

it('opens the invoice of the month that a bar selects', async () => {
  await openBills();

  fireEvent.press(screen.getByRole('radio', { name: 'November 2026, 24.150 JOD' }));
  await pressButton(/Work.*November/);

  expect(screen).toHavePathname('/invoices/invoice-0');
});

it('shows the remainder of a part-paid overdue invoice', async () => {
  await openBills([
    buildInvoice({ status: 'overdue', dueDate: '2027-01-05', remainingFils: 12_850 }),
  ]);

  expect(screen.getByText('12.850 left')).toBeVisible();
  expect(screen.getByText('12.850 JOD is overdue.')).toBeVisible();
});

it('offers to pay only what no pending payment covers', async () => {
  await openBills([buildInvoice({ pendingFils: 10_000 })]);

  expect(screen.getByRole('button', { name: 'Pay 22.850 JOD' })).toBeVisible();
});

it('says "No connection" instead of opening the payment form offline', async () => {
  await openBills();
  act(() => onlineManager.setOnline(false));

  await pressButton('Pay 32.850 JOD');

  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen).toHavePathname('/bills');
});

it('shows no figure while amounts are hidden', async () => {
  await openBills();

  act(() => void usePreferencesStore.setState({ areAmountsHidden: true }));

  expect(screen.getAllByText('●●●●')).not.toHaveLength(0);
  expect(screen.queryByText(/\d\.\d{3}/)).toBeNull();
});

it('shows the total due across lines on the Home of a prepaid line', async () => {
  const lines = [
    buildLine(),
    buildBilledLine({ id: 'line-2' }),
    buildBilledLine({ id: 'line-3', amountDueFils: 24_360, overdue: true }),
  ];

  await renderApp({ server: createBillsServer({ lines }) });

  expect(screen.getByText('57.210 JOD')).toBeVisible();
  expect(screen.getByText('Overdue')).toBeVisible();
});

it("opens a search of the line's transactions", async () => {
  const { server } = await renderApp({ server: createBillsServer() });
  await pressButton('View bills');

  await pressButton('Search payments');

  expect(screen.getByPlaceholderText('Reference, number or amount')).toBeVisible();
  expect(server.listRequests('get', '/v1/transactions')[0]?.query.lineId).toBe('line-1');
});
