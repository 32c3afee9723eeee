import { screen } from 'expo-router/testing-library';

import type { Line } from '@/data/api/schema';
import { buildGift, createOrderServer } from '@test/orderRecords';
import { buildLine } from '@test/records';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '@test/renderApp';

const WORK_LINE = buildLine({
  id: 'line-2',
  msisdn: '790000102',
  nickname: 'Work',
  type: 'postpaid',
});

async function openGifts(query = '', server = createOrderServer()) {
  await renderApp({ path: `/gifts${query}`, server });
  await advanceTime();
  return server;
}

it.each([
  ['type=credit&amount=2.5', { giftType: 'credit', amountFils: 2500 }],
  ['type=bill&amount=32.85', { giftType: 'bill', amountFils: 32_850 }],
  ['type=data&dataMB=1024', { giftType: 'data', dataMB: 1024 }],
  ['type=subscription&amount=9', { giftType: 'subscription' }],
  ['amount=3', { giftType: 'credit', amountFils: 3000 }],
  ['type=unknown&dataMB=many', { giftType: 'data', dataMB: 500 }],
])('quotes the gift of the route %s', async (query, expectedFields) => {
  const server = await openGifts(`?to=780000204&${query}`);
  await pressButton('Review gift');
  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toEqual({
    type: 'gift',
    lineId: 'line-1',
    targetMsisdn: '780000204',
    method: 'balance',
    ...expectedFields,
  });
});

it('accepts a number and an amount in Arabic digits', async () => {
  const server = await openGifts();
  await typeText('To', '+٩٦٢ ٧٨ ٠٠٠ ٠٢٠٤');
  await pressControl('radio', 'Credit');
  await typeText('Amount in JOD', '٢٫٥');
  await pressButton('Review gift');
  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toMatchObject({
    targetMsisdn: '780000204',
    amountFils: 2500,
  });
});

it.each([
  ['', 'Enter a Jordanian number: 07 and 8 more digits.'],
  ['078 000', 'Enter a Jordanian number: 07 and 8 more digits.'],
  ['079 000 0101', "A line can't send a gift to itself."],
])('refuses the recipient "%s"', async (recipient, expectedMessage) => {
  const server = await openGifts();
  await typeText('To', recipient);
  await pressButton('Review gift');
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(server.listRequests('post', '/v1/quotes')).toEqual([]);
});

it.each([
  ['credit', '0.499', 'Amount 0.5–20'],
  ['credit', '20.001', 'Amount 0.5–20'],
  ['bill', '201', 'Amount 0.5–200'],
])('refuses a %s gift of %s JOD', async (type, amount, expectedMessage) => {
  await openGifts(`?type=${type}`);
  await typeText('Amount in JOD', amount);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review gift' })).toBeDisabled();
});

it('disables the review of a data size that the tariff lacks', async () => {
  await openGifts('?type=data&dataMB=50');
  expect(screen.getByRole('button', { name: 'Review gift' })).toBeDisabled();
});

it("adds the tariff's fee to the price", async () => {
  await openGifts();
  await pressControl('radio', '1 GB');
  expect(screen.getByText('1.600 JOD')).toBeVisible();
});

it('pays by card after the sender changes to a billed line', async () => {
  const server = await openGifts('?to=780000204', createOrderServer([buildLine(), WORK_LINE]));
  await pressButton(/From My line/);
  await pressControl('radio', /Postpaid/);
  await pressButton('Review gift');
  expect(server.listRequests('post', '/v1/quotes')[0]?.body).toMatchObject({
    lineId: 'line-2',
    method: 'card',
    savedCardId: 'card-1',
  });
});

it.each<Partial<Line>>([{ deferredDebtFils: 5000 }, { status: 'suspended' }])(
  'disables sending from a line with %j',
  async overrides => {
    await openGifts('?to=780000204', createOrderServer([buildLine(overrides)]));
    expect(screen.getByRole('button', { name: 'Review gift' })).toBeDisabled();
  },
);

it('clears the recipient after sending', async () => {
  await openGifts('?to=780000204');
  await pressButton('Review gift');
  await pressButton(/^Confirm and pay/);
  expect(screen.getByLabelText('To')).toHaveDisplayValue('');
});

it('keeps the input while the other tab is open', async () => {
  await openGifts();
  await typeText('To', '078');
  await pressControl('tab', 'Received');
  await pressControl('tab', 'Send');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('078');
});

it('fills in a recent recipient', async () => {
  const server = createOrderServer();
  server.setResponse('get', '/v1/gifts', () => ({ items: [buildGift()] }));
  await openGifts('', server);
  await pressControl('radio', /078 000 0204/);
  expect(screen.getByLabelText('To')).toHaveDisplayValue('078 000 0204');
});

it('loads the next page of gifts', async () => {
  const server = createOrderServer();
  server.setResponse('get', '/v1/gifts', (_, { params }) =>
    params.cursor
      ? { items: [buildGift({ id: 'gift-2', amountFils: 7000 })] }
      : { items: [buildGift()], nextCursor: 'page-2' },
  );
  await openGifts('', server);
  await pressButton('Show more');
  expect(screen.getByText('7.000 JOD credit')).toBeVisible();
});

it('shows why accepting a gift failed', async () => {
  const server = createOrderServer();
  server.setResponse('get', '/v1/gifts', () => ({ items: [buildGift({ direction: 'received' })] }));
  server.setNetworkFailure('post', '/v1/gifts/{id}/acceptance');
  await openGifts('?tab=received', server);
  await pressButton('Accept');
  expect(screen.getByText('No connection. Check it and try again.')).toBeVisible();
});
