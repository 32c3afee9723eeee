import type { AmountLimits } from '../money/amountSchema';

const MIN_PART_PAYMENT_FILS = 500;

interface InvoiceAmounts {
  amountFils: number;
  remainingFils: number;
  pendingFils: number;
}

export function sumField<Field extends string>(records: Record<Field, number>[], field: Field) {
  return records.reduce((total, record) => total + record[field], 0);
}

export function isPartPaid({ amountFils, remainingFils }: InvoiceAmounts): boolean {
  return remainingFils > 0 && remainingFils < amountFils;
}

/** The remainders that no pending payment covers. */
export function sumPayableFils(invoices: InvoiceAmounts[]): number {
  return sumField(invoices, 'remainingFils') - sumField(invoices, 'pendingFils');
}

export function canPayPart(payableFils: number): boolean {
  return payableFils > MIN_PART_PAYMENT_FILS;
}

export function getPartPaymentLimits(payableFils: number): AmountLimits {
  return { minFils: MIN_PART_PAYMENT_FILS, maxFils: payableFils, stepFils: 1 };
}
