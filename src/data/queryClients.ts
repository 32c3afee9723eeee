import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type AsyncStorage } from '@tanstack/react-query-persist-client';

import { isRefusal } from './api/errors';
import { keepFirstPage } from './firstPage';

// Change it when a persisted response changes shape; caches of other versions are discarded.
const CACHE_FORMAT_VERSION = '1';

/** Spread into a query's options to keep its data on the phone for offline use. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

function createQueryClient() {
  // With networkMode 'always', an offline request fails instead of being sent on reconnect.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The signed-in user's data. The first part of each query key is its WebSocket event topic. */
export const userQueryClient = createQueryClient();

/** Catalog data, which outlives a session. Pass it as the second argument of `useQuery`. */
export const publicQueryClient = createQueryClient();
// No provider mounts this client, and only a mounted one refetches on focus and on reconnect.
publicQueryClient.mount();

/** Restores the PERSISTED queries and keeps saving them until the returned function is called. */
export async function persistQueries(queryClient: QueryClient, storage: AsyncStorage) {
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // A query whose refresh failed keeps its last data.
      shouldDehydrateQuery: query => !!query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
  });
  // The library deletes an unreadable cache, and the app starts without it.
  await restoration.catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return stopPersisting;
}
