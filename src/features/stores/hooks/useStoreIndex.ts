import { useStoresQuery } from '@/data/queries/catalog';
import { buildStoreIndex } from '@/domain/stores/storeIndex';
import { getLanguage } from '@/i18n';

/**
 * The index is empty until the stores have loaded. Read the load state from this `query`: a second
 * observer can be one render ahead of the index.
 */
export function useStoreIndex() {
  const { data, error, isPending, refetch } = useStoresQuery();
  const index = buildStoreIndex(data ?? [], getLanguage());
  return { index, query: { data, error, isPending, refetch } };
}
