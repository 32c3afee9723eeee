import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

export const DEFAULT_OUTPUT_DIRECTORY = 'assets/map-tiles';
export const TILE_PIXELS = 512;
export const THEME_NAMES = ['light', 'dark'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type Bounds = Record<'west' | 'south' | 'east' | 'north', number>;

export interface TileIndex {
  zoom: number;
  x: number;
  y: number;
}

export interface Tile extends TileIndex {
  themeName: ThemeName;
  image: Buffer;
}

/** Replaces the tiles in `outputDirectory` and writes the manifest that the app reads. */
export function writeTileSet(
  outputDirectory: string,
  tiles: Tile[],
  metadata: { attribution: string; bounds: Bounds },
) {
  for (const themeName of THEME_NAMES) {
    rmSync(`${outputDirectory}/${themeName}`, { recursive: true, force: true });
  }
  const contentHash = createHash('sha256');
  for (const { themeName, zoom, x, y, image } of tiles) {
    const directory = `${outputDirectory}/${themeName}/${zoom}/${x}`;
    mkdirSync(directory, { recursive: true });
    // react-native-maps reads offline tiles from {z}/{x}/{y}, with no extension.
    writeFileSync(`${directory}/${y}`, image);
    contentHash.update(image);
  }
  const zooms = new Set(tiles.map(tile => tile.zoom));
  const manifest = {
    version: contentHash.digest('hex').slice(0, 12),
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    ...metadata,
  };
  writeFileSync(`${outputDirectory}/manifest.json`, `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(`Wrote ${tiles.length} tiles to ${outputDirectory}.`);
}
