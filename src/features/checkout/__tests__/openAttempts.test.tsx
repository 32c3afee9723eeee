import { act, screen } from 'expo-router/testing-library';

import { saveAttempt } from '@/data/paymentAttempts';
import { buildLine } from '@test/records';
import { pressButton, renderApp } from '@test/renderApp';

function saveRechargeAttempt(idempotencyKey: string, targetMsisdn: string) {
  return act(() =>
    saveAttempt({
      idempotencyKey,
      request: {
        intent: { type: 'recharge', method: 'card', targetMsisdn, amountFils: 5000 },
        quotedTotalFils: 5000,
      },
      targetMsisdn,
      sentAt: Date.now(),
    }),
  );
}

async function renderHomeWithTwoAttempts() {
  await renderApp();
  await saveRechargeAttempt('first-key', buildLine().msisdn);
  await saveRechargeAttempt('second-key', '780000204');
}

it('names the line of a single open attempt', async () => {
  await renderApp();

  await saveRechargeAttempt('first-key', buildLine().msisdn);

  expect(screen.getByText(/Check your payment of 5\.000 JOD to .*My line/)).toBeVisible();
});

it('counts several open attempts in one banner', async () => {
  await renderHomeWithTwoAttempts();

  expect(screen.getByText('You have 2 payments to check.')).toBeVisible();
});

it('opens the result of the selected attempt', async () => {
  await renderHomeWithTwoAttempts();

  await pressButton('View');
  await pressButton(/0204/);

  expect(screen).toHavePathname('/payment/second-key');
});
