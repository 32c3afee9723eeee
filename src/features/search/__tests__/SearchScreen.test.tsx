import { fireEvent, screen } from 'expo-router/testing-library';

import { usePreferencesStore } from '@/data/preferences';
import * as searchIndex from '@/domain/search/searchIndex';
import { buildBilledLine } from '@test/invoiceRecords';
import { buildLineDetail, buildLineService } from '@test/orderRecords';
import { buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { createSearchServer } from '@test/searchRecords';

// Long enough for a failed request's retry.
const LOAD_DURATION_MS = 2000;

async function searchFor(query: string, server = createSearchServer()) {
  await renderApp({ path: '/search', server });
  await advanceTime(LOAD_DURATION_MS);
  await typeText('Search Sila', query);
  await advanceTime(LOAD_DURATION_MS);
}

it('caches the catalog from Home without building the index', async () => {
  const buildIndex = jest.spyOn(searchIndex, 'buildSearchIndex');
  const { server } = await renderApp({ server: createSearchServer() });

  await advanceTime(5000);

  expect(server.listRequests('get', '/v1/catalog/faqs')).toHaveLength(1);
  expect(buildIndex).not.toHaveBeenCalled();
});

it('suggests paying when the line has an amount due', async () => {
  await searchFor('', createSearchServer([buildBilledLine()]));

  expect(screen.getByRole('button', { name: /Pay bill/ })).toHaveTextContent(/You owe 32.850/);
});

it('shows the price and the state of a service', async () => {
  const server = createSearchServer();
  server.setResponse('get', '/v1/lines/{id}', () =>
    buildLineDetail({ services: [buildLineService()] }),
  );

  await searchFor('نت الليل', server);

  expect(screen.getByRole('button', { name: /Night internet/ })).toHaveTextContent(
    /1.500 JOD a week.*Active/,
  );
});

it('shows the status of a store', async () => {
  await searchFor('abdali');

  expect(screen.getByRole('button', { name: /Abdali Store/ })).toHaveTextContent(/Open now/);
});

it('hides offers from a prepaid line', async () => {
  await searchFor('galaxy');

  expect(screen.getByText('No results')).toBeVisible();
});

it('opens an offer for a postpaid line', async () => {
  await searchFor('galaxy', createSearchServer([buildBilledLine()]));

  await pressButton(/Galaxy A56/);

  expect(screen.getByText('One phone per line.')).toBeVisible();
});

it("hides a service that is not for the line's type", async () => {
  await searchFor('night', createSearchServer([buildBilledLine({ type: 'fiber' })]));

  expect(screen.getByText('No results')).toBeVisible();
});

it('limits the results to the selected scope', async () => {
  await searchFor('add line');

  fireEvent.press(screen.getByRole('radio', { name: /Help/ }));

  expect(screen.getByText('How do I link a line?')).toBeVisible();
  expect(screen.queryByText('Add a line')).toBeNull();
});

it("finds one of the user's lines", async () => {
  await searchFor(
    'teta',
    createSearchServer([buildLine(), buildLine({ id: 'line-2', nickname: 'Teta' })]),
  );

  await pressButton(/Teta/);

  expect(screen).toHavePathnameWithParams('/line?lineId=line-2');
});

it('finds an invoice by its month', async () => {
  await searchFor('december', createSearchServer([buildBilledLine()]));

  await pressButton(/December 2026/);

  expect(screen).toHavePathname('/invoices/invoice-1');
});

it('opens the transaction of a payment reference', async () => {
  const server = createSearchServer();
  server.setResponse('get', '/v1/transactions', () => ({ items: [buildTransaction()] }));
  await searchFor('sl 7k2m 9qx4', server);

  await pressButton(/Recharge/);

  expect(screen).toHavePathname('/transactions/transaction-1');
});

it('fills the recharge form from a command without paying', async () => {
  const server = createSearchServer();
  await searchFor('recharge 3 0781234567', server);

  await pressButton(/Recharge 3.000/);

  expect(screen).toHavePathnameWithParams('/recharge?to=781234567&amount=3');
  expect(server.listRequests('post', '/v1/transactions')).toEqual([]);
});

it('answers a question about the balance', async () => {
  await searchFor('كم رصيدي');

  expect(screen.getByText('Your balance is 7.250 JOD')).toBeVisible();
});

it('masks the answer while amounts are hidden', async () => {
  usePreferencesStore.setState({ areAmountsHidden: true });

  await searchFor('balance');

  expect(screen.getByText('Your balance is ●●●● JOD')).toBeVisible();
});

it('searches for the suggested spelling', async () => {
  await searchFor('fowcher');

  await pressButton(/Did you mean/);

  expect(screen.getByText('Redeem a voucher')).toBeVisible();
});

it('says that results are missing when a part of the catalog fails to load', async () => {
  const server = createSearchServer();
  server.setNetworkFailure('get', '/v1/catalog/faqs');

  await searchFor('voucher', server);

  expect(screen.getByText(/Some results are missing/)).toBeVisible();
  expect(screen.getByText('Redeem a voucher')).toBeVisible();
});

describe('recent searches', () => {
  async function submitAndClear(query: string) {
    await searchFor(query);
    fireEvent(screen.getByLabelText('Search Sila'), 'submitEditing');
    await pressButton('Clear text');
  }

  it('lists a submitted query', async () => {
    await submitAndClear('roaming');

    expect(screen.getByRole('button', { name: 'roaming' })).toBeVisible();
  });

  it('can be cleared', async () => {
    await submitAndClear('roaming');

    await pressButton('Clear');

    expect(screen.queryByText('Recent')).toBeNull();
  });

  it('does not keep a voucher code', async () => {
    await submitAndClear('5000 0000 0000 05');

    expect(screen.queryByText('Recent')).toBeNull();
  });
});

it('names the day before a midnight expiry as the last valid day of the data', async () => {
  const units = buildLine().units.map(unit => ({ ...unit, expiresAt: '2027-01-21T21:00:00Z' }));

  await searchFor('how much data is left', createSearchServer([buildLine({ units })]));

  expect(screen.getByText(/valid until 21 Jan/i)).toBeVisible();
});
