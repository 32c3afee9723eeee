import { router, useLocalSearchParams } from 'expo-router';
import type { Line } from '@/data/api/schema';
import { useServicesQuery } from '@/data/queries/catalog';
import { useLineDetailQuery } from '@/data/queries/lineDetail';
import { t } from '@/i18n';
import {
  isSubscribed,
  listCategories,
  listServiceEntries,
  type ServiceEntry,
} from '../serviceEntries';

/** The line's services, with the filter and the open service that the route names. */
export function useServiceCatalog(line: Line) {
  const params = useLocalSearchParams<{ service?: string; category?: string }>();
  const catalogQuery = useServicesQuery();
  const detailQuery = useLineDetailQuery(line.id);

  const entries =
    catalogQuery.data &&
    detailQuery.data &&
    listServiceEntries(catalogQuery.data, detailQuery.data.services, line.type);
  const openEntry = entries?.find(entry => entry.serviceId === params.service);
  // A link to a service selects its category, which keeps its row in view after the sheet closes.
  const filterKey = params.category ?? openEntry?.category;
  const filters = listFilters(entries ?? []);
  const selectedFilter = filters.find(filter => filter.key === filterKey) ?? filters[0];

  return {
    query: {
      data: entries,
      error: detailQuery.error ?? catalogQuery.error,
      refetch: () => Promise.all([catalogQuery.refetch(), detailQuery.refetch()]),
    },
    detailQuery,
    filters,
    selectedFilter,
    openEntry,
    isLinkUnavailable: !!params.service && !!entries && !openEntry,
    selectFilter: (category: string) => router.setParams({ category, service: undefined }),
    setOpenService: (service: string | undefined) =>
      router.setParams({ category: selectedFilter.key, service }),
  };
}

function listFilters(entries: ServiceEntry[]) {
  const subscribed = entries.filter(isSubscribed);
  return [
    { key: 'all', label: t('services.all'), entries },
    {
      key: 'active',
      label: t('services.activeFilter', { total: subscribed.length }),
      entries: subscribed,
    },
    ...listCategories(entries).map(category => ({
      key: category,
      label: t(`services.categories.${category}`),
      entries: entries.filter(entry => entry.category === category),
    })),
  ] as const;
}
