import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { createSearchServer } from '@test/searchRecords';

function renderSignedOut(path: string, server = createSearchServer()) {
  return renderApp({ path, server, isSignedIn: false });
}

it('leads from a topic to an answer without a session', async () => {
  await renderSignedOut('/help');

  await pressButton('Account');
  await pressButton('How do I link a line?');

  expect(screen.getByText('The answer to link_line.')).toBeVisible();
});

it('lists a category that the app does not know under Other', async () => {
  await renderSignedOut('/help');

  await pressButton('Other');

  expect(screen.getByText('How do I earn points?')).toBeVisible();
});

it('searches the questions', async () => {
  await renderSignedOut('/help');

  await typeText('How can we help?', 'الفاتورة غالية');
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.getByText('Why is my bill higher than usual?')).toBeVisible();
});

it('relates the questions of the same category', async () => {
  await renderSignedOut('/help/link_line');

  expect(screen.getByText('How many lines can I have?')).toBeVisible();
  expect(screen.queryByText('How do I earn points?')).toBeNull();
});

it("opens an answer's action", async () => {
  await renderApp({ path: '/help/link_line', server: createSearchServer() });

  await pressButton('Add a line');

  expect(screen).toHavePathname('/add-line');
});

it("explains an action that is not for the line's type", async () => {
  await renderApp({ path: '/help/bill_high', server: createSearchServer() });

  expect(screen.getByText('“View bills” is for these lines: Postpaid, Fiber.')).toBeVisible();
});

it('shows an answer whose action the app does not know', async () => {
  await renderSignedOut('/help/line_limit');

  expect(screen.getByText('The answer to line_limit.')).toBeVisible();
});

it('says that a removed answer was not found', async () => {
  await renderSignedOut('/help/removed');

  expect(screen.getByText('Answer not found')).toBeVisible();
});

it('calls support even when the answers fail to load', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const server = createSearchServer();
  server.setRefusal('get', '/v1/catalog/faqs', { status: 429 });
  await renderSignedOut('/help', server);

  await pressButton('Contact us');
  await pressButton(/Call support/);

  expect(openUrl).toHaveBeenCalledWith('tel:+96260000000');
});
