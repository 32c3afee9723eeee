// The development server's control API, which creates each test's own data.
import { CONSOLE_URL } from './urls';

export const TEST_CARDS = {
  approved: '4242424242424242',
  declined: '4000000000009995',
  threeDSecure: '4000000000003220',
  slow: '5555555555554444',
};

export const PLANS = {
  prepaid: 'lamma_5',
  postpaid: 'wisal_25',
  fiber: 'fiber_300',
  router: 'net_100',
};

export interface SubscriptionSpec {
  planCode?: string;
  nickname?: string;
  balanceFils?: number;
  debtFils?: number;
  suspended?: boolean;
  payLaterEligible?: boolean;
  daysUntilExpiry?: number;
}

export interface Subscriber {
  userId: string;
  email: string;
  password: string;
  token: string;
  lines: { id: string; msisdn: string }[];
}

export async function callControl<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    `${CONSOLE_URL}/control${path}`,
    body && { method: 'POST', body: JSON.stringify(body) },
  );
  if (!response.ok)
    throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export function createSubscriber(lines: SubscriptionSpec[], cardNumbers = [TEST_CARDS.approved]) {
  return callControl<Subscriber>('/subscribers', { lines, cardNumbers });
}

export async function createUnlinkedNumber(spec: SubscriptionSpec = {}) {
  return (await callControl<{ msisdn: string }>('/subscriptions', spec)).msisdn;
}

export async function createVoucher(amountFils: number) {
  return (await callControl<{ code: string }>('/vouchers', { amountFils })).code;
}

export async function readLatestCode(recipient: string) {
  const messages = await callControl<{ code?: string }[]>(`/messages?recipient=${recipient}`);
  const code = messages.find(message => message.code)?.code;
  if (!code) throw new Error(`no code was sent to ${recipient}`);
  return code;
}

export function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}
