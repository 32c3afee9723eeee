import type { MapMarker } from '@/device/map';
import type { StoreCluster } from '@/domain/stores/clusters';
import type { Coordinates } from '@/domain/stores/coordinates';
import type { StoreResult } from '@/domain/stores/storeResults';
import { localizeText, t } from '@/i18n';
import { StorePin, UserPin } from './components/MapPins';

const Z_INDEXES = { user: 1, store: 2, selectedStore: 3 };

export function buildStoreMarker(
  { store, status: { isOpen } }: StoreResult,
  { isSelected = false } = {},
): MapMarker {
  return {
    key: ['store', store.id, isOpen, isSelected].join(':'),
    lat: store.lat,
    lng: store.lng,
    label: t('stores.map.marker', {
      name: localizeText(store.name),
      status: t(isOpen ? 'stores.status.open' : 'stores.status.closed'),
    }),
    content: <StorePin isOpen={isOpen} isSelected={isSelected} />,
    zIndex: isSelected ? Z_INDEXES.selectedStore : Z_INDEXES.store,
  };
}

export function buildClusterMarker({ lat, lng, results }: StoreCluster): MapMarker {
  const openCount = results.filter(result => result.status.isOpen).length;
  return {
    key: ['cluster', lat, lng, results.length, openCount].join(':'),
    lat,
    lng,
    label: t('stores.map.cluster', {
      stores: t('stores.count', { count: results.length }),
      openCount,
    }),
    content: <StorePin isOpen={openCount > 0} storeCount={results.length} />,
    zIndex: Z_INDEXES.store,
  };
}

export function buildUserMarker(position: Coordinates): MapMarker {
  return {
    ...position,
    key: 'user',
    label: t('stores.map.userPosition'),
    content: <UserPin />,
    zIndex: Z_INDEXES.user,
  };
}
