import { Platform } from 'react-native';

import { prepareTileDirectory } from '../tileDirectory';

const mockExistingUris = new Set<string>();
const mockCopy = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'file:///bundle', cache: 'file:///cache' },
  Directory: jest.fn((...segments) => {
    const uri = `${segments.join('/')}/`;
    return {
      uri,
      name: segments.at(-1),
      exists: mockExistingUris.has(uri),
      delete: () => mockExistingUris.delete(uri),
      rename: (name: string) => mockExistingUris.add(`file:///cache/${name}/`).delete(uri),
      copy(destination: { uri: string }) {
        mockExistingUris.add(destination.uri);
        return mockCopy(uri);
      },
    };
  }),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockExistingUris.clear();
  mockCopy.mockReset();
});

it('reads the tiles from the bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await prepareTileDirectory('v1')).toBe('file:///bundle/map-tiles');
});

it("copies each version from Android's assets once", async () => {
  await prepareTileDirectory('v1');

  expect(await prepareTileDirectory('v1')).toBe('file:///cache/map-tiles-v1');
  expect(mockCopy.mock.calls).toEqual([['asset:///map-tiles/']]);
});

it('copies again after an interrupted copy', async () => {
  mockCopy.mockRejectedValueOnce(new Error('No space left'));
  await expect(prepareTileDirectory('v1')).rejects.toThrow();

  await prepareTileDirectory('v1');

  expect(mockCopy).toHaveBeenCalledTimes(2);
});
