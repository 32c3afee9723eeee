import { parseAmountFils } from '../money/amount';
import { analyzeQuery } from './analyzeQuery';
import { extractCommandArguments, type NamedLine } from './commandArguments';
import type { Lexicon } from './lexicon';
import type { Token } from './tokens';
import { toConceptTerm, type Concept } from './vocabulary/concepts';

export interface PaymentCommand {
  kind: 'recharge' | 'creditGift' | 'dataGift';
  msisdn?: string;
  amountFils?: number;
  dataMB?: number;
}

export interface Question {
  kind: 'question';
  subject: 'balance' | 'amountDue' | 'data' | 'minutes' | 'sms' | 'units';
  /** One of the user's lines. Absent for the active line. */
  msisdn?: string;
}

const MB_PER_GB = 1024;
const MIN_DATA_GIFT_MB = 100;

const GIFT_VERBS: Concept[] = ['gift', 'send', 'transfer'];
const DATA_WORDS: Concept[] = ['internet', 'gigabyte'];
const MONEY_WORDS: Concept[] = ['balance', 'money', 'dinar'];
const LINE_WORDS: Concept[] = ['line', 'number', 'phone', 'account', 'someone'];
const QUESTION_WORDS: Concept[] = ['howMuch', 'remaining'];
// The first subject that the query names wins: رصيد الدقائق asks about minutes.
const QUESTION_SUBJECTS: [Question['subject'], Concept[]][] = [
  ['minutes', ['minute', 'call']],
  ['sms', ['message']],
  ['data', [...DATA_WORDS, 'bundle']],
  ['amountDue', ['due', 'bill', 'debt']],
  ['balance', ['balance', 'money']],
  ['units', ['unit', 'remaining']],
];

/** Reads a query as a payment with its details, or as a question about a line's figures. */
export function parseCommand(
  query: string,
  lines: NamedLine[],
  lexicon: Lexicon,
): PaymentCommand | Question | undefined {
  const { msisdn, numbers, remainingText } = extractCommandArguments(query, lines);
  const tokens = analyzeQuery(remainingText, lexicon).filter(token => token.candidates.length > 0);
  const [number] = numbers;
  if (numbers.length > 1) return undefined;

  const payment = msisdn || number ? parsePayment(tokens, number) : undefined;
  if (payment) return { ...payment, msisdn };

  const isOwnLine = !msisdn || lines.some(line => line.msisdn === msisdn);
  const subject = isOwnLine && !number ? findQuestionSubject(tokens) : undefined;
  return subject && { kind: 'question', subject, msisdn };
}

function parsePayment(tokens: Token[], number: string | undefined): PaymentCommand | undefined {
  const amountFils = parseAmountFils(number ?? '') ?? undefined;
  // A number with a leading zero is a phone number that is still being typed.
  if (number !== undefined && (!amountFils || /^0\d/.test(number))) return undefined;

  const fillers = [...MONEY_WORDS, ...LINE_WORDS];
  if (hasAny(tokens, ['recharge']) && hasOnly(tokens, ['recharge', ...fillers])) {
    return { kind: 'recharge', amountFils };
  }
  if (!hasAny(tokens, GIFT_VERBS) || !hasOnly(tokens, [...GIFT_VERBS, ...DATA_WORDS, ...fillers])) {
    return undefined;
  }
  if (!hasAny(tokens, DATA_WORDS)) return { kind: 'creditGift', amountFils };
  return { kind: 'dataGift', dataMB: number === undefined ? undefined : parseMegabytes(number) };
}

/** A size below the smallest gift in megabytes is in gigabytes. */
function parseMegabytes(number: string): number {
  const size = Number(number.replace(/[٫,]/, '.'));
  return Math.round(size < MIN_DATA_GIFT_MB ? size * MB_PER_GB : size);
}

function findQuestionSubject(tokens: Token[]): Question['subject'] | undefined {
  const subjectWords = QUESTION_SUBJECTS.flatMap(([, concepts]) => concepts);
  const isQuestion =
    hasAny(tokens, [...QUESTION_WORDS, 'balance', 'due', 'debt', 'unit']) &&
    hasOnly(tokens, [...QUESTION_WORDS, ...LINE_WORDS, ...subjectWords, 'monthly']);
  if (!isQuestion) return undefined;
  return QUESTION_SUBJECTS.find(([, concepts]) => hasAny(tokens, concepts))?.[0];
}

function hasAny(tokens: Token[], concepts: Concept[]): boolean {
  return tokens.some(({ candidates }) =>
    concepts.some(concept => candidates[0]?.lexeme.terms.includes(toConceptTerm(concept))),
  );
}

function hasOnly(tokens: Token[], concepts: Concept[]): boolean {
  return tokens.every(token => hasAny([token], concepts));
}
