import { useAmountMask } from '@/components/AmountText';
import { describeNumber } from '@/components/lines/lineLabels';
import { getTransactionTitle } from '@/components/transactions/transactionLabels';
import type { Transaction } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

/** What repeating `transaction` pays, and for which number. Only a fixed amount is named. */
export function useTemplateLabels(transaction: Transaction) {
  const lines = useLines();
  const maskAmounts = useAmountMask();
  const { type, giftType, amountFils, targetMsisdn } = transaction;
  const title = type === 'bill_payment' ? t('repeats.amountDue') : getTransactionTitle(transaction);
  const hasFixedAmount = type === 'recharge' || giftType === 'credit' || giftType === 'bill';
  return {
    action: joinParts(title, hasFixedAmount && maskAmounts(formatJod(amountFils))),
    target: describeNumber(targetMsisdn, lines),
  };
}
