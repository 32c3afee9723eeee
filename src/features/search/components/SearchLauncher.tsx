import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/data/connectivity';
import { cacheSearchCatalog } from '@/data/queries/catalog';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';

// Keeps the download out of the app's start.
const CATALOG_DOWNLOAD_DELAY_MS = 3000;

/** The field that opens Search. It caches the catalog, so that a first search can be offline. */
export function SearchLauncher() {
  const colors = useColors();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(cacheSearchCatalog, CATALOG_DOWNLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);

  return (
    <Touchable
      onPress={() => router.navigate('/search')}
      style={{ ...FIELD_STYLE, borderColor: colors.outline, backgroundColor: colors.surface }}
    >
      <Icon icon={Search} color="onSurfaceVariant" />
      <Text color="onSurfaceVariant" numberOfLines={1}>
        {t('search.launcher')}
      </Text>
    </Touchable>
  );
}

const FIELD_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: 48,
  paddingHorizontal: 14,
  borderWidth: 1,
  borderRadius: RADII.field,
};
