import { useMutation } from '@tanstack/react-query';

import { setActiveLine } from '../activeLine';
import { callApi } from '../api/client';
import type { Line, LinkRequest } from '../api/schema';
import { userQueryClient } from '../queryClients';
import { homeQuery } from './home';

/** The request's durations count from `receivedAt`, so a wrong phone clock does not matter. */
export type PendingLink = LinkRequest & { receivedAt: number };

function updateCachedLines(update: (lines: Line[]) => Line[]) {
  userQueryClient.setQueryData(
    homeQuery.queryKey,
    home => home && { ...home, lines: update(home.lines) },
  );
  // The linked lines decide what every other query returns.
  void userQueryClient.invalidateQueries();
}

export function useRequestLinkMutation() {
  return useMutation({
    async mutationFn(msisdn: string): Promise<PendingLink> {
      const linkRequest = await callApi('post', '/v1/link-requests', { body: { msisdn } });
      return { ...linkRequest, receivedAt: Date.now() };
    },
  });
}

export function useVerifyLinkMutation(requestId: string) {
  return useMutation({
    mutationFn: (code: string) =>
      callApi('post', '/v1/link-requests/{id}/verification', { id: requestId, body: { code } }),
    onSuccess(linkedLine) {
      updateCachedLines(lines => [...lines.filter(line => line.id !== linkedLine.id), linkedLine]);
      setActiveLine(linkedLine.id);
    },
  });
}

export function useRenameLineMutation(id: string) {
  return useMutation({
    mutationFn: (nickname: string) =>
      callApi('patch', '/v1/lines/{id}', { id, body: { nickname } }),
    onSuccess: renamedLine =>
      updateCachedLines(lines => lines.map(line => (line.id === id ? renamedLine : line))),
  });
}

export function useUnlinkLineMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('delete', '/v1/lines/{id}', { id }),
    onSuccess: () => updateCachedLines(lines => lines.filter(line => line.id !== id)),
  });
}
