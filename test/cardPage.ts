import type { CardPageOutcome, DeviceAdapters } from '@/device/adapters';
import type { FakeServer } from './fakeServer';
import { buildTransaction } from './records';

export const CARD_PAGE_URL = 'https://cards.example/1';

/** Makes every payment wait for its card page, and the page end with `outcome`. */
export function requireCardPage(
  { server, device }: { server: FakeServer; device: DeviceAdapters },
  outcome: CardPageOutcome,
) {
  let transaction = buildTransaction({ status: 'pending', actionUrl: CARD_PAGE_URL });
  server.setResponse('post', '/v1/transactions', () => transaction);
  server.setResponse('get', '/v1/idempotency-keys/{id}', () => transaction);
  server.setResponse('post', '/v1/transactions/{id}/cancellation', () => {
    transaction = buildTransaction({ status: 'failed' });
    return transaction;
  });
  jest.mocked(device.cardPage.openPage).mockResolvedValue(outcome);
}
