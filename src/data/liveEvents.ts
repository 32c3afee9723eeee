import { AppState } from 'react-native';

import { buildApiUrl } from './api/client';
import type { Event as ChangeEvent } from './api/schema';
import { homeQuery } from './queries/home';
import { userQueryClient } from './queryClients';

const MAX_RECONNECT_DELAY_MS = 30_000;

/** Refreshes the queries that the server reports as changed, until the returned function is called. */
export function subscribeToLiveEvents(token: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;
  let isSuspended = false;

  function handleEvent({ topics }: ChangeEvent) {
    // Events sent while the socket was down are lost.
    if (failureCount > 0) void userQueryClient.invalidateQueries();
    failureCount = 0;
    for (const topic of topics) void userQueryClient.invalidateQueries({ queryKey: [topic] });
    // Home is keyed under 'lines', but also shows recent transactions and the unread count.
    if (topics.length > 0 && !topics.includes('lines')) {
      void userQueryClient.invalidateQueries(homeQuery);
    }
  }

  function openSocket() {
    socket = new WebSocket(buildApiUrl('/v1/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = message => handleEvent(JSON.parse(message.data));
    socket.onclose = () => {
      const delayMs = Math.min(1000 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
      failureCount += 1;
      // The jitter spreads the reconnections that follow a server restart.
      reconnectTimer = setTimeout(openSocket, delayMs * (1 + Math.random()));
    };
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  }

  // The system drops a suspended app's connection, and the close event can arrive late or never.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      isSuspended = true;
      closeSocket();
    } else if (state === 'active' && isSuspended) {
      isSuspended = false;
      failureCount = 1;
      openSocket();
    }
  });

  openSocket();
  return () => {
    appStateSubscription.remove();
    closeSocket();
  };
}
