import { screen } from 'expo-router/testing-library';

import type { CardPageOutcome } from '@/device/adapters';
import { CARD_PAGE_URL, requireCardPage } from '@test/cardPage';
import { buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

async function payOnCardPage(outcome: CardPageOutcome) {
  const app = await renderApp({ path: '/recharge' });
  requireCardPage(app, outcome);
  await pressButton('Pay 5.000 JOD');
  await pressButton('Confirm and pay 5.000 JOD');
  await advanceTime();
  return app;
}

it('cancels the payment when the card page is closed', async () => {
  await payOnCardPage('dismissed');

  expect(screen.getByText("Payment didn't go through")).toBeVisible();
});

describe('after a return to the app during 3-D Secure', () => {
  it('keeps the payment pending', async () => {
    const { server } = await payOnCardPage('interrupted');

    await advanceTime(120_000);

    expect(screen.getByText('Finish on the card page')).toBeVisible();
    expect(server.listRequests('post', '/v1/transactions/{id}/cancellation')).toEqual([]);
  });

  it('reopens the same page on request', async () => {
    const { device } = await payOnCardPage('interrupted');

    await pressButton('Open the card page');

    expect(jest.mocked(device.cardPage.openPage).mock.calls).toEqual([
      [CARD_PAGE_URL],
      [CARD_PAGE_URL],
    ]);
  });

  it('shows the success of a payment that is finished outside the app', async () => {
    const { server } = await payOnCardPage('interrupted');

    server.setResponse('get', '/v1/idempotency-keys/{id}', () => buildTransaction());
    await advanceTime(2000);

    expect(screen.getByText('Recharged 5.000 JOD')).toBeVisible();
  });

  it('cancels the payment on request', async () => {
    await payOnCardPage('interrupted');

    await pressButton('Cancel payment');

    expect(screen.getByText("Payment didn't go through")).toBeVisible();
  });
});
