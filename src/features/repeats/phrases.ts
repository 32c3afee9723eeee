import { getLineName } from '@/components/lines/lineLabels';
import type { Line, Transaction } from '@/data/api/schema';
import { formatFilsForInput } from '@/domain/money/amount';
import { t } from '@/i18n';

const MAX_PHRASE_LENGTH = 60;

export function getPhraseError(phrase: string): string | undefined {
  // The API counts code points.
  const length = [...phrase.trim()].length;
  if (length === 0) return t('repeats.phraseIssues.empty');
  if (length > MAX_PHRASE_LENGTH)
    return t('repeats.phraseIssues.tooLong', { max: MAX_PHRASE_LENGTH });
  return undefined;
}

/** The sentence that both Siri and Google Assistant map to `phrase`. */
export function formatVoiceCommand(phrase: string): string {
  return t('repeats.command', { phrase: phrase.trim() || '…' });
}

export function suggestPhrase(
  { type, targetMsisdn, amountFils }: Transaction,
  lines: Line[],
): string {
  const line = lines.find(({ msisdn }) => msisdn === targetMsisdn);
  const name = line ? getLineName(line) : targetMsisdn.slice(-4);
  switch (type) {
    case 'recharge':
      return t('repeats.defaultPhrases.recharge', { amount: formatFilsForInput(amountFils) });
    case 'bill_payment':
      return t('repeats.defaultPhrases.bill', { name });
    case 'gift_sent':
      return t('repeats.defaultPhrases.gift', { name });
    default:
      return t('repeats.defaultPhrases.renewal', { name });
  }
}
