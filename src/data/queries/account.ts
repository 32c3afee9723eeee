import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '@/device/adapters';
import { callApi } from '../api/client';
import { userQueryClient } from '../queryClients';
import { clearSession } from '../session';

const SESSIONS_KEY = ['sessions'];

const refreshSessions = () => userQueryClient.invalidateQueries({ queryKey: SESSIONS_KEY });

export function useSessionsQuery() {
  return useQuery({ queryKey: SESSIONS_KEY, queryFn: () => callApi('get', '/v1/sessions') });
}

export function useEndSessionMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('delete', '/v1/sessions/{id}', { id }),
    onSuccess: refreshSessions,
  });
}

export function useChangePasswordMutation() {
  return useMutation({
    mutationFn: (body: { currentPassword: string; newPassword: string }) =>
      callApi('put', '/v1/me/password', { body }),
    onSuccess: refreshSessions,
  });
}

/** `onDeleted` also runs when the caller has unmounted, which clearing the session causes. */
export function useDeleteAccountMutation(onDeleted: () => void) {
  const { tokenStorage } = useDevice();
  return useMutation({
    async mutationFn(body: { password: string }) {
      await callApi('post', '/v1/me/deletion', { body });
      await clearSession(tokenStorage);
    },
    onSuccess: onDeleted,
  });
}
