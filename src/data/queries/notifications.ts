import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { NotificationPreferences } from '../api/schema';
import { PERSISTED, userQueryClient } from '../queryClients';
import { homeQuery, useCachedHome } from './home';

const INBOX_KEY = ['notifications'];
const PREFERENCES_KEY = ['notification-preferences'];

function refreshInbox() {
  return Promise.all([
    userQueryClient.invalidateQueries({ queryKey: INBOX_KEY }),
    userQueryClient.invalidateQueries(homeQuery),
  ]);
}

export function useInboxQuery() {
  return useInfiniteQuery({
    ...PERSISTED,
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam }) =>
      callApi('get', '/v1/notifications', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    // Home's unread count may be newer than the cached inbox.
    staleTime: 0,
  });
}

/** Reads the count from Home's cache without a request. */
export function useUnreadCount(): number {
  return useCachedHome()?.unreadNotificationCount ?? 0;
}

export function useMarkReadMutation() {
  return useMutation({
    mutationFn: (id: string) => callApi('put', '/v1/notifications/{id}/read', { id }),
    onSuccess: refreshInbox,
  });
}

export function useMarkAllReadMutation() {
  return useMutation({
    mutationFn: () => callApi('put', '/v1/me/notifications-read'),
    onSuccess: refreshInbox,
  });
}

export function useNotificationPreferencesQuery() {
  return useQuery({
    ...PERSISTED,
    queryKey: PREFERENCES_KEY,
    queryFn: () => callApi('get', '/v1/me/notification-preferences'),
  });
}

export function useSaveNotificationPreferencesMutation() {
  return useMutation({
    // Requests of one scope are sent in order, so the last of several quick changes wins.
    scope: { id: 'notification-preferences' },
    mutationFn: (body: NotificationPreferences) =>
      callApi('put', '/v1/me/notification-preferences', { body }),
    onSuccess: preferences => userQueryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}
