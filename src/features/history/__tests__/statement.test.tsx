import { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { httpClient } from '@/data/api/client';
import { clearSession } from '@/data/session';
import { buildHome, buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { createHistoryServer, SUMMARY } from './historyServer';

function renderStatementSheet(server = createHistoryServer()) {
  return renderApp({ path: '/transactions?sheet=statement', server });
}

function shareCsv() {
  fireEvent.press(screen.getByRole('radio', { name: /CSV/ }));
  return pressButton('Share statement');
}

it('lists every page in the PDF', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/transactions', (_, { params }) =>
    params.cursor
      ? { items: [buildTransaction({ id: '2', reference: 'SL-2222-2222' })] }
      : { items: [buildTransaction({ id: '3', reference: 'SL-3333-3333' })], nextCursor: 'next' },
  );
  const { device } = await renderStatementSheet(server);

  await pressButton('Share statement');

  const { html } = jest.mocked(device.documents.shareAsPdf).mock.lastCall![0];
  expect(html.match(/SL-[\w-]+/g)).toEqual(['SL-3333-3333', 'SL-2222-2222']);
});

it.each([
  ['a recharge with a plus', { type: 'recharge' }, '\u2066+5.000\u2069'],
  ['a renewal with a minus', { type: 'renewal', method: 'balance' }, '\u2066−5.000\u2069'],
  ['a bill paid by card without a sign', { type: 'bill_payment' }, '<td class="value">5.000</td>'],
  ['a failed payment struck through', { status: 'failed' }, '<s class="secondary">5.000</s>'],
] as const)('prints %s in the PDF', async (_, overrides, expected) => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/transactions', () => ({ items: [buildTransaction(overrides)] }));
  const { device } = await renderStatementSheet(server);

  await pressButton('Share statement');

  expect(jest.mocked(device.documents.shareAsPdf).mock.lastCall![0].html).toContain(expected);
});

it('escapes a nickname in the PDF', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/home', () =>
    buildHome({ lines: [buildLine({ nickname: '<b>Dad' })] }),
  );
  const { device } = await renderStatementSheet(server);

  await pressButton('Share statement');

  expect(jest.mocked(device.documents.shareAsPdf).mock.lastCall![0].html).toContain(
    '&#60;b&#62;Dad',
  );
});

it('downloads the last 24 months as CSV with the token in a header', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/statement', () => new Uint8Array([1, 2]).buffer);
  const { device } = await renderStatementSheet(server);

  await shareCsv();

  const { query, headers } = server.listRequests('get', '/v1/statement')[0]!;
  expect(query).toEqual({ from: '2025-01-10', to: '2027-01-09' });
  expect(headers.Authorization).toBe('Bearer token-1');
  expect(device.documents.shareFile).toHaveBeenCalledWith({
    fileName: 'Sila-statement-2025-01-10-to-2027-01-09.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array([1, 2]),
  });
});

it("shows the server's message when a download is refused", async () => {
  await renderStatementSheet();
  const problem = { status: 422, code: 'statement_too_long', detail: 'اختر فترة أقصر.' };
  const response = {
    status: 422,
    statusText: 'Unprocessable Content',
    headers: { 'content-type': 'application/problem+json' },
    data: new TextEncoder().encode(JSON.stringify(problem)),
  };
  httpClient.defaults.adapter = config =>
    Promise.reject(
      new AxiosError('Refused', undefined, config, undefined, { ...response, config }),
    );

  await shareCsv();

  expect(screen.getByText('اختر فترة أقصر.')).toBeVisible();
});

it('shares nothing when the user signs out during the download', async () => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/statement', () => new ArrayBuffer(1));
  const { device } = await renderStatementSheet(server);
  server.delayMs = 2000;
  await shareCsv();

  await act(() => clearSession(device.tokenStorage));
  await advanceTime(2000);

  expect(device.documents.shareFile).not.toHaveBeenCalled();
});

it('deletes the shared files at sign-out', async () => {
  const { device } = await renderStatementSheet();
  jest.mocked(device.documents.deleteFiles).mockClear();

  await act(() => clearSession(device.tokenStorage));

  expect(device.documents.deleteFiles).toHaveBeenCalledTimes(1);
});

it.each([
  [0, /There are no transactions to list/],
  [2001, /A PDF lists up to 2,000 transactions/],
])('says why %d transactions make no PDF', async (transactionCount, message) => {
  const server = createHistoryServer();
  server.setResponse('get', '/v1/transaction-summary', () => ({ ...SUMMARY, transactionCount }));

  await renderStatementSheet(server);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share statement' })).toBeDisabled();
});
