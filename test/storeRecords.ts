import type { Store } from '@/data/api/schema';

export function buildDailyHours(open: string, close: string, days = [0, 1, 2, 3, 4, 5, 6]) {
  return days.map(day => ({ day, open, close }));
}

export function buildStore(overrides: Partial<Store> = {}): Store {
  return {
    id: 'abdali',
    name: { en: 'Abdali Store', ar: 'معرض العبدلي' },
    city: { en: 'Amman', ar: 'عمّان' },
    address: { en: 'Abdali Boulevard', ar: 'بوليفارد العبدلي' },
    lat: 31.964,
    lng: 35.9065,
    facilities: ['esim', 'device_repair'],
    utcOffsetMinutes: 180,
    hours: buildDailyHours('10:00', '22:00'),
    specialHours: [],
    ...overrides,
  };
}

export const STORES = [
  buildStore({
    id: 'sweifieh',
    name: { en: 'Sweifieh Store', ar: 'معرض الصويفية' },
    address: { en: 'Wakalat Street', ar: 'شارع الوكالات' },
    lat: 31.957,
    lng: 35.861,
    facilities: ['esim'],
    hours: buildDailyHours('09:00', '17:00', [0, 1, 2, 3, 4]),
  }),
  buildStore({
    id: 'husn',
    name: { en: 'Al-Husn Store', ar: 'معرض الحصن' },
    city: { en: 'Irbid', ar: 'إربد' },
    address: { en: '36th Street', ar: 'شارع 36' },
    lat: 32.4875,
    lng: 35.881,
    facilities: [],
  }),
  buildStore({ phone: '+96265000101' }),
  buildStore({
    id: 'airport',
    name: { en: 'Queen Alia Airport Store', ar: 'معرض مطار الملكة علياء' },
    address: { en: 'Arrivals hall', ar: 'قاعة القادمين' },
    lat: 31.7225,
    lng: 35.9875,
    facilities: ['esim'],
    hours: buildDailyHours('00:00', '24:00'),
  }),
];

/** 0.5 km from the Sweifieh store. */
export const USER_POSITION = { lat: 31.9615, lng: 35.861 };
