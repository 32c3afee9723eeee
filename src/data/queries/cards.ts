import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { PERSISTED } from '../queryClients';

export function useCardsQuery() {
  return useQuery({
    ...PERSISTED,
    queryKey: ['cards'],
    queryFn: () => callApi('get', '/v1/cards'),
  });
}
