import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { openCheckout, type Checkout } from '../checkoutStore';
import { usePaymentSource } from '../hooks/usePaymentSource';
import { PaymentSourceField } from './PaymentSourceField';

const NO_SOURCE = { savedCardId: undefined, saveCard: undefined, voucherCode: undefined };

/** Reopens a checkout with another payment method. */
export function OtherMethodSheet({
  checkout,
  onClose,
}: {
  checkout: Checkout;
  onClose: () => void;
}) {
  const source = usePaymentSource();

  function reopenCheckout() {
    onClose();
    openCheckout({
      ...checkout,
      intent: { ...checkout.intent, ...NO_SOURCE, ...source.intentFields },
    });
  }

  return (
    <Sheet title={t('checkout.otherMethod')} onClose={onClose}>
      <PaymentSourceField source={source} acceptsVoucher={checkout.intent.type !== 'gift'} />
      <Button
        label={t('common.continue')}
        requiresConnection
        isDisabled={!source.intentFields}
        onPress={reopenCheckout}
      />
    </Sheet>
  );
}
