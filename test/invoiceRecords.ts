import type { Invoice, InvoiceDetail, Line } from '@/data/api/schema';
import { FakeServer } from './fakeServer';
import { buildHome, buildLine } from './records';

export function buildBilledLine(overrides: Partial<Line> = {}): Line {
  return buildLine({
    type: 'postpaid',
    nickname: 'Work',
    expiryDate: undefined,
    balanceFils: 0,
    amountDueFils: 32_850,
    dueDate: '2027-01-15',
    ...overrides,
  });
}

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: 'invoice-1',
    lineId: 'line-1',
    number: 'INV/2612/0417',
    month: '2026-12',
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    dueDate: '2027-01-15',
    status: 'unpaid',
    amountFils: 32_850,
    remainingFils: 32_850,
    pendingFils: 0,
    hasPdf: false,
    ...overrides,
  };
}

/** A server with billed lines. `detail` overrides the detail of the first invoice. */
export function createBillsServer({
  lines = [buildBilledLine()],
  invoices = [buildInvoice()],
  detail = {} as Partial<InvoiceDetail>,
} = {}) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/home', () => buildHome({ lines }));
  server.setResponse('get', '/v1/lines/{id}/invoices', () => invoices);
  server.setResponse('get', '/v1/invoices/{id}', () => ({
    invoice: invoices[0]!,
    items: [],
    payments: [],
    ...detail,
  }));
  server.setResponse('post', '/v1/quotes', intent => {
    const line = lines.find(candidate => candidate.id === intent.lineId)!;
    const amountFils = intent.amountFils ?? line.amountDueFils;
    return {
      type: 'bill_payment',
      subscriptionId: line.subscriptionId,
      targetMsisdn: line.msisdn,
      amountFils,
      feeFils: 0,
      totalFils: amountFils,
    };
  });
  return server;
}
