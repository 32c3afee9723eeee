import type { Line } from '@/data/api/schema';
import { isBilled } from '@/domain/lines/lineType';
import { joinParts } from '@/domain/text/bidi';
import { countDaysUntil } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatDataSize } from '@/i18n/quantities';
import type { ActionKey } from '@/navigation/actions';
import { describeMoney } from './describeCommand';

interface Suggestion {
  actionKey: ActionKey;
  /** Why it is suggested. Replaces the action's subtitle. */
  reason?: string;
}

const RENEWAL_NOTICE_DAYS = 5;
const LOW_DATA_FRACTION = 0.2;
const MAX_SUGGESTION_COUNT = 3;

/** What the line is most likely to need now, the most urgent first. */
export function suggestActions(line: Line | undefined): Suggestion[] {
  if (!line) return [{ actionKey: 'add_line' }];
  const suggestions: Suggestion[] = [];
  const data = line.units.find(({ kind, total }) => kind === 'data' && total > 0);

  if (line.amountDueFils > 0) {
    const { title, detail } = describeMoney('amountDue', line);
    suggestions.push({ actionKey: 'pay_bill', reason: joinParts(title, detail) });
  }
  if (line.expiryDate && countDaysUntil(line.expiryDate) <= RENEWAL_NOTICE_DAYS) {
    const messageKey = line.status === 'expired' ? 'search.planExpired' : 'search.planExpires';
    const reason = t(messageKey, { date: formatDayAndMonth(line.expiryDate) });
    suggestions.push({ actionKey: 'renew_plan', reason });
  }
  if (data && !data.unlimited && data.remaining <= data.total * LOW_DATA_FRACTION) {
    const reason = t('search.answers.remaining', { quantity: formatDataSize(data.remaining) });
    suggestions.push({ actionKey: 'manage_services', reason });
  }
  if (!isBilled(line.type)) {
    suggestions.push({ actionKey: 'recharge', reason: describeMoney('balance', line).title });
  }
  suggestions.push({ actionKey: 'check_units' });
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
