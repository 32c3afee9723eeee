import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { LineType } from '@/domain/lines/lineType';
import { FakeServer } from '@test/fakeServer';
import { buildHome, buildLine } from '@test/records';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { ACTION_REGISTRY } from '../actions';
import { navigateToAction } from '../useOpenAction';

const NOT_FOUND_TITLE = "This page isn't here";

function renderWithLineType(path: string, type: LineType) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/home', () => buildHome({ lines: [buildLine({ type })] }));
  return renderApp({ server, path });
}

it.each(Object.entries(ACTION_REGISTRY))('%s leads to a real screen', async (_, action) => {
  const { route, lineTypes = ['prepaid'] } = action;

  await renderWithLineType(route, lineTypes[0]!);

  expect(screen).toHavePathname(route.replace(/\?.*/, ''));
  expect(screen.queryByText(NOT_FOUND_TITLE)).toBeNull();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

describe.each(['view_bills', 'view_offers'] as const)('%s', actionKey => {
  const { route, tabRoute } = ACTION_REGISTRY[actionKey];

  it('switches to its tab from another tab', async () => {
    await renderWithLineType('/', 'postpaid');

    act(() => navigateToAction(actionKey));
    await advanceTime();

    expect(screen).toHavePathname(tabRoute!);
  });

  it('goes back to the screen that opened it', async () => {
    await renderWithLineType('/', 'postpaid');
    act(() => router.navigate('/search'));
    await advanceTime();
    act(() => navigateToAction(actionKey));
    await advanceTime();

    await pressButton('Back');

    expect(screen).toHavePathname('/search');
  });

  it('is unavailable on a prepaid line', async () => {
    await renderWithLineType(route, 'prepaid');

    expect(screen.getByText('Not available on this line')).toBeVisible();
  });
});

it('shows the not-found screen for a route without a screen', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
});
