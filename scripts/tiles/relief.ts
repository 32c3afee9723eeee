import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { TILE_POINTS } from '@/domain/stores/camera';
import { MAP_DATA, RELIEF_IMAGE_PATH } from './mapData';
import { createProjection, type Point } from './projection';
import type { Theme } from './themes';
import type { TileIndex } from './tileSet';

const FLAT_VALUE = 128;
const NOISE_THRESHOLD = 2;
const OPACITY_BY_ZOOM: Record<number, number> = { 6: 0.9, 7: 0.9, 8: 0.6, 9: 0.25 };

/** Returns the shading at coordinates: negative in shadow, positive in light. */
export type ShadingSampler = (coordinates: Point) => number;

export async function createShadingSampler(): Promise<ShadingSampler> {
  const readChannel = (image: ReturnType<typeof sharp>) =>
    image.extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const source = await readChannel(sharp(RELIEF_IMAGE_PATH));
  const localMean = await readChannel(sharp(RELIEF_IMAGE_PATH).blur(4));
  // A high-pass filter removes the land-cover tint and keeps the slope shading.
  const highPass = Uint8ClampedArray.from(
    source.data,
    (value, index) => FLAT_VALUE + value - localMean.data.readUInt8(index),
  );
  const { data, info } = await readChannel(
    sharp(highPass, { raw: source.info })
      .resize(source.info.width * 8)
      .blur(2),
  );
  const [west, south, east, north] = MAP_DATA.reliefBounds;
  return ([longitude, latitude]) => {
    const row = Math.floor(((north - latitude) / (north - south)) * info.height);
    const column = Math.floor(((longitude - west) / (east - west)) * info.width);
    return (data[row * info.width + column] ?? FLAT_VALUE) - FLAT_VALUE;
  };
}

export function drawRelief(
  context: SKRSContext2D,
  { zoom, x, y }: TileIndex,
  sampleShading: ShadingSampler,
  theme: Theme,
) {
  const opacity = OPACITY_BY_ZOOM[zoom];
  if (!opacity) return;

  const { unprojectPoint } = createProjection(zoom);
  const [left, top] = [x * TILE_POINTS, y * TILE_POINTS];
  const pixels = new Uint8ClampedArray(TILE_POINTS ** 2 * 4);
  for (let row = 0; row < TILE_POINTS; row++) {
    for (let column = 0; column < TILE_POINTS; column++) {
      const shading = sampleShading(unprojectPoint([left + column + 0.5, top + row + 0.5]));
      const { rgb, gain } = shading < 0 ? theme.reliefShadow : theme.reliefHighlight;
      const alpha = (Math.abs(shading) - NOISE_THRESHOLD) * gain * opacity;
      pixels.set([...rgb, alpha], (row * TILE_POINTS + column) * 4);
    }
  }
  const canvas = createCanvas(TILE_POINTS, TILE_POINTS);
  canvas.getContext('2d').putImageData(new ImageData(pixels, TILE_POINTS, TILE_POINTS), 0, 0);
  context.drawImage(canvas, left, top);
}
