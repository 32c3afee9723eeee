import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { PERSISTED, userQueryClient } from '../queryClients';

// No live event covers this list, so each screen that shows it requests it again.
const listQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['voice-shortcuts', 'list'],
  queryFn: () => callApi('get', '/v1/voice-shortcuts'),
  staleTime: 0,
});

const refreshList = () => userQueryClient.invalidateQueries({ queryKey: listQuery.queryKey });

export function useVoiceShortcutsQuery() {
  return useQuery(listQuery);
}

/** Not cached: a payment must start from the template's current state. */
export function useVoiceShortcutQuery(id: string) {
  return useQuery({
    queryKey: ['voice-shortcuts', 'detail', id],
    queryFn: () => callApi('get', '/v1/voice-shortcuts/{id}', { id }),
    gcTime: 0,
  });
}

export function useCreateVoiceShortcutMutation(transactionId: string) {
  return useMutation({
    mutationFn: (phrase: string) =>
      callApi('post', '/v1/voice-shortcuts', { body: { transactionId, phrase } }),
    onSuccess: refreshList,
  });
}

export function useUpdateVoiceShortcutMutation() {
  return useMutation({
    mutationFn: ({ id, phrase }: { id: string; phrase: string }) =>
      callApi('patch', '/v1/voice-shortcuts/{id}', { id, body: { phrase } }),
    onSuccess: refreshList,
  });
}

export function useDeleteVoiceShortcutMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('delete', '/v1/voice-shortcuts/{id}', { id }),
    onSuccess: refreshList,
  });
}
