// Renders the bundled map from data/: the region at low zooms, and settlements at high ones.
import { computeLabelLayout } from './labels';
import { MAP_DATA } from './mapData';
import { listTileIndexes } from './projection';
import { createShadingSampler } from './relief';
import { renderTile } from './renderTile';
import { THEMES } from './themes';
import {
  DEFAULT_OUTPUT_DIRECTORY,
  THEME_NAMES,
  writeTileSet,
  type Bounds,
  type Tile,
} from './tileSet';

const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames · Natural Earth';
const JORDAN_BOUNDS = { west: 34.8, south: 28.9, east: 39.4, north: 33.4 };
const PADDED_JORDAN_BOUNDS = { west: 33.8, south: 28.4, east: 40.7, north: 34.2 };
const REGION_BOUNDS = { west: 28.2, south: 22, east: 44.9, north: 40.9 };

/** The radii are in degrees. */
function listSettlementAreas(cityRadius: number, otherRadius = cityRadius): Bounds[] {
  return MAP_DATA.settlements.map(({ rank, coordinates: [lng, lat] }) => {
    const radius = rank <= 1 ? cityRadius : otherRadius;
    return { west: lng - radius, south: lat - radius, east: lng + radius, north: lat + radius };
  });
}

const AREAS_BY_ZOOM = new Map([
  [6, [REGION_BOUNDS]],
  [7, [REGION_BOUNDS]],
  [8, [PADDED_JORDAN_BOUNDS]],
  [9, [PADDED_JORDAN_BOUNDS]],
  [10, listSettlementAreas(0.3)],
  [11, listSettlementAreas(0.14)],
  [12, listSettlementAreas(0.13, 0.03)],
]);

async function generateTiles() {
  const sampleShading = await createShadingSampler();
  const tiles: Tile[] = [];
  for (const [zoom, areas] of AREAS_BY_ZOOM) {
    const labels = computeLabelLayout(zoom);
    for (const index of listTileIndexes(zoom, areas)) {
      for (const themeName of THEME_NAMES) {
        const image = await renderTile(index, THEMES[themeName], labels, sampleShading);
        tiles.push({ ...index, themeName, image });
      }
    }
  }
  writeTileSet(DEFAULT_OUTPUT_DIRECTORY, tiles, {
    attribution: ATTRIBUTION,
    bounds: JORDAN_BOUNDS,
  });
}

void generateTiles();
