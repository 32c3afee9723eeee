import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { describeNumber } from '@/components/lines/lineLabels';
import { usePaymentAttemptStore, type PaymentAttempt } from '@/data/paymentAttempts';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { openResult } from '../checkoutStore';
import { OpenAttemptsSheet } from './OpenAttemptsSheet';

/** One banner for all payments whose result the user has not seen, also after a restart. */
export function OpenAttemptsBanner() {
  const maskAmounts = useAmountMask();
  const lines = useLines();
  const attempts = usePaymentAttemptStore(state => state.attempts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyAttempt = attempts.length === 1 ? attempts[0] : undefined;

  function describeAttempt({ request, targetMsisdn }: PaymentAttempt) {
    return t(request.intent.serviceId ? 'services.openAttempt' : 'checkout.openAttempt', {
      amount: maskAmounts(formatJod(request.quotedTotalFils)),
      number: describeNumber(targetMsisdn, lines),
    });
  }

  function viewAttempt({ idempotencyKey, request }: PaymentAttempt) {
    setIsSheetOpen(false);
    openResult(idempotencyKey, { intent: request.intent });
  }

  return (
    <>
      {attempts.length > 0 && (
        <Banner
          tone="info"
          icon={Clock}
          message={
            onlyAttempt
              ? describeAttempt(onlyAttempt)
              : t('checkout.openAttemptCount', { count: attempts.length })
          }
          action={{
            label: t('checkout.view'),
            onPress: () => (onlyAttempt ? viewAttempt(onlyAttempt) : setIsSheetOpen(true)),
          }}
        />
      )}
      {isSheetOpen && (
        <OpenAttemptsSheet
          attempts={attempts}
          onSelect={viewAttempt}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
