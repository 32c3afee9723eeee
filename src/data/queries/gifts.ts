import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { callApi } from '../api/client';
import type { GiftDirection } from '../api/schema';
import { PERSISTED, userQueryClient } from '../queryClients';

export function useGiftsQuery(direction: GiftDirection) {
  return useInfiniteQuery({
    ...PERSISTED,
    queryKey: ['gifts', direction],
    queryFn: ({ pageParam }) =>
      callApi('get', '/v1/gifts', { query: { direction, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export function useAcceptGiftMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('post', '/v1/gifts/{id}/acceptance', { id }),
    onSuccess: () => userQueryClient.invalidateQueries({ queryKey: ['gifts'] }),
  });
}
