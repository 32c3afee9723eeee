import { geoMercator } from 'd3-geo';

import { TILE_POINTS } from '@/domain/stores/camera';
import type { Bounds, TileIndex } from './tileSet';

/** [longitude, latitude], or [x, y] in points from the world's north-west corner. */
export type Point = [number, number];

export function createProjection(zoom: number) {
  const worldSize = TILE_POINTS * 2 ** zoom;
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2]);
  return {
    projectPoint: (coordinates: Point) => projection(coordinates)!,
    unprojectPoint: (point: Point) => projection.invert!(point)!,
  };
}

export function getTileBounds({ zoom, x, y }: TileIndex, paddingPoints = 0): Bounds {
  const { unprojectPoint } = createProjection(zoom);
  const getCorner = (offset: number) =>
    unprojectPoint([x * TILE_POINTS + offset, y * TILE_POINTS + offset]);
  const [west, north] = getCorner(-paddingPoints);
  const [east, south] = getCorner(TILE_POINTS + paddingPoints);
  return { west, south, east, north };
}

/** Lists each tile that intersects one of `areas` once. */
export function listTileIndexes(zoom: number, areas: Bounds[]): TileIndex[] {
  const { projectPoint } = createProjection(zoom);
  const indexes = new Map<string, TileIndex>();
  for (const { west, south, east, north } of areas) {
    const [left, top] = projectPoint([west, north]);
    const [right, bottom] = projectPoint([east, south]);
    for (let x = Math.floor(left / TILE_POINTS); x * TILE_POINTS <= right; x++) {
      for (let y = Math.floor(top / TILE_POINTS); y * TILE_POINTS <= bottom; y++) {
        indexes.set(`${x}/${y}`, { zoom, x, y });
      }
    }
  }
  return [...indexes.values()];
}
