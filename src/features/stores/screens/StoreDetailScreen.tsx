import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { SupportingText, Text } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import type { Store } from '@/data/api/schema';
import { useStoresQuery } from '@/data/queries/catalog';
import { Column, Row } from '@/design-system/layout';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '@/design-system/metrics';
import { getDistanceKm } from '@/domain/stores/coordinates';
import { joinParts } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { FacilityList } from '../components/FacilityList';
import { OpeningHours } from '../components/OpeningHours';
import { CopyAddressButton, StoreActions } from '../components/StoreActions';
import { StoreDetailHeader, StoreDetailHeaderSkeleton } from '../components/StoreDetailHeader';
import { StoreStatusText } from '../components/StoreStatusText';
import { useStatusTime } from '../hooks/useStatusTime';
import { useUserLocation } from '../hooks/useUserLocation';
import { formatAddress, formatDistance } from '../storeLabels';

export function StoreDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStoresQuery();
  const store = query.data?.find(candidate => candidate.id === id);
  if (store) return <StoreDetail store={store} />;

  // A link can name a store that is newer than the cached list.
  if (query.isPending || query.isFetching) return <StoreSkeleton />;
  return (
    <ScreenLayout header={<TitleBar />}>
      {query.data ? <StoreNotFound /> : <ErrorState error={query.error} onRetry={query.refetch} />}
    </ScreenLayout>
  );
}

function StoreDetail({ store }: { store: Store }) {
  const query = useStoresQuery();
  const now = useStatusTime();
  const { position } = useUserLocation();
  const distance = position && formatDistance(getDistanceKm(position, store));
  return (
    <View style={styles.screen}>
      <StoreDetailHeader store={store} now={now} />
      <ScrollView>
        <View style={styles.content}>
          <Column gap={2}>
            <Text role="heading" variant="display">
              {localizeText(store.name)}
            </Text>
            <Row gap={8}>
              <Column flex={1} gap={2}>
                <SupportingText>{joinParts(formatAddress(store), distance)}</SupportingText>
                <StoreStatusText store={store} />
              </Column>
              <CopyAddressButton store={store} />
            </Row>
          </Column>
          <StoreActions store={store} />
          <StaleBanner query={query} />
          <OpeningHours schedule={store} now={now} />
          <FacilityList facilities={store.facilities} />
        </View>
      </ScrollView>
    </View>
  );
}

function StoreSkeleton() {
  return (
    <View style={styles.screen}>
      <StoreDetailHeaderSkeleton />
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <SkeletonBlock height={38} width="60%" />
        <SkeletonBlock height={36} width="80%" />
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADII.full} />
        <SkeletonBlock height={22} width="35%" />
        <SkeletonBlock height={240} radius={RADII.card} />
      </View>
    </View>
  );
}

function StoreNotFound() {
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('stores.notFoundTitle')}
      message={t('stores.notFoundMessage')}
    >
      <Button label={t('stores.findStore')} onPress={() => router.replace('/find-store')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: {
    gap: CARD_GAP,
    padding: SCREEN_PADDING,
    paddingBottom: runtime.insets.bottom + SCREEN_PADDING,
  },
}));
