import type { LocationProvider } from '@/device/location';
import type { Coordinates } from '@/domain/stores/coordinates';
import { showSystemDialog } from './systemDialog';

const ACCESS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'denied' } as const;

function getPosition() {
  return new Promise<Coordinates | null>(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: 10_000, maximumAge: 120_000 },
    ),
  );
}

export const location: LocationProvider = {
  async getAccess() {
    if (!navigator.geolocation) return 'servicesOff';
    return ACCESS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state];
  },
  async requestAccess(access) {
    // A browser prompts on the first request for a position.
    if (access === 'requestable') await getPosition();
    else await showSystemDialog("Allow location in the browser's site settings", ['Done']);
  },
  getPosition,
};
