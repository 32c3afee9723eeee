import { findStores } from '@/domain/stores/storeResults';
import { useStatusTime } from './useStatusTime';
import { useStoreIndex } from './useStoreIndex';
import { useUserLocation } from './useUserLocation';

/** Undefined without a position or an open store. It never prompts for permission. */
export function useNearestOpenStore() {
  const { index } = useStoreIndex();
  const { position } = useUserLocation();
  const now = useStatusTime();
  const [nearest] = findStores(index, { openAt: 'now' }, position, now).matches;
  if (nearest?.distanceKm === undefined) return undefined;
  return { store: nearest.store, distanceKm: nearest.distanceKm };
}
