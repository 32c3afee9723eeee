import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { Home } from '@/data/api/schema';
import { resolveSystemLink } from '@/navigation/systemLinks';
import { createBiometricDevice, enableBiometricLogin } from '@test/biometricLogin';
import type { FakeServer } from '@test/fakeServer';
import { buildBilledLine } from '@test/invoiceRecords';
import { buildHome, buildLine, buildTransaction } from '@test/records';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { buildTemplate, createTemplateServer, TEMPLATE_INTENT } from '@test/templateRecords';

const TEMPLATE_LINK = 'sila://repeats/template-1/run';

async function launchWithLink(link: string, options: Parameters<typeof renderApp>[0] = {}) {
  const path = resolveSystemLink({ path: link, initial: true })!;
  const { server } = await renderApp({ server: createTemplateServer(), ...options, path });
  await waitForQuote();
  return server;
}

async function launchLocked() {
  await enableBiometricLogin();
  const device = createBiometricDevice('cancelled', 'succeeded');
  return launchWithLink(TEMPLATE_LINK, { device });
}

function launchWithHome(link: string, home: Partial<Home>) {
  const server = createTemplateServer();
  server.setResponse('get', '/v1/home', () => buildHome(home));
  return launchWithLink(link, { server });
}

async function waitForQuote() {
  await advanceTime(); // The template.
  await advanceTime(); // Its quote.
}

function expectUnpaidConfirmation(server: FakeServer, expectedIntent: object = TEMPLATE_INTENT) {
  expect(screen.getByRole('button', { name: /^Confirm and pay/ })).toBeEnabled();
  expect(server.listRequests('post', '/v1/quotes')[0]!.body).toEqual(expectedIntent);
  expect(server.listRequests('post', '/v1/transactions')).toEqual([]);
}

describe("a template's link", () => {
  it('reaches the confirmation on a cold start and sends no payment', async () => {
    expectUnpaidConfirmation(await launchWithLink(TEMPLATE_LINK));
  });

  it('opens no confirmation while the app is locked', async () => {
    const server = await launchLocked();

    expect(screen.getByText('Sila is locked')).toBeOnTheScreen();
    expect(server.listRequests('post', '/v1/quotes')).toEqual([]);
  });

  it('reaches the confirmation after unlock and sends no payment', async () => {
    const server = await launchLocked();

    await pressButton(/Face ID/);
    await waitForQuote();

    expectUnpaidConfirmation(server);
  });

  it('reaches the confirmation after sign-in and sends no payment', async () => {
    const server = await launchWithLink(TEMPLATE_LINK, { isSignedIn: false });

    await typeText('Email', 'name@example.com');
    await typeText('Password', 'correct horse');
    await pressButton('Sign in');
    await waitForQuote();

    expectUnpaidConfirmation(server);
  });

  it('works a second time after Cancel', async () => {
    const server = await launchWithLink(TEMPLATE_LINK);
    await pressButton('Cancel');

    act(() => router.navigate(resolveSystemLink({ path: TEMPLATE_LINK })!));
    await waitForQuote();

    expectUnpaidConfirmation(server);
  });

  it('explains a template that is deleted or belongs to another user', async () => {
    const server = createTemplateServer();
    server.setRefusal('get', '/v1/voice-shortcuts/{id}', { status: 404, code: 'not_found' });

    await launchWithLink(TEMPLATE_LINK, { server });

    expect(screen.getByText("This repeat isn't here")).toBeOnTheScreen();
  });

  it('offers to add a removed line', async () => {
    const server = createTemplateServer(buildTemplate({ transactionTemplate: undefined }));
    await launchWithLink(TEMPLATE_LINK, { server });

    await pressButton('Add line');

    expect(screen).toHavePathname('/add-line');
  });

  it('reaches the confirmation through Retry after a network failure', async () => {
    const server = createTemplateServer();
    server.setNetworkFailure('get', '/v1/voice-shortcuts/{id}');
    await launchWithLink(TEMPLATE_LINK, { server });
    await advanceTime(2000);
    server.setResponse('get', '/v1/voice-shortcuts/{id}', () => buildTemplate());

    await pressButton('Retry');

    expectUnpaidConfirmation(server);
  });
});

describe('a built-in link', () => {
  const DEFAULT_CARD = { method: 'card', savedCardId: 'card-1' };

  it.each([
    [5000, []],
    [3000, [buildTransaction({ amountFils: 3000, repeatable: true })]],
  ])('confirms a recharge of %i fils', async (amountFils, recentTransactions) => {
    const server = await launchWithHome('sila://repeats/recharge/run', { recentTransactions });

    expectUnpaidConfirmation(server, {
      type: 'recharge',
      lineId: 'line-1',
      amountFils,
      ...DEFAULT_CARD,
    });
  });

  it('confirms the bill of another line when the active line is prepaid', async () => {
    const lines = [buildLine(), buildBilledLine({ id: 'line-2', amountDueFils: 32_850 })];

    const server = await launchWithHome('sila://repeats/pay-bill/run', { lines });

    expectUnpaidConfirmation(server, { type: 'bill_payment', lineId: 'line-2', ...DEFAULT_CARD });
  });

  it('opens Pay bill when nothing is due', async () => {
    await launchWithHome('sila://repeats/pay-bill/run', {
      lines: [buildBilledLine({ amountDueFils: 0 })],
    });

    expect(screen).toHavePathname('/pay-bill');
  });
});
