import Clock from 'lucide-react-native/icons/clock';

import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

export function PendingPaymentBanner({ pendingFils }: { pendingFils: number }) {
  const maskAmounts = useAmountMask();
  if (pendingFils === 0) return null;
  const message = t('bills.pendingNotice', { amount: formatJod(pendingFils) });
  return <Banner tone="info" icon={Clock} message={maskAmounts(message)} />;
}
