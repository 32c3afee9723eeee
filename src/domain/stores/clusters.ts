import Supercluster from 'supercluster';

import { getVisibleBounds, TILE_POINTS, type Camera, type MapSize } from './camera';
import type { Coordinates } from './coordinates';
import type { StoreResult } from './storeResults';

const CLUSTER_RADIUS_POINTS = 46;

/** One or more stores that share a marker. */
export interface StoreCluster extends Coordinates {
  results: StoreResult[];
}

export function buildClusterIndex(results: StoreResult[]) {
  return new Supercluster<StoreResult>({ radius: CLUSTER_RADIUS_POINTS, extent: TILE_POINTS }).load(
    results.map(result => ({
      type: 'Feature',
      properties: result,
      geometry: { type: 'Point', coordinates: [result.store.lng, result.store.lat] },
    })),
  );
}

/** Includes half a screen on each side, so that markers are there before a pan ends. */
export function listVisibleClusters(
  index: Supercluster<StoreResult>,
  camera: Camera,
  size: MapSize,
): StoreCluster[] {
  const { west, south, east, north } = getVisibleBounds({ ...camera, zoom: camera.zoom - 1 }, size);
  return index
    .getClusters([west, south, east, north], Math.round(camera.zoom))
    .map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates as [number, number];
      const results =
        'cluster_id' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties)
          : [properties];
      return { lat, lng, results };
    });
}
