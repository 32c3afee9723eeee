import { screen } from 'expo-router/testing-library';

import { FakeServer } from '@test/fakeServer';
import { buildHome, buildLine } from '@test/records';
import { renderApp } from '@test/renderApp';
import { ACTION_REGISTRY } from '../actions';

const NOT_FOUND_TITLE = "This page isn't here";

it.each(Object.entries(ACTION_REGISTRY))('%s leads to a real screen', async (_, action) => {
  const { route, lineTypes = ['prepaid'] } = action;
  const server = new FakeServer();
  server.setResponse('get', '/v1/home', () =>
    buildHome({ lines: [buildLine({ type: lineTypes[0] })] }),
  );

  await renderApp({ server, path: route });

  expect(screen).toHavePathname(route.replace(/\?.*/, ''));
  expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('shows the not-found screen for a route without a screen', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
});
