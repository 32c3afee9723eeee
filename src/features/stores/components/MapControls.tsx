import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { showSnackbar } from '@/components/Snackbar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/design-system/metrics';
import { TILE_MANIFEST } from '@/device/map';
import { isWithinLimits } from '@/domain/stores/camera';
import { t } from '@/i18n';
import type { MapCamera } from '../hooks/useMapCamera';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { MapAttribution } from './ThemedMap';

interface MapControlsProps {
  locator: StoreLocator;
  camera: MapCamera;
  sheetTop: SharedValue<number>;
  /** The controls follow the sheet until this much of the map is left, and then it covers them. */
  minHeight: number;
}

export function MapControls({ locator, camera, sheetTop, minHeight }: MapControlsProps) {
  const { position, requestPosition } = locator.location;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minHeight) }],
  }));

  function recenterMap() {
    if (position && isWithinLimits(position, TILE_MANIFEST)) {
      // Far from a town, the position alone would be a dot on an empty map.
      camera.showPoints([position, locator.results.matches[0]?.store ?? position]);
    } else if (position) {
      showSnackbar(t('stores.map.outsideMap'));
    }
    void requestPosition();
  }

  return (
    <Animated.View style={[styles.controls, animatedStyle]}>
      <MapAttribution />
      <ToolbarButton
        icon={position ? LocateFixed : Locate}
        label={t('stores.map.recenter')}
        onPress={recenterMap}
      />
    </Animated.View>
  );
}

// Reanimated cannot merge a unistyles style with an animated one.
const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: -MIN_TOUCH_SIZE - 8,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
});
