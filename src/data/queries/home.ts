import { queryOptions, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { Line } from '../api/schema';
import { PERSISTED } from '../queryClients';

const NO_LINES: Line[] = [];

export const homeQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['lines', 'home'],
  queryFn: () => callApi('get', '/v1/home'),
});

export function useHomeQuery() {
  return useQuery(homeQuery);
}

/** Reads Home's cache without a request. */
export function useCachedHome() {
  return useQuery({ ...homeQuery, enabled: false }).data;
}

/** The cached lines. Empty when signed out. */
export function useLines(): Line[] {
  return useCachedHome()?.lines ?? NO_LINES;
}
