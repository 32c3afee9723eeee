import { useActiveLine } from '@/data/activeLine';
import { useSavedShortcutKeys } from '@/data/shortcuts';
import { isBilled } from '@/domain/lines/lineType';
import { isActionKey, type ActionKey } from '@/navigation/actions';

const BALANCE_LINE_DEFAULTS: ActionKey[] = [
  'recharge',
  'send_gift',
  'manage_services',
  'redeem_voucher',
  'open_shop',
  'open_help',
];

const BILLED_LINE_DEFAULTS: ActionKey[] = [
  'view_bills',
  'send_gift',
  'manage_services',
  'payment_history',
  'open_shop',
  'open_help',
];

/** The user's shortcuts, or the active line's defaults. Keys from newer app versions are skipped. */
export function useShortcutKeys(): ActionKey[] {
  const savedKeys = useSavedShortcutKeys();
  const line = useActiveLine();
  if (savedKeys) return savedKeys.filter(isActionKey);
  return line && isBilled(line.type) ? BILLED_LINE_DEFAULTS : BALANCE_LINE_DEFAULTS;
}
