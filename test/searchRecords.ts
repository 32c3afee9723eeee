import type { Faq, Line } from '@/data/api/schema';
import { buildInvoice } from './invoiceRecords';
import { createOrderServer } from './orderRecords';
import { buildStore } from './storeRecords';

function buildFaq(id: string, category: string, question: string, actionKey?: string): Faq {
  const answer = { en: `The answer to ${id}.`, ar: 'الإجابة.' };
  return {
    id,
    category,
    question: { en: question, ar: question },
    answer,
    actionKey,
    keywords: [],
  };
}

const FAQS = [
  buildFaq('link_line', 'account', 'How do I link a line?', 'add_line'),
  buildFaq('line_limit', 'account', 'How many lines can I have?', 'removed_action'),
  buildFaq('bill_high', 'bills', 'Why is my bill higher than usual?', 'view_bills'),
  buildFaq('points', 'loyalty', 'How do I earn points?'),
];

/** A fake server with a few items of every searchable kind. */
export function createSearchServer(lines?: Line[]) {
  const server = createOrderServer(lines);
  server.setResponse('get', '/v1/catalog/faqs', () => FAQS);
  server.setResponse('get', '/v1/catalog/stores', () => [buildStore()]);
  server.setResponse('get', '/v1/lines/{id}/invoices', () => [buildInvoice()]);
  return server;
}
