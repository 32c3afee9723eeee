import { AppState } from 'react-native';

import { subscribeToLiveEvents } from '../liveEvents';
import { userQueryClient } from '../queryClients';

let unsubscribe: () => void;

const listSockets = () => jest.mocked(WebSocket).mock.results.map(result => result.value);

function changeAppState(state: 'active' | 'inactive' | 'background') {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(state);
}

beforeEach(() => {
  jest.mocked(WebSocket).mockClear();
  unsubscribe = subscribeToLiveEvents('token');
});

afterEach(() => {
  unsubscribe();
  userQueryClient.clear();
});

it('closes the socket in the background', () => {
  changeAppState('background');

  expect(listSockets()[0].close).toHaveBeenCalled();
});

it('invalidates the queries once it has reconnected in the foreground', () => {
  userQueryClient.setQueryData(['cards'], []);
  changeAppState('background');
  changeAppState('active');

  listSockets()[1].onmessage({ data: '{"topics":[]}' });

  expect(userQueryClient.getQueryState(['cards'])?.isInvalidated).toBe(true);
});

it('keeps the socket while a system dialog makes the app inactive', () => {
  changeAppState('inactive');
  changeAppState('active');

  expect(listSockets()).toHaveLength(1);
});
