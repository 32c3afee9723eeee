import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '@/device/adapters';
import { callApi } from '../api/client';
import { PERSISTED, userQueryClient } from '../queryClients';

const CARDS_KEY = ['cards'];

const refreshCards = () => userQueryClient.invalidateQueries({ queryKey: CARDS_KEY });

export function useCardsQuery() {
  return useQuery({
    ...PERSISTED,
    queryKey: CARDS_KEY,
    queryFn: () => callApi('get', '/v1/cards'),
  });
}

/**
 * Opens the gateway's card page. Completion cancels an unfinished setup, so an interrupted one is
 * left to the server, which polls it and saves its card.
 */
export function useAddCardMutation() {
  const { cardPage } = useDevice();
  return useMutation({
    async mutationFn() {
      const setup = await callApi('post', '/v1/card-setups');
      const pageOutcome = setup.actionUrl && (await cardPage.openPage(setup.actionUrl));
      if (pageOutcome === 'interrupted') return setup;
      return callApi('post', '/v1/card-setups/{id}/completion', { id: setup.id });
    },
    onSuccess: refreshCards,
  });
}

export function useSetDefaultCardMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('put', '/v1/cards/{id}/default', { id }),
    onSuccess: refreshCards,
  });
}

export function useRemoveCardMutation(id: string) {
  return useMutation({
    mutationFn: () => callApi('delete', '/v1/cards/{id}', { id }),
    onSuccess: refreshCards,
  });
}
