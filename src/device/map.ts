import type { ComponentType, ReactNode } from 'react';

import type { Camera, MapSize } from '@/domain/stores/camera';
import type { Coordinates } from '@/domain/stores/coordinates';
import manifest from '../../assets/map-tiles/manifest.json';

/** The version, zoom range, bounds and attribution of the bundled tiles. */
export const TILE_MANIFEST = manifest;

export interface MapMarker extends Coordinates {
  /** Must change with `content`, which Android draws once. */
  key: string;
  label: string;
  /** It is centred on the coordinates. */
  content: ReactNode;
  zIndex: number;
  onPress?: () => void;
}

export interface TileMapProps {
  size: MapSize;
  /** The map moves there whenever it receives a new object. */
  camera: Camera;
  themeName: 'light' | 'dark';
  markers: MapMarker[];
  /** Ignores gestures. */
  isStatic?: boolean;
  onCameraChange?: (camera: Camera) => void;
  onPress?: () => void;
  onLoadError: () => void;
}

export interface MapProvider {
  isAvailable(): boolean;
  TileMap: ComponentType<TileMapProps>;
}
