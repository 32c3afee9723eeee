import type { Page } from '@playwright/test';

import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { callControl, createSubscriber, PLANS, type SubscriptionSpec } from './control';
import { getVisibleText, tapButton } from './steps';

export const WORK_LINE: SubscriptionSpec = { planCode: PLANS.postpaid, nickname: 'Work' };

interface InvoiceSpec {
  amountFils?: number;
  itemCodes?: string[];
  monthsAgo?: number;
  daysUntilDue?: number;
  hasPdf?: boolean;
}

export function createInvoice(msisdn: string, spec: InvoiceSpec) {
  return callControl<{ id: string; number: string }>('/invoices', { msisdn, ...spec });
}

export function payAtStore(msisdn: string, amountFils: number) {
  return callControl('/external-payments', { msisdn, amountFils });
}

/** A subscriber whose postpaid line has one unpaid invoice, of 32.850 JOD unless `spec` differs. */
export async function createBilledSubscriber(spec: InvoiceSpec = {}, cardNumbers?: string[]) {
  const subscriber = await createSubscriber([WORK_LINE], cardNumbers);
  const { msisdn } = subscriber.lines[0]!;
  const invoice = await createInvoice(msisdn, { amountFils: 32_850, ...spec });
  return { subscriber, msisdn, invoice, invoicePath: `/invoices/${invoice.id}` };
}

/** A subscriber with an active prepaid line, and 32.850 and 24.360 JOD due on two others. */
export async function createSubscriberWithTwoBills(cardNumbers?: string[]) {
  const subscriber = await createSubscriber(
    [{ balanceFils: 7250 }, WORK_LINE, { planCode: PLANS.fiber, nickname: 'Home fiber' }],
    cardNumbers,
  );
  await createInvoice(subscriber.lines[1]!.msisdn, { amountFils: 32_850 });
  await createInvoice(subscriber.lines[2]!.msisdn, { amountFils: 24_360, daysUntilDue: -3 });
  return subscriber;
}

export function tapPay(page: Page, amountFils: number) {
  return tapButton(page, t('bills.payAmount', { amount: formatJod(amountFils) }));
}

/** From Bills or an invoice, opens the payment form for the full amount. */
export async function openPaymentForm(page: Page, amountFils: number) {
  await tapPay(page, amountFils);
  await getVisibleText(page, t('checkout.payWith')).waitFor();
}
