import { TRANSACTION_ICONS } from '@/components/transactions/transactionLabels';
import type { MonthTotal } from '@/data/api/schema';
import { CATEGORIES, TYPES_BY_CATEGORY } from './categories';

/** The two totals. Adding them would count a recharge twice. */
export const MEASURES = ['paidFils', 'fromBalanceFils'] as const;

export type Measure = (typeof MEASURES)[number];

/** The categories with spending in a month. `monthTotal` is undefined for a month without rows. */
export function listCategoryTotals(monthTotal: MonthTotal | undefined, measure: Measure) {
  return CATEGORIES.map(category => {
    const types = TYPES_BY_CATEGORY[category];
    const fils = (monthTotal?.types ?? [])
      .filter(total => types.some(type => type === total.type))
      .reduce((sum, total) => sum + total[measure], 0);
    // Renewals share their icon's tone with bills. They never share a column with recharges.
    const { tone } = TRANSACTION_ICONS[category === 'renewals' ? 'recharge' : types[0]];
    return { category, fils, tone };
  }).filter(total => total.fils > 0);
}
