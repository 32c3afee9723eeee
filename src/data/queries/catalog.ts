import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { paths } from '../api/schema';
import { PERSISTED, publicQueryClient } from '../queryClients';

type CatalogPath = keyof paths & `/v1/catalog/${string}`;

// The platform's HTTP cache revalidates these responses with their ETag.
function buildCatalogQuery<Path extends CatalogPath>(path: Path) {
  return { ...PERSISTED, queryKey: [path], queryFn: () => callApi('get', path) };
}

function useCatalogQuery<Path extends CatalogPath>(path: Path) {
  return useQuery(buildCatalogQuery(path), publicQueryClient);
}

/** Downloads the searchable parts of the catalog that the phone has never stored. */
export function cacheSearchCatalog() {
  for (const name of ['services', 'offers', 'faqs', 'stores'] as const) {
    const query = buildCatalogQuery(`/v1/catalog/${name}`);
    if (!publicQueryClient.getQueryData(query.queryKey))
      void publicQueryClient.prefetchQuery(query);
  }
}

export const useFaqsQuery = () => useCatalogQuery('/v1/catalog/faqs');
export const useGiftTariffsQuery = () => useCatalogQuery('/v1/catalog/gift-tariffs');
export const useOffersQuery = () => useCatalogQuery('/v1/catalog/offers');
export const useServicesQuery = () => useCatalogQuery('/v1/catalog/services');
export const useStoresQuery = () => useCatalogQuery('/v1/catalog/stores');
