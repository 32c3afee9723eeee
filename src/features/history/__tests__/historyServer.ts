import type { Transaction, TransactionSummary } from '@/data/api/schema';
import { FakeServer } from '@test/fakeServer';
import { buildTransaction } from '@test/records';

export const SUMMARY: TransactionSummary = {
  paidFils: 44_150,
  fromBalanceFils: 16_600,
  transactionCount: 9,
  months: [
    {
      month: '2027-01',
      paidFils: 15_000,
      fromBalanceFils: 16_600,
      transactionCount: 6,
      types: [
        { type: 'recharge', paidFils: 15_000, fromBalanceFils: 0 },
        { type: 'renewal', paidFils: 0, fromBalanceFils: 16_600 },
      ],
    },
    {
      month: '2026-12',
      paidFils: 29_150,
      fromBalanceFils: 0,
      transactionCount: 3,
      types: [{ type: 'bill_payment', paidFils: 29_150, fromBalanceFils: 0 }],
    },
  ],
};

export function createHistoryServer(items: Transaction[] = [buildTransaction()]): FakeServer {
  const server = new FakeServer();
  server.setResponse('get', '/v1/transactions', () => ({ items }));
  server.setResponse('get', '/v1/transactions/{id}', () => items[0]!);
  server.setResponse('get', '/v1/transaction-summary', () => SUMMARY);
  return server;
}
