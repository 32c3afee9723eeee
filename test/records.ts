import type { Authentication, Home, Line, SavedCard, Transaction } from '@/data/api/schema';

const CREATED_AT = '2027-01-09T09:00:00Z';

export const AUTHENTICATION: Authentication = {
  token: 'token-1',
  user: {
    id: 'user-1',
    authSubject: 'name@example.com',
    language: 'en',
    biometricEnabled: false,
    createdAt: CREATED_AT,
  },
};

export const SAVED_CARD: SavedCard = {
  id: 'card-1',
  userId: 'user-1',
  brand: 'Visa',
  last4: '4242',
  expiry: '08/29',
  expired: false,
  isDefault: true,
};

export function buildLine(overrides: Partial<Line> = {}): Line {
  return {
    id: 'line-1',
    userId: 'user-1',
    subscriptionId: 'subscription-1',
    msisdn: '790000101',
    nickname: 'My line',
    type: 'prepaid',
    status: 'active',
    planName: { en: 'Lamma 5', ar: 'لمّة 5' },
    planPriceFils: 5000,
    planPeriodDays: 30,
    expiryDate: '2027-01-21',
    balanceFils: 7250,
    amountDueFils: 0,
    overdue: false,
    partPaid: false,
    deferredDebtFils: 0,
    payLaterEligible: true,
    units: [
      {
        lineId: 'line-1',
        kind: 'data',
        unit: 'MB',
        unlimited: false,
        remaining: 5120,
        total: 8192,
      },
      { lineId: 'line-1', kind: 'minutes', unit: 'min', unlimited: true, remaining: 0, total: 0 },
      { lineId: 'line-1', kind: 'sms', unit: 'msg', unlimited: false, remaining: 0, total: 0 },
    ],
    dataUsageRateMB: 0,
    lastSync: CREATED_AT,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    lines: [buildLine()],
    totalDueFils: 0,
    recentTransactions: [],
    unreadNotificationCount: 0,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 'transaction-1',
    reference: 'SL-7K2M-9QX4',
    lineId: 'line-1',
    type: 'recharge',
    status: 'succeeded',
    method: 'card',
    targetMsisdn: '790000101',
    amountFils: 5000,
    feeFils: 0,
    paidByUser: true,
    repeatable: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
