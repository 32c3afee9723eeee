import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';
import { ACTION_REGISTRY } from '../actions';

const NOT_FOUND_TITLE = "This page isn't here";

it.each(Object.entries(ACTION_REGISTRY))('%s leads to a real screen', async (_, { route }) => {
  await renderApp({ path: route });

  expect(screen).toHavePathname(route.replace(/\?.*/, ''));
  expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('shows the not-found screen for a route without a screen', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
});
