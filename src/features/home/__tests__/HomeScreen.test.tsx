import { screen } from 'expo-router/testing-library';

import type { Line } from '@/data/api/schema';
import { FakeServer } from '@test/fakeServer';
import { createOrderServer } from '@test/orderRecords';
import { buildHome, buildLine } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

function renderHomeWithLine(overrides: Partial<Line>) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/home', () => buildHome({ lines: [buildLine(overrides)] }));
  return renderApp({ server });
}

it.each(['Data: 5 GB left of 8 GB', 'Minutes: Unlimited', 'SMS: None'])(
  'describes a ring as "%s"',
  async name => {
    await renderApp();

    expect(screen.getByRole('img', { name })).toBeVisible();
  },
);

it('hides the balance on request', async () => {
  await renderApp();

  await pressButton('Hide amounts');

  expect(screen.queryByText(/7\.250/)).toBeNull();
});

it('shows the debt with its due date', async () => {
  await renderHomeWithLine({ deferredDebtFils: 5000, debtDueDate: '2027-01-16' });

  expect(screen.getByText('You owe 5.000 JOD, due 16 Jan')).toBeVisible();
});

it('shows the amount due for a billed line', async () => {
  await renderHomeWithLine({ type: 'postpaid', amountDueFils: 32_850 });

  expect(screen.getByText('32.850')).toBeVisible();
});

it('dates its data after five minutes', async () => {
  await renderApp();

  await advanceTime(5.5 * 60_000);

  expect(screen.getByText('Last updated 12:00 PM')).toBeVisible();
});

it('loads with one request', async () => {
  const { server } = await renderApp();

  expect(server.listRequests('get', '/v1/home')).toHaveLength(1);
});

it('offers support for a suspended line', async () => {
  await renderApp({ server: createOrderServer([buildLine({ status: 'suspended' })]) });

  await pressButton('Contact us');

  expect(screen.getByRole('button', { name: /Call support/ })).toBeVisible();
});
