import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { PERSISTED, publicQueryClient } from '../queryClients';

export function useConfigurationQuery() {
  return useQuery(
    {
      ...PERSISTED,
      queryKey: ['configuration'],
      queryFn: () => callApi('get', '/v1/configuration'),
    },
    publicQueryClient,
  );
}
