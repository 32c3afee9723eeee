import { useDeferredValue, useEffect } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  useFaqsQuery,
  useOffersQuery,
  useServicesQuery,
  useStoresQuery,
} from '@/data/queries/catalog';
import { buildSearchDocuments } from '@/domain/search/searchDocuments';
import { buildSearchIndex, type SearchIndex } from '@/domain/search/searchIndex';
import { listSearchableActions } from '../listSearchableActions';
import type { Catalog } from '../searchResults';

const NO_ITEMS: never[] = [];

// The index outlives the screen, and is rebuilt only when the catalog changes.
const useIndexStore = create<{ index?: SearchIndex; indexedCatalog?: Catalog }>(() => ({}));
let requestedCatalog: Catalog | undefined;
let buildQueue = Promise.resolve();

/** Loads the catalog and indexes it. Until a part of the catalog arrives, the index lacks it. */
export function useSearchIndex() {
  const services = useServicesQuery();
  const offers = useOffersQuery();
  const faqs = useFaqsQuery();
  const stores = useStoresQuery();
  // A store update renders synchronously, and the index can arrive between two keystrokes.
  const { index, indexedCatalog } = useDeferredValue(useIndexStore());

  const catalog = {
    services: services.data ?? NO_ITEMS,
    offers: offers.data ?? NO_ITEMS,
    faqs: faqs.data ?? NO_ITEMS,
    stores: stores.data ?? NO_ITEMS,
  };
  useEffect(() => requestIndex(catalog));

  const queries = [services, offers, faqs, stores];
  // Unlike isLoadingError, this stays true during a retry, so that the banner does not flicker.
  const failedQueries = queries.filter(query => !query.data && query.errorUpdateCount > 0);
  return {
    index,
    catalog,
    isLoading: queries.some(query => query.isPending) || !shallow(catalog, indexedCatalog),
    isIncomplete: failedQueries.length > 0,
    retryLoading: () => failedQueries.forEach(query => query.refetch()),
  };
}

function requestIndex(catalog: Catalog) {
  if (shallow(catalog, requestedCatalog)) return;
  requestedCatalog = catalog;
  buildQueue = buildQueue.then(async () => {
    if (catalog !== requestedCatalog) return;
    const documents = buildSearchDocuments({ ...catalog, actions: listSearchableActions() });
    useIndexStore.setState({ index: await buildSearchIndex(documents), indexedCatalog: catalog });
  });
}
