import { Linking } from 'react-native';

import { t } from '@/i18n';
import { showSnackbar } from './Snackbar';

/** Opens `url` in another app, or shows a snackbar when no installed app handles it. */
export function openExternalUrl(url: string) {
  Linking.openURL(url).catch(() => showSnackbar(t('common.noAppForLink')));
}
