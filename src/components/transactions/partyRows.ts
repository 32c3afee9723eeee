import type { Line, Transaction } from '@/data/api/schema';
import { t } from '@/i18n';
import { describeNumber } from '../lines/lineLabels';
import type { ValueRowProps } from '../ValueRow';

/** The user's line and the other number of a transaction, for its detail and its receipt. */
export function listPartyRows(
  { lineId, targetMsisdn, senderMsisdn }: Transaction,
  lines: Line[],
): ValueRowProps[] {
  const line = lines.find(candidate => candidate.id === lineId);
  const rows: ValueRowProps[] = [];
  if (line) rows.push({ label: t('transactions.line'), value: describeNumber(line.msisdn, lines) });
  if (targetMsisdn !== line?.msisdn) {
    const label = t(line ? 'transactions.recipient' : 'transactions.number');
    rows.push({ label, value: describeNumber(targetMsisdn, lines) });
  }
  if (senderMsisdn) {
    rows.push({ label: t('transactions.sender'), value: describeNumber(senderMsisdn, lines) });
  }
  return rows;
}
