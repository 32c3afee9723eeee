import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import type { GiftType } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import type { AmountLimits } from '@/domain/money/amountSchema';

export const GIFT_TYPES: GiftType[] = ['credit', 'data', 'bill', 'subscription'];

export const GIFT_ICONS: Record<GiftType, { icon: LucideIcon; tone: Tone }> = {
  credit: { icon: Wallet, tone: 'primary' },
  data: { icon: Gauge, tone: 'accent' },
  bill: { icon: ReceiptText, tone: 'info' },
  subscription: { icon: RefreshCw, tone: 'warning' },
};

interface AmountOptions {
  limits: AmountLimits;
  presetsFils: number[];
}

/** The gift types whose amount the sender enters. */
export const GIFT_AMOUNT_OPTIONS: Partial<Record<GiftType, AmountOptions>> = {
  credit: {
    limits: { minFils: 500, maxFils: 20_000, stepFils: 1 },
    presetsFils: [1000, 2000, 3000, 5000, 10_000, 20_000],
  },
  bill: {
    limits: { minFils: 500, maxFils: 200_000, stepFils: 1 },
    presetsFils: [5000, 10_000, 15_000, 20_000, 30_000, 50_000],
  },
};
