import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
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
  const [linkedServiceId] = useState(params.service);
  const catalogQuery = useServicesQuery();
  const detailQuery = useLineDetailQuery(line.id);

  const entries =
    catalogQuery.data &&
    detailQuery.data &&
    listServiceEntries(catalogQuery.data, detailQuery.data.services, line.type);
  const openEntry = entries?.find(entry => entry.serviceId === params.service);
  const filters = listFilters(moveCategoryToFront(entries ?? [], linkedServiceId));
  const selectedFilter = filters.find(filter => filter.key === params.category) ?? filters[0];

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
    setOpenService: (service: string | undefined) => router.setParams({ service }),
  };
}

/** Lists the category of `serviceId` first, so that its row is in view after its sheet closes. */
function moveCategoryToFront(entries: ServiceEntry[], serviceId: string | undefined) {
  const category = entries.find(entry => entry.serviceId === serviceId)?.category;
  return [
    ...entries.filter(entry => entry.category === category),
    ...entries.filter(entry => entry.category !== category),
  ];
}

function listFilters(entries: ServiceEntry[]) {
  const subscribed = entries.filter(isSubscribed);
  const activeLabel = t('services.activeFilter');
  return [
    { key: 'all', label: t('services.all'), entries },
    {
      key: 'active',
      label: subscribed.length > 0 ? `${activeLabel} ${subscribed.length}` : activeLabel,
      entries: subscribed,
    },
    ...listCategories(entries).map(category => ({
      key: category,
      label: t(`services.categories.${category}`),
      entries: entries.filter(entry => entry.category === category),
    })),
  ] as const;
}
