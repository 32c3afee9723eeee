import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import * as d3 from 'd3-shape';
import sharp from 'sharp';

import { TILE_POINTS } from '@/domain/stores/camera';
import { drawLabels, type Label } from './labels';
import { MAP_DATA } from './mapData';
import { createProjection, getTileBounds, type Point } from './projection';
import { drawRelief, type ShadingSampler } from './relief';
import type { Theme } from './themes';
import { TILE_PIXELS, type TileIndex } from './tileSet';

// Smoothed curves and wide strokes reach into a tile from outside it.
const PATH_PADDING_POINTS = 48;

type LayerPaths = ReturnType<typeof buildLayerPaths>;

export function renderTile(
  tile: TileIndex,
  theme: Theme,
  labels: Label[],
  sampleShading: ShadingSampler,
): Promise<Buffer> {
  const paths = buildLayerPaths(tile);
  const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');
  context.fillStyle = theme.foreignLand;
  context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
  context.translate(-tile.x * TILE_POINTS, -tile.y * TILE_POINTS);
  context.lineJoin = 'round';
  context.lineCap = 'round';

  fillPath(context, paths.border, theme.land);
  drawClipped(context, paths.border, () => {
    fillPath(context, paths.urbanAreas, theme.urbanArea);
    drawRelief(context, tile, sampleShading, theme);
  });
  strokePath(context, paths.border, theme.border, tile.zoom <= 8 ? 0.8 : 1.1);
  for (const path of [paths.sea, paths.lakes]) {
    fillPath(context, path, theme.water);
    strokePath(context, path, theme.shoreline, 0.6);
  }
  drawClipped(context, paths.border, () => drawRoads(context, paths, tile.zoom, theme));
  const tileBox = {
    x: (tile.x + 0.5) * TILE_POINTS,
    y: (tile.y + 0.5) * TILE_POINTS,
    width: TILE_POINTS,
    height: TILE_POINTS,
  };
  drawLabels(context, labels, tileBox, theme);

  const { data } = context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS);
  return sharp(data, { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

function buildLayerPaths(tile: TileIndex) {
  const { projectPoint } = createProjection(tile.zoom);
  const { west, south, east, north } = getTileBounds(tile, PATH_PADDING_POINTS);
  const intersectsTile = (points: Point[]) =>
    points.some(([longitude]) => longitude > west) &&
    points.some(([longitude]) => longitude < east) &&
    points.some(([, latitude]) => latitude > south) &&
    points.some(([, latitude]) => latitude < north);
  function buildPath(lines: Point[][], curve: d3.CurveFactory) {
    const formatLine = (points: Point[]) => d3.line().curve(curve)(points.map(projectPoint));
    return new Path2D(lines.filter(intersectsTile).map(formatLine).join(''));
  }
  return {
    border: buildPath(MAP_DATA.border, d3.curveLinearClosed),
    sea:
      tile.zoom <= 7
        ? buildPath(MAP_DATA.regionSea, d3.curveLinearClosed)
        : buildPath(MAP_DATA.detailSea, d3.curveBasisClosed),
    lakes: buildPath(MAP_DATA.lakes, d3.curveCatmullRomClosed),
    urbanAreas: buildPath(MAP_DATA.urbanAreas, d3.curveBasisClosed),
    railways: buildPath(MAP_DATA.railways, d3.curveLinear),
    majorRoads: buildPath(MAP_DATA.majorRoads, d3.curveCatmullRom),
    minorRoads: buildPath(MAP_DATA.minorRoads, d3.curveCatmullRom),
  };
}

function drawRoads(context: SKRSContext2D, paths: LayerPaths, zoom: number, theme: Theme) {
  if (zoom >= 10) {
    context.setLineDash([4, 3]);
    strokePath(context, paths.railways, theme.railway, 0.9);
    context.setLineDash([]);
  }
  const majorWidth = 1.2 * 1.31 ** (zoom - 6);
  const minorWidth = majorWidth * 0.55;
  strokePath(context, paths.minorRoads, theme.roadCasing, minorWidth + 0.8);
  strokePath(context, paths.majorRoads, theme.roadCasing, majorWidth + 1.2);
  strokePath(context, paths.minorRoads, theme.minorRoad, minorWidth);
  strokePath(context, paths.majorRoads, theme.majorRoad, majorWidth);
}

function drawClipped(context: SKRSContext2D, clipPath: Path2D, drawContent: () => void) {
  context.save();
  context.clip(clipPath);
  drawContent();
  context.restore();
}

function fillPath(context: SKRSContext2D, path: Path2D, color: string) {
  context.fillStyle = color;
  context.fill(path, 'evenodd');
}

function strokePath(context: SKRSContext2D, path: Path2D, color: string, width: number) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}
