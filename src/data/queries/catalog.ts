import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { paths } from '../api/schema';
import { PERSISTED, publicQueryClient } from '../queryClients';

// The platform's HTTP cache revalidates these responses with their ETag.
function useCatalogQuery<Path extends keyof paths & `/v1/catalog/${string}`>(path: Path) {
  return useQuery(
    { ...PERSISTED, queryKey: [path], queryFn: () => callApi('get', path) },
    publicQueryClient,
  );
}

export const useFaqsQuery = () => useCatalogQuery('/v1/catalog/faqs');
export const useGiftTariffsQuery = () => useCatalogQuery('/v1/catalog/gift-tariffs');
export const useOffersQuery = () => useCatalogQuery('/v1/catalog/offers');
export const useServicesQuery = () => useCatalogQuery('/v1/catalog/services');
export const useStoresQuery = () => useCatalogQuery('/v1/catalog/stores');
