import type { Region } from 'react-native-maps';

import {
  getVisibleBounds,
  getZoomForSpan,
  type Camera,
  type MapSize,
} from '@/domain/stores/camera';
import { EARTH_RADIUS_KM, toRadians } from '@/domain/stores/coordinates';

const MAPKIT_FIELD_OF_VIEW_DEGREES = 30;

export function toRegion(camera: Camera, size: MapSize): Region {
  const { west, south, east, north } = getVisibleBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toCamera({ latitude, longitude, longitudeDelta }: Region, size: MapSize): Camera {
  return { lat: latitude, lng: longitude, zoom: getZoomForSpan(longitudeDelta, size.width) };
}

/** MapKit limits the zoom by the camera's altitude. */
export function getAltitudeMeters(camera: Camera, size: MapSize): number {
  const visibleMeters = toRadians(toRegion(camera, size).latitudeDelta) * EARTH_RADIUS_KM * 1000;
  return visibleMeters / 2 / Math.tan(toRadians(MAPKIT_FIELD_OF_VIEW_DEGREES / 2));
}
