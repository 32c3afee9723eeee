import type {
  Gift,
  GiftTariff,
  Line,
  LineDetail,
  LineService,
  Offer,
  Quote,
  Service,
} from '@/data/api/schema';
import { FakeServer } from './fakeServer';
import { buildHome, buildLine } from './records';

export const NIGHT_SERVICE: Service = {
  id: 'data_night',
  category: 'data',
  name: { en: 'Night internet', ar: 'إنترنت الليل' },
  description: { en: '30 GB after midnight.', ar: '30 جيجا بعد منتصف الليل.' },
  priceFils: 1500,
  period: 'week',
  lineTypes: ['prepaid', 'postpaid'],
  keywords: [],
};

export const PHONE_OFFER: Offer = {
  id: 'galaxy_a56',
  deviceName: { en: 'Galaxy A56', ar: 'جالاكسي A56' },
  deviceKind: 'phone',
  listPriceFils: 200_000,
  discountedPriceFils: 150_000,
  discountPct: 25,
  commitmentMonths: 12,
  postpaidOnly: true,
  validUntil: '2027-12-31',
  termsText: { en: 'One phone per line.', ar: 'هاتف واحد لكل خط.' },
  shopUrl: 'https://shop.example/?device=galaxy_a56',
  keywords: [],
};

const GIFT_TARIFFS: GiftTariff[] = [
  { giftType: 'credit', feeFils: 100 },
  { giftType: 'bill', feeFils: 0 },
  { giftType: 'subscription', feeFils: 100 },
  { giftType: 'data', feeFils: 100, dataMB: 500, priceFils: 1000, validityDays: 7 },
  { giftType: 'data', feeFils: 100, dataMB: 1024, priceFils: 1500, validityDays: 7 },
];

export function buildLineDetail(overrides: Partial<LineDetail> = {}): LineDetail {
  return { planAllowances: [], bundles: [], dailyUsage: [], services: [], ...overrides };
}

export function buildLineService(overrides: Partial<LineService> = {}): LineService {
  const { id: serviceId, name, priceFils, period } = NIGHT_SERVICE;
  return {
    lineId: 'line-1',
    serviceId,
    name,
    priceFils,
    period,
    state: 'active',
    changedAt: '2027-01-09T09:00:00Z',
    ...overrides,
  };
}

export function buildGift(overrides: Partial<Gift> = {}): Gift {
  return {
    id: 'gift-1',
    lineId: 'line-1',
    direction: 'sent',
    counterpartMsisdn: '780000204',
    giftType: 'credit',
    amountFils: 3000,
    status: 'delivered',
    createdAt: '2027-01-09T09:00:00Z',
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    type: 'renewal',
    subscriptionId: 'subscription-1',
    targetMsisdn: '790000101',
    amountFils: 5000,
    feeFils: 0,
    totalFils: 5000,
    ...overrides,
  };
}

/** A fake server with the given lines, a small catalog, and no services or gifts yet. */
export function createOrderServer(lines: Line[] = [buildLine()]): FakeServer {
  const server = new FakeServer();
  server.setResponse('get', '/v1/home', () => buildHome({ lines }));
  server.setResponse('get', '/v1/lines/{id}', () => buildLineDetail());
  server.setResponse('get', '/v1/gifts', () => ({ items: [] }));
  server.setResponse('get', '/v1/catalog/services', () => [NIGHT_SERVICE]);
  server.setResponse('get', '/v1/catalog/offers', () => [PHONE_OFFER]);
  server.setResponse('get', '/v1/catalog/gift-tariffs', () => GIFT_TARIFFS);
  server.setResponse('get', '/v1/configuration', () => ({
    shopUrl: 'https://shop.example/',
    supportPhone: '+96260000000',
    supportEmail: 'care@sila.example',
    minimumAppVersion: '0.0.0',
  }));
  return server;
}
