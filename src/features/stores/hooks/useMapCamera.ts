import { useState } from 'react';

import { TILE_MANIFEST } from '@/device/map';
import { fitCamera, isWithinLimits, type Camera, type Viewport } from '@/domain/stores/camera';
import type { Coordinates } from '@/domain/stores/coordinates';
import type { StoreLocator } from './useStoreLocator';

const NEAREST_STORE_COUNT = 5;

export type MapCamera = ReturnType<typeof useMapCamera>;

/** Fits the results when the filters change or a position arrives, but not as time passes. */
export function useMapCamera(locator: StoreLocator, viewport: Viewport) {
  const [requestedCamera, setRequestedCamera] = useState(() => fitTileBounds(viewport));
  const [visibleCamera, setVisibleCamera] = useState(requestedCamera);

  function showPoints(points: Coordinates[], minZoom = TILE_MANIFEST.minZoom) {
    const camera = fitCamera(points, viewport, { ...TILE_MANIFEST, minZoom });
    setRequestedCamera(camera);
    setVisibleCamera(camera);
  }

  const points = listPointsToFit(locator);
  const hasPoints = points.length > 0;
  const fitKey = JSON.stringify([
    locator.filters,
    !!locator.location.position,
    hasPoints,
    viewport,
  ]);
  const [previousFitKey, setPreviousFitKey] = useState('');
  if (fitKey !== previousFitKey) {
    setPreviousFitKey(fitKey);
    if (hasPoints) showPoints(points);
  }

  return { requestedCamera, visibleCamera, setVisibleCamera, showPoints };
}

function fitTileBounds(viewport: Viewport): Camera {
  const { west, south, east, north } = TILE_MANIFEST.bounds;
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return fitCamera(corners, viewport, TILE_MANIFEST);
}

function listPointsToFit({
  results,
  filters,
  location: { position },
}: StoreLocator): Coordinates[] {
  const stores = [...results.openingNext, ...results.matches].map(result => result.store);
  const hasChosenArea = filters.query !== '' || filters.city !== undefined;
  if (hasChosenArea || !position || !isWithinLimits(position, TILE_MANIFEST)) return stores;
  return stores.length > 0 ? [position, ...stores.slice(0, NEAREST_STORE_COUNT)] : [];
}
