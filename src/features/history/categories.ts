import type { TransactionType } from '@/data/api/schema';

/** The groups of transaction types that the type filter and the chart use. */
export const TYPES_BY_CATEGORY = {
  recharges: ['recharge'],
  bills: ['bill_payment'],
  renewals: ['renewal', 'renewal_deferred'],
  gifts: ['gift_sent', 'gift_received'],
  services: ['service_change'],
  usage: ['usage_charge'],
  refunds: ['refund'],
} satisfies Record<string, [TransactionType, ...TransactionType[]]>;

export type Category = keyof typeof TYPES_BY_CATEGORY;

export const CATEGORIES = Object.keys(TYPES_BY_CATEGORY) as Category[];
