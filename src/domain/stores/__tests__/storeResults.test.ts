import { STORES, USER_POSITION } from '@test/storeRecords';
import { getDistanceKm, type Coordinates } from '../coordinates';
import { buildStoreIndex } from '../storeIndex';
import { findStores, type StoreFilters } from '../storeResults';

const SATURDAY_NOON = new Date('2027-01-09T09:00:00Z');
const SATURDAY_NIGHT = new Date('2027-01-09T20:00:00Z');

interface FindOptions {
  position?: Coordinates;
  now?: Date;
  language?: 'ar' | 'en';
}

function findStoreIds(
  filters: StoreFilters,
  { position, now = SATURDAY_NOON, language = 'en' }: FindOptions = {},
) {
  const results = findStores(buildStoreIndex(STORES, language), filters, position, now);
  return {
    matches: results.matches.map(result => result.store.id),
    openingNext: results.openingNext.map(result => result.store.id),
  };
}

it('measures the distance from Amman to Aqaba', () => {
  const distanceKm = getDistanceKm({ lat: 31.9539, lng: 35.9106 }, { lat: 29.5321, lng: 35.0063 });

  expect(distanceKm).toBeCloseTo(283, 0);
});

it('sorts by distance from a position', () => {
  const { matches } = findStoreIds({}, { position: USER_POSITION });

  expect(matches).toEqual(['sweifieh', 'abdali', 'airport', 'husn']);
});

it('sorts English names without a leading "Al-"', () => {
  const names = ['Al-Husn', 'Downtown', 'Irbid', 'Al al-Bayt'];
  const stores = names.map(name => ({ ...STORES[0]!, name: { en: name, ar: name } }));

  const actual = buildStoreIndex(stores, 'en').map(({ store }) => store.name.en);

  expect(actual).toEqual(['Al al-Bayt', 'Downtown', 'Al-Husn', 'Irbid']);
});

it('sorts Arabic names without a leading "معرض" or "ال"', () => {
  const names = ['معرض العبدلي', 'معرض خلدا', 'زاوية صلة', 'معرض إربد'];
  const stores = names.map(name => ({ ...STORES[0]!, name: { en: name, ar: name } }));

  const actual = buildStoreIndex(stores, 'ar').map(({ store }) => store.name.ar);

  expect(actual).toEqual(['معرض إربد', 'معرض خلدا', 'زاوية صلة', 'معرض العبدلي']);
});

it.each([
  [' ABDALI ', ['abdali']],
  ['wakalat', ['sweifieh']],
  ['irbid branch', ['husn']],
  ['اربد', ['husn']],
  ['فرع الصويفيه', ['sweifieh']],
  ['بالمطار', ['airport']],
  ['شارع ٣٦', ['husn']],
  ['amman boul', ['abdali']],
  ['aqaba', []],
])('finds "%s"', (query, expected) => {
  expect(findStoreIds({ query }).matches).toEqual(expected);
});

it.each<[StoreFilters, string[]]>([
  [{ openAt: 'now' }, ['abdali', 'husn', 'airport']],
  [{ openAt: { date: '2027-01-10', time: '09:30' } }, ['airport', 'sweifieh']],
  [{ city: 'Irbid' }, ['husn']],
  [{ facilities: ['esim', 'device_repair'] }, ['abdali']],
  [{ storeIds: ['airport'] }, ['airport']],
])('filters by %j', (filters, expected) => {
  expect(findStoreIds(filters).matches).toEqual(expected);
});

it('lists the nearby stores that open first when only a distant one is open', () => {
  const actual = findStoreIds({ openAt: 'now' }, { position: USER_POSITION, now: SATURDAY_NIGHT });

  expect(actual).toEqual({ matches: ['airport'], openingNext: ['sweifieh', 'abdali'] });
});

it('lists no store as opening next while a nearby one is open', () => {
  expect(findStoreIds({}, { position: USER_POSITION }).openingNext).toEqual([]);
});

it('lists only stores with the chosen facilities as opening next', () => {
  const filters: StoreFilters = { openAt: 'now', facilities: ['device_repair'] };

  expect(findStoreIds(filters, { now: SATURDAY_NIGHT }).openingNext).toEqual(['abdali']);
});
