import { z } from 'zod';

import { extractDigits } from '../text/digits';
import { parseAmountFils } from './amount';

export interface AmountLimits {
  minFils: number;
  maxFils: number;
  stepFils: number;
}

export type AmountIssue = 'format' | 'range' | 'step';

export const RECHARGE_LIMITS: AmountLimits = { minFils: 500, maxFils: 200_000, stepFils: 500 };
export const DEFAULT_RECHARGE_FILS = 5000;

/** Converts typed text to fils. The message of each issue is an AmountIssue. */
export function createAmountSchema({ minFils, maxFils, stepFils }: AmountLimits) {
  return z
    .string()
    .transform(parseAmountFils)
    .pipe(
      z.number('format').min(minFils, 'range').max(maxFils, 'range').multipleOf(stepFils, 'step'),
    );
}

export const VOUCHER_LENGTH = 14;

export const voucherCodeSchema = z.string().overwrite(extractDigits).length(VOUCHER_LENGTH);

/** Returns the next valid amount above (1) or below (-1) fils. */
export function stepAmount(fils: number, direction: 1 | -1, limits: AmountLimits): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const steppedFils = (round(fils / limits.stepFils) + direction) * limits.stepFils;
  return Math.min(Math.max(steppedFils, limits.minFils), limits.maxFils);
}
