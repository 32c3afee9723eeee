import { router } from 'expo-router';

import { buildDirectionsUrl } from '@/domain/stores/directions';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { localizeText } from '@/i18n';
import { formatAddress } from './storeLabels';

export function openStoreDetail({ id }: StoreRecord) {
  router.navigate({ pathname: '/store/[id]', params: { id } });
}

/** The directions link serves a recipient who does not have the app. */
export function buildShareText(store: StoreRecord): string {
  return [
    localizeText(store.name),
    formatAddress(store),
    buildDirectionsUrl('googleMaps', store),
    `sila://store/${encodeURIComponent(store.id)}`,
  ].join('\n');
}
