import { fitCamera, getCameraCorrection, getVisibleBounds } from '../camera';

const LIMITS = { minZoom: 6, maxZoom: 12, bounds: { west: 34, south: 29, east: 39, north: 33 } };
const VIEWPORT = { width: 390, height: 800, topInset: 0, bottomInset: 0 };
const IRBID = { lat: 32.55, lng: 35.85 };
const AQABA = { lat: 29.53, lng: 35 };

it('shows a single point at the last zoom', () => {
  expect(fitCamera([IRBID], VIEWPORT, LIMITS)).toEqual({
    lat: expect.closeTo(32.55),
    lng: 35.85,
    zoom: 12,
  });
});

it('fits points into the part of the map that the sheet does not cover', () => {
  const camera = fitCamera([IRBID, AQABA], { ...VIEWPORT, bottomInset: 400 }, LIMITS);

  expect(camera.zoom).toBe(7);
  expect(camera.lat).toBeLessThan(AQABA.lat);
  expect(getVisibleBounds(camera, VIEWPORT).north).toBeGreaterThan(IRBID.lat);
});

it('does not correct a camera that still shows the mapped area', () => {
  expect(getCameraCorrection({ lat: 28, lng: 35, zoom: 7 }, VIEWPORT, LIMITS)).toBeUndefined();
});
