import { useStoresQuery } from '@/data/queries/catalog';
import { buildStoreIndex, type StoreIndex } from '@/domain/stores/storeIndex';
import { getLanguage } from '@/i18n';

/** Empty until the stores have loaded. It is rebuilt only when they change. */
export function useStoreIndex(): StoreIndex {
  const { data: stores } = useStoresQuery();
  return buildStoreIndex(stores ?? [], getLanguage());
}
