import type { Line } from '@/data/api/schema';
import { buildLine } from '@test/records';
import { getRenewalOption, getShortfallRechargeFils, isDueForRenewal } from '../renewal';

it.each<[Partial<Line>, string]>([
  [{ balanceFils: 5000 }, 'balance'],
  [{ balanceFils: 4999 }, 'pay_later'],
  [{ balanceFils: 2000, deferredDebtFils: 1 }, 'in_debt'],
  [{ balanceFils: 2000, payLaterEligible: false }, 'ineligible'],
  [{ balanceFils: 9000, status: 'suspended' }, 'suspended'],
])('for a 5 JOD plan and %j, the renewal option is %s', (overrides, expected) => {
  expect(getRenewalOption(buildLine(overrides))).toBe(expected);
});

it.each([
  [{ balanceFils: 2000 }, 3000],
  [{ balanceFils: 1999 }, 3500],
  [{ balanceFils: 4999 }, 500],
  [{ balanceFils: 2000, deferredDebtFils: 5000 }, 8000],
  [{ balanceFils: 0, deferredDebtFils: 300_000 }, 200_000],
])('for a 5 JOD plan and %j, the suggested recharge is %d fils', (overrides, expected) => {
  expect(getShortfallRechargeFils(buildLine(overrides))).toBe(expected);
});

it.each<[Partial<Line>, boolean]>([
  [{ expiryDate: '2027-01-13' }, false],
  [{ expiryDate: '2027-01-12' }, true],
  [{ expiryDate: '2026-12-01', status: 'expired' }, true],
  [{ expiryDate: '2027-01-10', status: 'suspended' }, false],
  [{ expiryDate: undefined }, false],
])('on 9 January, isDueForRenewal for %j is %s', (overrides, expected) => {
  expect(isDueForRenewal(buildLine(overrides), '2027-01-09T09:00:00Z')).toBe(expected);
});
