import type { Home, Line, PaymentIntent } from '@/data/api/schema';
import { isBilled } from '@/domain/lines/lineType';
import { DEFAULT_RECHARGE_FILS } from '@/domain/money/amountSchema';

export interface CommandTarget {
  payment?: Omit<PaymentIntent, 'method'>;
  /** Opens when there is no payment to confirm. */
  formRoute: string;
}

/** Recharges the first line with a balance, by its recent card recharge's amount or the default. */
export function resolveRechargeCommand(home: Home, activeLine: Line | undefined): CommandTarget {
  const formRoute = '/recharge';
  const line = listActiveFirst(home, activeLine).find(({ type }) => !isBilled(type));
  if (!line) return { formRoute };

  const lastRecharge = home.recentTransactions.find(
    ({ type, lineId, repeatable }) => type === 'recharge' && lineId === line.id && repeatable,
  );
  const amountFils = lastRecharge?.amountFils ?? DEFAULT_RECHARGE_FILS;
  return { formRoute, payment: { type: 'recharge', lineId: line.id, amountFils } };
}

/** Pays the first billed line that has an amount due. */
export function resolveBillCommand(home: Home, activeLine: Line | undefined): CommandTarget {
  const billedLines = listActiveFirst(home, activeLine).filter(({ type }) => isBilled(type));
  const dueLine = billedLines.find(line => line.amountDueFils > 0);
  return {
    formRoute: billedLines[0] ? `/pay-bill?lineId=${billedLines[0].id}` : '/pay-bill',
    payment: dueLine && { type: 'bill_payment', lineId: dueLine.id },
  };
}

function listActiveFirst({ lines }: Home, activeLine: Line | undefined): Line[] {
  return activeLine ? [activeLine, ...lines] : lines;
}
