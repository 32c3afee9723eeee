import { router } from 'expo-router';
import { Linking } from 'react-native';

import { showSnackbar } from '@/components/Snackbar';
import { buildDirectionsUrl } from '@/domain/stores/directions';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { localizeText, t } from '@/i18n';
import { formatAddress } from './storeLabels';

export function openStoreDetail({ id }: StoreRecord) {
  router.navigate({ pathname: '/store/[id]', params: { id } });
}

export function openExternalUrl(url: string) {
  Linking.openURL(url).catch(() => showSnackbar(t('stores.noAppForLink')));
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
