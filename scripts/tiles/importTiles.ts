// Replaces the bundled map with an operator's raster tiles. See docs/stores.md.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

import { getTileBounds } from './projection';
import {
  DEFAULT_OUTPUT_DIRECTORY,
  TILE_PIXELS,
  writeTileSet,
  type Bounds,
  type ThemeName,
  type Tile,
} from './tileSet';

const USAGE = `Usage: npm run import:tiles -- --light SOURCE [--dark SOURCE] --attribution TEXT [--output DIRECTORY]
SOURCE is a raster .mbtiles file or a directory of {z}/{x}/{y} images.`;

const XYZ_PATH_PATTERN = /^(\d+)[\\/](\d+)[\\/](\d+)(@2x)?(\.(png|jpe?g|webp))?$/;

// MBTiles numbers its rows from the south, and XYZ from the north.
const EXPORT_TILES_SQL = `
  SELECT count(writefile(
    printf('%d/%d/%d', zoom_level, tile_column, (1 << zoom_level) - 1 - tile_row), tile_data
  )) FROM tiles`;

function readXyzDirectory(directory: string, themeName: ThemeName): Tile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).flatMap(relativePath => {
    const [, zoom, x, y] = XYZ_PATH_PATTERN.exec(relativePath) ?? [];
    if (!zoom) return [];
    const image = readFileSync(path.join(directory, relativePath));
    return { themeName, zoom: Number(zoom), x: Number(x), y: Number(y), image };
  });
}

function readMbtiles(filePath: string, themeName: ThemeName): Tile[] {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tiles-'));
  try {
    execFileSync('sqlite3', ['-readonly', path.resolve(filePath), EXPORT_TILES_SQL], {
      cwd: temporaryDirectory,
    });
    return readXyzDirectory(temporaryDirectory, themeName);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

async function convertSource(sourcePath: string, themeName: ThemeName): Promise<Tile[]> {
  const readTiles = statSync(sourcePath).isDirectory() ? readXyzDirectory : readMbtiles;
  const tiles = readTiles(sourcePath, themeName);
  if (tiles.length === 0)
    throw new Error(`--${themeName} "${sourcePath}" contains no raster tiles`);
  return Promise.all(tiles.map(async tile => ({ ...tile, image: await convertImage(tile) })));
}

async function convertImage({ themeName, zoom, x, y, image }: Tile): Promise<Buffer> {
  try {
    const { width, format } = await sharp(image).metadata();
    if (width === TILE_PIXELS && (format === 'png' || format === 'jpeg')) return image;
    return await sharp(image).resize(TILE_PIXELS, TILE_PIXELS).png({ palette: true }).toBuffer();
  } catch (cause) {
    throw new Error(`--${themeName} tile ${zoom}/${x}/${y} is not a raster image`, { cause });
  }
}

/** The box around the tiles of the highest zoom, which the camera stays inside. */
function computeBounds(tiles: Tile[]): Bounds {
  const maxZoom = Math.max(...new Set(tiles.map(tile => tile.zoom)));
  return tiles
    .filter(tile => tile.zoom === maxZoom)
    .map(tile => getTileBounds(tile))
    .reduce((union, bounds) => ({
      west: Math.min(union.west, bounds.west),
      south: Math.min(union.south, bounds.south),
      east: Math.max(union.east, bounds.east),
      north: Math.max(union.north, bounds.north),
    }));
}

async function importTiles() {
  const { light, dark, attribution, output } = parseArgs({
    options: {
      light: { type: 'string' },
      dark: { type: 'string' },
      attribution: { type: 'string' },
      output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
    },
  }).values;
  if (!light || !attribution) throw new Error(USAGE);

  const tiles = [
    ...(await convertSource(light, 'light')),
    ...(await convertSource(dark ?? light, 'dark')),
  ];
  writeTileSet(output, tiles, { attribution, bounds: computeBounds(tiles) });
}

importTiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
