import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/Text';
import { useDevice } from '@/device/adapters';
import { TILE_MANIFEST, type TileMapProps } from '@/device/map';
import { isolateLtr } from '@/domain/text/bidi';

/** Fills its parent, behind the parent's other children. */
export function ThemedMap(props: Omit<TileMapProps, 'themeName'>) {
  const { map } = useDevice();
  const { isDark } = useUnistyles().theme;
  return (
    <View style={styles.map}>
      <map.TileMap {...props} themeName={isDark ? 'dark' : 'light'} />
    </View>
  );
}

/** The licence of the map data requires this on every map. */
export function MapAttribution() {
  return (
    <View style={styles.attribution}>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        isNumeric
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 10, lineHeight: 14 }}
      >
        {isolateLtr(TILE_MANIFEST.attribution)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(theme => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  attribution: {
    flexShrink: 1,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: theme.colors.background,
  },
}));
