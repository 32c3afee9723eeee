import { Pressable, View } from 'react-native';

import type { MapProvider, TileMapProps } from '@/device/map';

/** Renders each marker as a button. Tests read the props, and fire the events, of `tile-map`. */
export function createFakeMap({ isAvailable = true } = {}): MapProvider {
  return { isAvailable: () => isAvailable, TileMap };
}

function TileMap({ markers, ...mapProps }: TileMapProps) {
  return (
    <View testID="tile-map" {...mapProps}>
      {markers.map(({ key, label, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
      ))}
    </View>
  );
}
