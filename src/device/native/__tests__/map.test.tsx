import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { publicQueryClient } from '@/data/queryClients';
import type { TileMapProps } from '../../map';
import { map } from '../map';
import { toRegion } from '../mapRegion';
import { prepareTileDirectory } from '../tileDirectory';

const mockAnimateToRegion = jest.fn();

jest.mock('../tileDirectory', () => ({ prepareTileDirectory: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: (props: object) => <View {...props} />,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

const SIZE = { width: 390, height: 780 };
const AMMAN = { lat: 31.95, lng: 35.91, zoom: 11 };

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderMap({
  isReady = true,
  ...overrides
}: Partial<TileMapProps> & { isReady?: boolean } = {}) {
  const props: TileMapProps = {
    size: SIZE,
    camera: AMMAN,
    themeName: 'dark',
    markers: [],
    onCameraChange: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<map.TileMap {...props} />);
  await advanceTime(50);
  if (isReady) fireEvent(screen.getByTestId('map'), 'mapReady');
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  publicQueryClient.clear();
  jest.mocked(prepareTileDirectory).mockResolvedValue('file:///Sila%20Dev/map-tiles');
});

it('is unavailable on Android without a Maps key', () => {
  expect(map.isAvailable()).toBe(false);
});

it('is available on iOS without a key', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(map.isAvailable()).toBe(true);
});

it("shows only the theme's bundled tiles", async () => {
  await renderMap();

  expect(screen.getByTestId('map').props.mapType).toBe('none');
  expect(screen.getByTestId('tiles').props).toMatchObject({
    offlineMode: true,
    tileCachePath: '/Sila Dev/map-tiles/dark',
  });
});

it('reports the camera of a new region', async () => {
  const { onCameraChange } = await renderMap();

  fireEvent(
    screen.getByTestId('map'),
    'regionChangeComplete',
    toRegion({ ...AMMAN, zoom: 9 }, SIZE),
  );

  expect(onCameraChange).toHaveBeenCalledWith({ ...AMMAN, zoom: expect.closeTo(9) });
});

it('moves to a new camera', async () => {
  const props = await renderMap();

  screen.rerender(<map.TileMap {...props} camera={{ ...AMMAN, lat: 29.53 }} />);

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 29.53 }),
  );
});

it('returns to the mapped area after a pan beyond it', async () => {
  await renderMap();

  fireEvent(
    screen.getByTestId('map'),
    'regionChangeComplete',
    toRegion({ ...AMMAN, lng: 50 }, SIZE),
  );

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ longitude: 39.4 }),
  );
});

it('reports a press on a marker', async () => {
  const onPress = jest.fn();
  await renderMap({
    markers: [{ ...AMMAN, key: 'abdali', label: 'Abdali', content: null, zIndex: 0, onPress }],
  });

  fireEvent.press(screen.getByLabelText('Abdali'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  [1, false],
  [0, true],
])('reports %d load errors after 8 seconds when isReady is %s', async (expectedCount, isReady) => {
  const { onLoadError } = await renderMap({ isReady });

  await advanceTime(8000);

  expect(onLoadError).toHaveBeenCalledTimes(expectedCount);
});

it('reports a load error when the tiles cannot be copied', async () => {
  jest.mocked(prepareTileDirectory).mockRejectedValue(new Error('No space left'));
  const { onLoadError } = await renderMap();

  await advanceTime(2000);

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
