import { screen } from 'expo-router/testing-library';

import { createFakeDevice } from './fakeDevice';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { FakeServer } from './fakeServer';
import { advanceTime, renderApp } from './renderApp';
import { STORES } from './storeRecords';

/** Opens a store route signed out, at noon on a Saturday in Amman. */
export async function renderStores({
  path = '/find-store',
  stores = STORES,
  location = createFakeLocation(),
  map = createFakeMap(),
} = {}) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/catalog/stores', () => stores);
  const device = { ...createFakeDevice(), location, map };
  await renderApp({ path, server, device, isSignedIn: false });
  await advanceTime(); // The position.
  return { server, device };
}

export function listStoreNames(): string[] {
  return screen.queryAllByText(/ Store$/).map(text => text.props.children);
}
