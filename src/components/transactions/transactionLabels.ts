import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

import type {
  AppliedInvoice,
  CardSummary,
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { isolateLtr } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { formatDataSize } from '@/i18n/quantities';

export const TRANSACTION_ICONS: Record<TransactionType, { icon: LucideIcon; tone: Tone }> = {
  recharge: { icon: Zap, tone: 'primary' },
  bill_payment: { icon: ReceiptText, tone: 'info' },
  renewal: { icon: RefreshCw, tone: 'info' },
  renewal_deferred: { icon: RefreshCw, tone: 'info' },
  gift_sent: { icon: Gift, tone: 'accent' },
  gift_received: { icon: Gift, tone: 'accent' },
  service_change: { icon: Layers, tone: 'warning' },
  usage_charge: { icon: Gauge, tone: 'neutral' },
  refund: { icon: Undo2, tone: 'primary' },
  opening_balance: { icon: Wallet, tone: 'neutral' },
};

export type DisplayStatus = TransactionStatus | 'refunded';

export const STATUS_ICONS: Record<DisplayStatus, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  succeeded: { icon: Check, tone: 'primary' },
  failed: { icon: X, tone: 'error' },
  refunded: { icon: Undo2, tone: 'info' },
};

export function getDisplayStatus({ status, refundTransactionId }: Transaction): DisplayStatus {
  return status === 'succeeded' && refundTransactionId ? 'refunded' : status;
}

/** Why the transaction failed and, where that is so, that no money was taken. */
export function describeFailure({ failureReason, fundedAt }: Transaction): string | undefined {
  if (!failureReason) return undefined;
  const reason = localizeText(failureReason);
  return fundedAt ? reason : `${reason} ${t('checkout.notCharged')}`;
}

export function getAppliedInvoiceTitle({ month }: AppliedInvoice): string {
  return t('transactions.monthInvoice', { month: formatMonth(month) });
}

/** "to 079 000 0101" or "from 079 000 0101", when another number takes part. */
export function describeCounterpart(transaction: Transaction): string | undefined {
  const { senderMsisdn, targetMsisdn, lineId, type } = transaction;
  if (senderMsisdn) return t('transactions.fromNumber', { number: formatMsisdn(senderMsisdn) });
  if (lineId && type !== 'gift_sent') return undefined;
  const number = formatMsisdn(targetMsisdn);
  return t(type === 'refund' ? 'transactions.fromNumber' : 'transactions.toNumber', { number });
}

export function formatCard(card: CardSummary): string {
  return isolateLtr(`${card.brand}\u00a0${card.last4}`);
}

export function getTransactionTitle(transaction: Transaction): string {
  const { type, method, label, dataMB, serviceAction } = transaction;
  if (type === 'recharge' && method === 'voucher') return t('transactions.voucherRecharge');
  if (dataMB) return t('transactions.dataGift', { size: formatDataSize(dataMB) });
  if (label && serviceAction === 'deactivate') {
    return t('transactions.serviceCancellation', { service: localizeText(label) });
  }
  if (label && type === 'service_change') return localizeText(label);
  if (label && type === 'bill_payment' && method !== 'external') return localizeText(label);
  if (label && (type === 'renewal' || type === 'renewal_deferred')) {
    return t('transactions.planRenewal', { plan: localizeText(label) });
  }
  return t(`transactions.types.${type}`);
}

/** How the transaction was paid, where that tells the user something. */
export function describePaymentMethod(transaction: Transaction): string | undefined {
  const { type, method, card, label, amountFils } = transaction;
  if (amountFils === 0) return undefined;
  if (card) return formatCard(card);
  if (type === 'opening_balance' || type === 'gift_received') return undefined;
  if (type === 'renewal_deferred') return t('transactions.payLater');
  if (method === 'external' && label) return localizeText(label);
  return t(`transactions.methods.${method}`);
}

/** 1 when money reaches a balance, -1 when it leaves one, and 0 when it passes by, as for a bill. */
export function getBalanceDirection({ type, method, lineId, giftType }: Transaction): 1 | 0 | -1 {
  if (!lineId || type === 'renewal_deferred') return 0;
  if (type === 'gift_received') return giftType === 'credit' ? 1 : 0;
  if (type === 'recharge' || type === 'opening_balance') return 1;
  if (method !== 'balance') return 0;
  return type === 'refund' ? 1 : -1;
}
