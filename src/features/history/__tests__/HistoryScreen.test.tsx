import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { usePreferencesStore } from '@/data/preferences';
import type { FakeServer } from '@test/fakeServer';
import { buildHome, buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '@test/renderApp';
import { createHistoryServer } from './historyServer';

function renderHistory(server = createHistoryServer()) {
  return renderApp({ path: '/history', server });
}

function listQueries(server: FakeServer) {
  return server.listRequests('get', '/v1/transactions').map(request => request.query);
}

async function scrollToEnd() {
  fireEvent(screen.getByRole('heading', { name: 'January 2027' }), 'endReached');
  await advanceTime();
}

function createServerWithTwoPages() {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/transactions', (_, { params }) =>
    params.cursor
      ? { items: [buildTransaction({ id: 'older-transaction', type: 'refund' })] }
      : { items: [buildTransaction({ id: 'newer-transaction' })], nextCursor: 'page-2' },
  );
  return server;
}

it("shows the server's total rather than the sum of the loaded rows", async () => {
  await renderHistory();

  expect(screen.getByText('44.150')).toBeVisible();
});

it('lists a payment at 00:30 on the 1st in Amman under the new month', async () => {
  await renderHistory(
    createHistoryServer([buildTransaction({ createdAt: '2026-12-31T21:30:00Z' })]),
  );

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByText('15.000 JOD paid')).toBeOnTheScreen();
});

it('names the line of a row when the user has several', async () => {
  const server = createHistoryServer([buildTransaction({ lineId: 'line-2' })]);
  const lines = [buildLine(), buildLine({ id: 'line-2', nickname: 'Work' })];
  server.setResponse('get', '/v1/home', () => buildHome({ lines }));

  await renderHistory(server);

  expect(screen.getByRole('button', { name: /Today.*Work/ })).toBeOnTheScreen();
});

it.each([
  ['credit', '\u2066+5.000\u2069'],
  ['data', '5.000'],
] as const)(
  'signs a received %s gift only if it raised the balance',
  async (giftType, expected) => {
    await renderHistory(
      createHistoryServer([buildTransaction({ type: 'gift_received', giftType })]),
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('mounts a bounded number of 10,000 rows', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) => buildTransaction({ id: `${index}` }));

  await renderHistory(createHistoryServer(items));

  expect(screen.getAllByText('Recharge').length).toBeLessThan(30);
});

it('loads the next page at the end of the list', async () => {
  await renderHistory(createServerWithTwoPages());

  await scrollToEnd();

  expect(screen.getByText('Refund')).toBeOnTheScreen();
});

it('stops requesting a page that fails, and says so', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/transactions', () => {
    server.setNetworkFailure('get', '/v1/transactions');
    return { items: [buildTransaction()], nextCursor: 'page-2' };
  });
  await renderHistory(server);

  await scrollToEnd();
  for (let second = 0; second < 5; second++) await advanceTime(1000);

  expect(screen.getByText("Older transactions didn't load.")).toBeVisible();
  expect(listQueries(server)).toEqual([{}, { cursor: 'page-2' }, { cursor: 'page-2' }]);
});

it('keeps only the first page on the phone', async () => {
  await renderHistory(createServerWithTwoPages());

  await scrollToEnd();
  await advanceTime(3000);

  const cache = await AsyncStorage.getItem('user:user-1:queries');
  expect(cache).toContain('newer-transaction');
  expect(cache).not.toContain('older-transaction');
});

it('requests the dates of a preset', async () => {
  const { server } = await renderHistory();

  await pressButton('All time');
  await pressControl('radio', 'Last month');

  expect(listQueries(server).at(-1)).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});

it('requests every type of a category', async () => {
  const { server } = await renderHistory();

  await pressButton('All types');
  await pressControl('radio', 'Renewals');

  expect(listQueries(server).at(-1)).toEqual({ type: ['renewal', 'renewal_deferred'] });
});

it('disables future days in the calendar', async () => {
  await renderHistory();

  await pressButton('All time');
  await pressButton('Choose dates');

  expect(screen.getByLabelText('Saturday, 9 January 2027')).toBeEnabled();
  expect(screen.getByLabelText('Sunday, 10 January 2027')).toBeDisabled();
});

it('searches once, after typing pauses', async () => {
  const { server } = await renderHistory();
  await pressButton('Search history');

  await typeText('Reference, number or amount', '1');
  await typeText('Reference, number or amount', '12.5 ');
  await advanceTime(300);
  await advanceTime();

  expect(listQueries(server)).toEqual([{}, { search: '12.5' }]);
});

it('breaks down the month of a selected column', async () => {
  await renderHistory();

  await pressControl('radio', 'December 2026: 29.150 JOD');

  expect(screen.getByText('Bill payments')).toBeVisible();
});

it('charts spending from the balance on request', async () => {
  await renderHistory();

  await pressControl('radio', 'From balance');

  expect(screen.getByRole('radio', { name: 'January 2027: 16.600 JOD' })).toBeChecked();
});

it('shows and announces no figure while amounts are hidden', async () => {
  usePreferencesStore.setState({ areAmountsHidden: true });

  await renderHistory();

  expect(screen.getByText('●●●● JOD paid')).toBeOnTheScreen();
  expect(screen.queryByText(/\d\.\d{3}/)).toBeNull();
  expect(screen.queryByLabelText(/\d\.\d{3}/)).toBeNull();
});

it('keeps the rows when only the totals fail', async () => {
  const server = createHistoryServer();
  server.setNetworkFailure('get', '/v1/transaction-summary');

  await renderHistory(server);
  await advanceTime(2000);

  expect(screen.getByText("The totals didn't load.")).toBeVisible();
  expect(screen.getByText('Recharge')).toBeOnTheScreen();
});
