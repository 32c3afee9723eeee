import { useQuery } from '@tanstack/react-query';

import { publicQueryClient } from '@/data/queryClients';
import { useDevice } from '@/device/adapters';
import type { LocationAccess } from '@/device/location';
import type { Coordinates } from '@/domain/stores/coordinates';

export interface UserLocation {
  status: Exclude<LocationAccess, 'granted'> | 'checking' | 'locating' | 'located' | 'noFix';
  position?: Coordinates;
  /** Prompts, opens Settings or looks for a new fix, as the status requires. */
  requestPosition: () => Promise<void>;
}

/** Reads the position without prompting. It stays in memory, and is never stored or sent. */
export function useUserLocation(): UserLocation {
  const { location } = useDevice();
  // With a staleTime of 0, returning from Settings checks the access again.
  const { data: access, refetch: refetchAccess } = useQuery(
    { queryKey: ['location', 'access'], queryFn: () => location.getAccess(), staleTime: 0 },
    publicQueryClient,
  );
  const {
    data: position,
    isFetching,
    refetch: refetchPosition,
  } = useQuery(
    {
      queryKey: ['location', 'position'],
      queryFn: () => location.getPosition(),
      enabled: access === 'granted',
    },
    publicQueryClient,
  );

  async function requestPosition() {
    if (access === 'granted') await refetchPosition();
    else if (access) await location.requestAccess(access);
    await refetchAccess();
  }

  if (access !== 'granted') return { status: access ?? 'checking', requestPosition };
  if (position) return { status: 'located', position, requestPosition };
  return { status: isFetching ? 'locating' : 'noFix', requestPosition };
}
