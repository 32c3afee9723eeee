import { useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client';
import type { ServiceState } from '../api/schema';
import { PERSISTED, userQueryClient } from '../queryClients';

const PENDING_SERVICE_REFRESH_MS = 2 * 60_000;

export function isServicePending({ state }: { state: ServiceState }): boolean {
  return state === 'activating' || state === 'deactivating';
}

export function useLineDetailQuery(lineId: string) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['lines', 'detail', lineId],
    queryFn: () => callApi('get', '/v1/lines/{id}', { id: lineId }),
    refetchInterval: ({ state }) =>
      state.data?.services.some(isServicePending) ? PENDING_SERVICE_REFRESH_MS : false,
  });
}

/** Refetches the lines and the details on screen. */
export function refreshLines() {
  return userQueryClient.invalidateQueries({ queryKey: ['lines'] });
}
