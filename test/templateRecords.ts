import type { PaymentIntent, VoiceShortcut } from '@/data/api/schema';
import { FakeServer } from './fakeServer';
import { buildTransaction } from './records';

export const TEMPLATE_INTENT: PaymentIntent = {
  type: 'recharge',
  targetMsisdn: '790000101',
  amountFils: 3000,
  method: 'card',
  savedCardId: 'card-1',
};

export function buildTemplate(overrides: Partial<VoiceShortcut> = {}): VoiceShortcut {
  return {
    id: 'template-1',
    phrase: 'Top-up',
    transactionTemplate: TEMPLATE_INTENT,
    transaction: buildTransaction({
      amountFils: 3000,
      repeatable: true,
      repeatIntent: TEMPLATE_INTENT,
    }),
    ...overrides,
  };
}

export function createTemplateServer(template = buildTemplate()) {
  const server = new FakeServer();
  server.setResponse('get', '/v1/voice-shortcuts', () => [template]);
  server.setResponse('get', '/v1/voice-shortcuts/{id}', () => template);
  server.setResponse('patch', '/v1/voice-shortcuts/{id}', () => template);
  server.setResponse('get', '/v1/transactions/{id}', () => template.transaction);
  return server;
}
