import { buildSampleIndex } from '@test/sampleCatalog';
import type { Lexicon } from '../lexicon';
import { parseCommand } from '../parseCommand';

const LINES = [
  { msisdn: '790000101', name: 'Mama ❤️' },
  { msisdn: '790000102', name: 'Work' },
  { msisdn: '790000103', name: 'البيت' },
  { msisdn: '790000104', name: 'Router 2' },
];

let lexicon: Lexicon;

beforeAll(async () => {
  ({ lexicon } = await buildSampleIndex());
});

it.each([
  ['rechrge 5', { amountFils: 5000 }],
  ['top up 2.5jd', { amountFils: 2500 }],
  ['اشحن ٣٫٥ دنانير', { amountFils: 3500 }],
  ['بدي اشحن بخمس ليرات', { amountFils: 5000 }],
  ['sha7en 10', { amountFils: 10_000 }],
  ['recharge 079 123 4567 5', { amountFils: 5000, msisdn: '791234567' }],
  ['recharge 7 +962791234567', { amountFils: 7000, msisdn: '791234567' }],
  ['recharge mama', { msisdn: '790000101' }],
  ['recharge router 2 with 3', { amountFils: 3000, msisdn: '790000104' }],
  ['اشحن دينارين للبيت', { amountFils: 2000, msisdn: '790000103' }],
])('reads "%s" as a recharge', (query, expected) => {
  expect(parseCommand(query, LINES, lexicon)).toEqual({ kind: 'recharge', ...expected });
});

it.each([
  ['send 2 to mama', { kind: 'creditGift', amountFils: 2000, msisdn: '790000101' }],
  ['حول رصيد ٠٧٨٠٠٠٠٢٠٥', { kind: 'creditGift', msisdn: '780000205' }],
  ['gift 500mb to work', { kind: 'dataGift', dataMB: 500, msisdn: '790000102' }],
  ['ابعت 2 جيجا', { kind: 'dataGift', dataMB: 2048 }],
])('reads "%s" as a gift', (query, expected) => {
  expect(parseCommand(query, LINES, lexicon)).toEqual(expected);
});

it.each([
  ['my balance', { subject: 'balance' }],
  ["mama's balance", { subject: 'balance', msisdn: '790000101' }],
  ['قديش ضايل نت', { subject: 'data' }],
  ['minutes left', { subject: 'minutes' }],
  ['كم باقي مسجات', { subject: 'sms' }],
  ['remaining units', { subject: 'units' }],
  ['how much do I owe', { subject: 'amountDue' }],
  ['قديش علي فاتورة', { subject: 'amountDue' }],
])('reads "%s" as a question', (query, expected) => {
  expect(parseCommand(query, LINES, lexicon)).toEqual({ kind: 'question', ...expected });
});

it.each([
  'recharge',
  'recharge 0',
  'recharge 07912',
  'recharge 1,500',
  'recharged 10 but only got 5',
  'why did my 5 JOD recharge fail',
  'balance protection',
  'balance 0791234567',
  '5 gb',
])('finds no command in "%s"', query => {
  expect(parseCommand(query, LINES, lexicon)).toBeUndefined();
});
