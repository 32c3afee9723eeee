import { toRadians, type Coordinates } from './coordinates';

/** The side of a tile on screen. The world is 2^zoom tiles wide. */
export const TILE_POINTS = 256;

const FIT_PADDING_POINTS = 32;

export interface Camera extends Coordinates {
  zoom: number;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  bounds: Record<'west' | 'south' | 'east' | 'north', number>;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The insets are the parts of the map that other views cover. */
export interface Viewport extends MapSize {
  topInset: number;
  bottomInset: number;
}

// Web Mercator's vertical axis, in units as long as a degree of longitude.
const projectLatitude = (lat: number) => (Math.asinh(Math.tan(toRadians(lat))) * 180) / Math.PI;
const unprojectLatitude = (y: number) => (Math.atan(Math.sinh(toRadians(y))) * 180) / Math.PI;

function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_POINTS * 2 ** zoom);
}

/** The zoom at which `degrees` of longitude span `points`. */
export function getZoomForSpan(degrees: number, points: number): number {
  return Math.log2((360 * points) / (TILE_POINTS * degrees));
}

export function getVisibleBounds({ lat, lng, zoom }: Camera, { width, height }: MapSize) {
  const halfWidth = (width / 2) * getDegreesPerPoint(zoom);
  const halfHeight = (height / 2) * getDegreesPerPoint(zoom);
  return {
    west: lng - halfWidth,
    south: unprojectLatitude(projectLatitude(lat) - halfHeight),
    east: lng + halfWidth,
    north: unprojectLatitude(projectLatitude(lat) + halfHeight),
  };
}

export function isWithinLimits({ lat, lng }: Coordinates, { bounds }: CameraLimits): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns a camera over the nearest edge when the mapped area has left the view. */
export function getCameraCorrection(
  camera: Camera,
  size: MapSize,
  { bounds }: CameraLimits,
): Camera | undefined {
  const { west, south, east, north } = getVisibleBounds(camera, size);
  if (west < bounds.east && east > bounds.west && south < bounds.north && north > bounds.south) {
    return undefined;
  }
  return {
    lat: clampValue(camera.lat, bounds.south, bounds.north),
    lng: clampValue(camera.lng, bounds.west, bounds.east),
    zoom: camera.zoom,
  };
}

/** Centres `points`, of which there is at least one, in the uncovered part of the viewport. */
export function fitCamera(points: Coordinates[], viewport: Viewport, limits: CameraLimits): Camera {
  const { width, height, topInset, bottomInset } = viewport;
  const horizontal = fitAxis(
    points.map(point => point.lng),
    width,
  );
  const vertical = fitAxis(
    points.map(point => projectLatitude(point.lat)),
    height - topInset - bottomInset,
  );
  // Raster tiles are sharp only at whole zooms.
  const fittingZoom = Math.floor(Math.min(horizontal.zoom, vertical.zoom));
  const zoom = clampValue(fittingZoom, limits.minZoom, limits.maxZoom);
  const insetOffset = ((topInset - bottomInset) / 2) * getDegreesPerPoint(zoom);
  return { lat: unprojectLatitude(vertical.center + insetOffset), lng: horizontal.center, zoom };
}

function fitAxis(values: number[], lengthPoints: number) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const availablePoints = Math.max(lengthPoints - 2 * FIT_PADDING_POINTS, 1);
  return { center: (min + max) / 2, zoom: getZoomForSpan(max - min, availablePoints) };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
