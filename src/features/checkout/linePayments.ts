import { describeError, isRefusal } from '@/data/api/errors';
import type { Line, PaymentIntent, Quote } from '@/data/api/schema';
import { createAttempt, findOpenAttempt, type PaymentAttempt } from '@/data/paymentAttempts';
import { cancelPayment, sendPayment } from '@/data/queries/payments';
import type { CardPage } from '@/device/adapters';

export interface LinePayment {
  line: Line;
  intent: PaymentIntent;
  quote: Quote;
}

/** Without an attempt, nothing was charged: the server refused the payment, or it was not sent. */
export interface LinePaymentResult {
  line: Line;
  totalFils: number;
  attempt?: PaymentAttempt;
  refusalMessage?: string;
}

type SendOutcome = Pick<LinePaymentResult, 'attempt' | 'refusalMessage'> & { stopsBatch?: boolean };

/**
 * Sends the payments in sequence, because only one card page can be open. An unfinished card page
 * or a lost response leaves the remaining payments unsent.
 */
export async function sendLinePayments(payments: LinePayment[], cardPage: CardPage) {
  const results: LinePaymentResult[] = [];
  let isStopped = false;
  for (const payment of payments) {
    const { stopsBatch, ...outcome }: SendOutcome = isStopped
      ? {}
      : await sendLinePayment(payment, cardPage);
    if (stopsBatch) isStopped = true;
    results.push({ line: payment.line, totalFils: payment.quote.totalFils, ...outcome });
  }
  return results;
}

async function sendLinePayment(
  { intent, quote }: LinePayment,
  cardPage: CardPage,
): Promise<SendOutcome> {
  const openAttempt = findOpenAttempt(intent, quote.targetMsisdn);
  if (openAttempt) return { attempt: openAttempt };

  const attempt = createAttempt(intent, quote);
  let isAccepted = false;
  try {
    const { id, actionUrl } = await sendPayment(attempt);
    isAccepted = true;
    if (!actionUrl) return { attempt };

    const pageOutcome = await cardPage.openPage(actionUrl);
    if (pageOutcome === 'dismissed') await cancelPayment(attempt.idempotencyKey, id);
    return { attempt, stopsBatch: pageOutcome !== 'completed' };
  } catch (error) {
    if (!isAccepted && isRefusal(error)) return { refusalMessage: describeError(error) };
    return { attempt, stopsBatch: true };
  }
}
