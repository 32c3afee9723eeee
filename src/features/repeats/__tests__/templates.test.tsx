import { screen } from 'expo-router/testing-library';

import { buildTransaction, SAVED_CARD } from '@test/records';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { createTemplateServer } from '@test/templateRecords';

const FORM_PATH = '/repeats/new?transactionId=transaction-1';

describe('the voice assistant', () => {
  it('receives each template with a link that carries only its id', async () => {
    const { device } = await renderApp({ server: createTemplateServer() });

    expect(jest.mocked(device.voiceAssistant.setShortcuts).mock.calls).toEqual([
      [[{ id: 'template-1', phrase: 'Top-up', url: 'sila://repeats/template-1/run' }]],
    ]);
  });

  it('loses the templates on sign-out', async () => {
    const { device } = await renderApp({ server: createTemplateServer(), path: '/more' });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(device.voiceAssistant.setShortcuts).toHaveBeenLastCalledWith([]);
  });
});

describe('the form', () => {
  it.each([
    ['   ', 'Enter a word or two to say.'],
    ['a'.repeat(61), 'Use up to 60 characters.'],
  ])('refuses the phrase "%s"', async (phrase, expected) => {
    await renderApp({ server: createTemplateServer(), path: FORM_PATH });

    await typeText('Phrase', phrase);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is not offered for a transaction that cannot be repeated', async () => {
    const server = createTemplateServer();
    server.setResponse('get', '/v1/transactions/{id}', () =>
      buildTransaction({ method: 'voucher', repeatable: false }),
    );

    await renderApp({ server, path: FORM_PATH });

    expect(screen.getByText("This can't be repeated")).toBeVisible();
    expect(screen.queryByLabelText('Phrase')).toBeNull();
  });

  it('changes the phrase of a transaction that is already saved', async () => {
    const { server } = await renderApp({ server: createTemplateServer(), path: FORM_PATH });

    await typeText('Phrase', ' Weekly credit ');
    await pressButton('Save');

    expect(server.listRequests('patch', '/v1/voice-shortcuts/{id}')[0]!.body).toEqual({
      phrase: 'Weekly credit',
    });
  });

  it("shows the server's refusal and keeps the typed phrase", async () => {
    const { server } = await renderApp({ server: createTemplateServer(), path: FORM_PATH });
    server.setRefusal('patch', '/v1/voice-shortcuts/{id}', { detail: 'This phrase is taken.' });

    await typeText('Phrase', 'Weekly credit');
    await pressButton('Save');

    expect(screen.getByText('This phrase is taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Weekly credit');
  });
});

describe('the list', () => {
  it.each([
    ['Card removed', []],
    ['Card expired', [{ ...SAVED_CARD, expired: true }]],
  ])('tags a template with "%s"', async (expected, cards) => {
    const server = createTemplateServer();
    server.setResponse('get', '/v1/cards', () => cards);

    await renderApp({ server, path: '/repeats' });
    await advanceTime();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
