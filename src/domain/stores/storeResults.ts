import { getDistanceKm, type Coordinates } from './coordinates';
import { getOpeningStatus, type OpeningStatus } from './openingHours';
import { toInstant, type LocalTime } from './schedule';
import { parseSearchTerms, type StoreIndex, type StoreRecord } from './storeIndex';

/** A store is nearby when it is at most this much farther than the nearest match. */
const NEARBY_MARGIN_KM = 10;
const OPENING_NEXT_COUNT = 3;

export interface StoreFilters {
  query?: string;
  openAt?: 'now' | LocalTime;
  /** The English name. */
  city?: string;
  /** A store must have all of them. */
  facilities?: string[];
  storeIds?: string[];
}

export interface StoreResult {
  store: StoreRecord;
  /** At the time that the filters chose, and otherwise now. */
  status: OpeningStatus;
  distanceKm?: number;
}

export interface StoreResults {
  /** Nearest first with a position, and otherwise alphabetical. */
  matches: StoreResult[];
  /** When nothing nearby is open, the nearby stores that open first. */
  openingNext: StoreResult[];
}

export function findStores(
  index: StoreIndex,
  { query = '', openAt, city, facilities = [], storeIds }: StoreFilters,
  position: Coordinates | undefined,
  now: Date,
): StoreResults {
  const terms = parseSearchTerms(query);
  const candidates = index
    .filter(
      ({ store, searchText }) =>
        terms.every(term => searchText.includes(term)) &&
        facilities.every(facility => store.facilities.includes(facility)) &&
        (!city || store.city.en === city) &&
        (!storeIds || storeIds.includes(store.id)),
    )
    .map(({ store }) => ({
      store,
      status: getOpeningStatus(store, typeof openAt === 'object' ? toInstant(store, openAt) : now),
      distanceKm: position && getDistanceKm(position, store),
    }))
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));

  // A short, unfiltered list already shows when each of its stores opens.
  const needsOpeningNext = openAt ? openAt === 'now' : candidates.length > OPENING_NEXT_COUNT;
  return {
    matches: openAt ? candidates.filter(result => result.status.isOpen) : candidates,
    openingNext: needsOpeningNext ? listOpeningNext(candidates) : [],
  };
}

function listOpeningNext(candidates: StoreResult[]): StoreResult[] {
  const maxDistanceKm = (candidates[0]?.distanceKm ?? 0) + NEARBY_MARGIN_KM;
  const nearby = candidates.filter(({ distanceKm = 0 }) => distanceKm <= maxDistanceKm);
  if (nearby.some(result => result.status.isOpen)) return [];
  return nearby
    .filter(result => result.status.nextTransitionAt)
    .sort(
      (first, second) =>
        Number(first.status.nextTransitionAt) - Number(second.status.nextTransitionAt),
    )
    .slice(0, OPENING_NEXT_COUNT);
}
