import { useState } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TitleBar } from '@/components/TitleBar';
import type { Store } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { SCREEN_PADDING } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { useDevice } from '@/device/adapters';
import { TILE_MANIFEST } from '@/device/map';
import { fitCamera } from '@/domain/stores/camera';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import { useUserLocation } from '../hooks/useUserLocation';
import { buildStoreMarker, buildUserMarker } from '../mapMarkers';
import { FavoriteButton } from './FavoriteButton';
import { MapAttribution, ThemedMap } from './ThemedMap';

const MAP_HEIGHT_RATIO = 0.22;

/** The title bar, over a map of the store where the map is available. */
export function StoreDetailHeader({ store, now }: { store: Store; now: Date }) {
  const { map } = useDevice();
  const { position } = useUserLocation();
  const [isMapShown, setIsMapShown] = useState(() => map.isAvailable());
  const { viewport, style } = useHeaderLayout(isMapShown);

  const status = getOpeningStatus(store, now);
  const storeMarker = buildStoreMarker({ store, status }, { isSelected: true });
  return (
    <View style={style}>
      {isMapShown && (
        <ThemedMap
          isStatic
          size={viewport}
          camera={fitCamera([store], viewport, TILE_MANIFEST)}
          markers={position ? [storeMarker, buildUserMarker(position)] : [storeMarker]}
          onLoadError={() => setIsMapShown(false)}
        />
      )}
      <TitleBar actions={<FavoriteButton storeId={store.id} />} />
      {isMapShown && (
        <Row>
          <MapAttribution />
        </Row>
      )}
    </View>
  );
}

export function StoreDetailHeaderSkeleton() {
  const isMapShown = useDevice().map.isAvailable();
  const { style } = useHeaderLayout(isMapShown);
  const backgroundColor = useColors().surfaceElevated;
  return (
    <View style={[style, isMapShown && { backgroundColor }]}>
      <TitleBar />
    </View>
  );
}

function useHeaderLayout(isMapShown: boolean) {
  const { width, height: windowHeight } = useWindowDimensions();
  const topInset = Math.max(useSafeAreaInsets().top, 8);
  const height = topInset + Math.round(windowHeight * MAP_HEIGHT_RATIO);
  const style: ViewStyle = {
    height: isMapShown ? height : undefined,
    justifyContent: 'space-between',
    paddingTop: topInset + 8,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_PADDING,
  };
  return { viewport: { width, height, topInset, bottomInset: 0 }, style };
}
