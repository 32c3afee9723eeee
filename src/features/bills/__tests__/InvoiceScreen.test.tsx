import { screen } from 'expo-router/testing-library';

import type { InvoiceDetail, InvoiceItem } from '@/data/api/schema';
import { userQueryClient } from '@/data/queryClients';
import { buildBilledLine, buildInvoice, createBillsServer } from '@test/invoiceRecords';
import { buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const ROAMING_ITEM: InvoiceItem = {
  code: 'gulf_roaming',
  category: 'roaming',
  label: { en: 'Gulf roaming pass', ar: 'باقة تجوال الخليج' },
  amountFils: 7500,
};

function openInvoice(detail: Partial<InvoiceDetail>, nickname = 'Work') {
  const server = createBillsServer({ detail, lines: [buildBilledLine({ nickname })] });
  return renderApp({ path: '/invoices/invoice-1', server });
}

it('expands a category to its items', async () => {
  await openInvoice({ items: [ROAMING_ITEM] });
  expect(screen.queryByText('Gulf roaming pass')).toBeNull();

  await pressButton(/^Roaming/);

  expect(screen.getByText('Gulf roaming pass')).toBeVisible();
});

it('explains a lower bill by its removed item', async () => {
  const change = {
    ...ROAMING_ITEM,
    kind: 'removed',
    previousFils: 7500,
    differenceFils: -7500,
  } as const;

  await openInvoice({
    diff: { previousMonth: '2026-11', differenceFils: -7500, changes: [change] },
  });

  expect(screen.getByRole('heading', { name: 'Why it is 7.500 less than November' })).toBeVisible();
  expect(screen.getByText('No longer on your bill')).toBeVisible();
});

it('links an applied payment to its receipt', async () => {
  await openInvoice({ payments: [{ appliedFils: 5000, transaction: buildTransaction() }] });

  await pressButton(/SL-7K2M-9QX4/);

  expect(screen).toHavePathname('/transactions/transaction-1');
});

it('offers no payment while a pending one covers the remainder', async () => {
  await openInvoice({ invoice: buildInvoice({ pendingFils: 32_850 }) });

  expect(screen.getByText('A payment of 32.850 JOD is being processed.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Pay / })).toBeNull();
});

it('offers no part payment of a remainder below the minimum', async () => {
  await openInvoice({ invoice: buildInvoice({ remainingFils: 300 }) });

  expect(screen.getByRole('button', { name: 'Pay 0.300 JOD' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pay part' })).toBeNull();
});

it('shares a bill summary, with user text escaped, when the operator has no PDF', async () => {
  const { device } = await openInvoice({ items: [ROAMING_ITEM] }, '<b>Work');

  await pressButton('Bill summary PDF');

  expect(device.documents.shareAsPdf).toHaveBeenCalledWith({
    fileName: 'Sila-bill-INV-2612-0417.pdf',
    html: expect.stringContaining('&#60;b&#62;Work'),
  });
});

it("reports a failed download of the operator's PDF", async () => {
  const { server } = await openInvoice({ invoice: buildInvoice({ hasPdf: true }) });
  server.setNetworkFailure('get', '/v1/invoices/{id}/pdf');

  await pressButton('Invoice PDF');

  expect(screen.getByText('No connection. Check it and try again.')).toBeVisible();
});

it('hides a cached invoice once the server no longer serves it', async () => {
  const { server } = await openInvoice({ items: [ROAMING_ITEM] });
  server.setRefusal('get', '/v1/invoices/{id}', { status: 404, code: 'not_found' });
  expect(screen.getByText('Roaming')).toBeVisible();

  void userQueryClient.invalidateQueries({ queryKey: ['invoices'] });
  await advanceTime();

  expect(screen.queryByText('Roaming')).toBeNull();
});
