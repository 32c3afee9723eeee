import type { LocationAccess, LocationProvider } from '@/device/location';
import type { Coordinates } from '@/domain/stores/coordinates';

/** A phone whose user grants every request for access. */
export function createFakeLocation(
  access: LocationAccess = 'requestable',
  position: Coordinates | null = null,
): LocationProvider {
  return {
    getAccess: async () => access,
    requestAccess: jest.fn(async () => void (access = 'granted')),
    getPosition: jest.fn(async () => position),
  };
}
