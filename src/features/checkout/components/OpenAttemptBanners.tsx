import Clock from 'lucide-react-native/icons/clock';

import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { usePaymentAttemptStore } from '@/data/paymentAttempts';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { openResult } from '../checkoutStore';

/** One banner for each payment whose result the user has not seen, also after a restart. */
export function OpenAttemptBanners() {
  const maskAmounts = useAmountMask();
  const attempts = usePaymentAttemptStore(state => state.attempts);
  return attempts.map(({ idempotencyKey, request, targetMsisdn }) => (
    <Banner
      key={idempotencyKey}
      tone="info"
      icon={Clock}
      message={maskAmounts(
        t(request.intent.serviceId ? 'services.openAttempt' : 'checkout.openAttempt', {
          amount: formatJod(request.quotedTotalFils),
          number: formatMsisdn(targetMsisdn),
        }),
      )}
      action={{
        label: t('checkout.view'),
        onPress: () => openResult(idempotencyKey, { intent: request.intent }),
      }}
    />
  ));
}
