import { RECHARGE_LIMITS } from '../money/amountSchema';
import { countDaysUntil, type DateInput } from '../time/calendar';

const RENEWAL_WINDOW_DAYS = 3;

interface RenewableLine {
  status: string;
  expiryDate?: string;
  planPriceFils: number;
  balanceFils: number;
  deferredDebtFils: number;
  payLaterEligible: boolean;
}

/** How a line can renew, or why it cannot. */
export type RenewalOption = 'balance' | 'pay_later' | 'suspended' | 'in_debt' | 'ineligible';

/** Selects the option to offer. The server's quote decides whether it holds. */
export function getRenewalOption(line: RenewableLine): RenewalOption {
  if (line.status === 'suspended') return 'suspended';
  if (line.balanceFils >= line.planPriceFils) return 'balance';
  if (line.deferredDebtFils > 0) return 'in_debt';
  return line.payLaterEligible ? 'pay_later' : 'ineligible';
}

/** The smallest valid recharge that repays the debt and then covers `priceFils`. */
export function getShortfallRechargeFils(
  line: RenewableLine,
  priceFils = line.planPriceFils,
): number {
  const { minFils, stepFils, maxFils } = RECHARGE_LIMITS;
  const shortfallFils = Math.max(priceFils + line.deferredDebtFils - line.balanceFils, minFils);
  return Math.min(Math.ceil(shortfallFils / stepFils) * stepFils, maxFils);
}

export function isDueForRenewal(line: RenewableLine, now: DateInput): boolean {
  if (!line.expiryDate || line.status === 'suspended') return false;
  return countDaysUntil(line.expiryDate, now) <= RENEWAL_WINDOW_DAYS;
}
