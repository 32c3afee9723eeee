import { router } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getLineName } from '@/components/lines/lineLabels';
import { PhoneNumberField } from '@/components/PhoneNumberField';
import { showSnackbar } from '@/components/Snackbar';
import type { GiftTariff, Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { isBilled } from '@/domain/lines/lineType';
import { openCheckout, PaymentSourceField, usePaymentSource } from '@/features/checkout';
import { LinePicker } from '@/features/lines';
import { t } from '@/i18n';
import { useGiftForm, type GiftFields, type GiftParams } from '../hooks/useGiftForm';
import { GiftPrice } from './GiftPrice';
import { GiftTypePicker } from './GiftTypePicker';
import { GiftValueField } from './GiftValueField';
import { RecipientSuggestions } from './RecipientSuggestions';

interface GiftFormProps {
  activeLine: Line;
  tariffs: GiftTariff[];
  params: GiftParams;
}

export function GiftForm({ activeLine, tariffs, params }: GiftFormProps) {
  const [senderId, setSenderId] = useState<string>();
  const sender = useLines().find(line => line.id === senderId) ?? activeLine;
  const form = useGiftForm(params, sender, tariffs);
  const cardSource = usePaymentSource();
  const { recipientProps, giftType, tariff, priceFils } = form;

  const paysByCard = isBilled(sender.type);
  const sourceFields = paysByCard ? cardSource.intentFields : ({ method: 'balance' } as const);
  const isSuspended = sender.status === 'suspended';
  const isInDebt = sender.deferredDebtFils > 0;

  function reviewGift(giftFields: GiftFields) {
    if (!sourceFields) return;
    openCheckout({
      intent: { type: 'gift', lineId: sender.id, ...giftFields, ...sourceFields },
      staysOnScreen: !paysByCard,
      onSent(transaction) {
        form.clearRecipient();
        if (transaction && !paysByCard) showSnackbar(t('gifts.onItsWay'));
      },
    });
  }

  return (
    <>
      <LinePicker
        line={sender}
        title={t('gifts.fromLine', { name: getLineName(sender) })}
        onChange={setSenderId}
      />
      {isSuspended && <Banner tone="warning" message={t('gifts.suspended')} />}
      {isInDebt && (
        <Banner
          tone="warning"
          message={t('gifts.inDebt')}
          action={{
            label: t('home.recharge'),
            onPress: () => router.navigate(`/recharge?to=${sender.msisdn}`),
          }}
        />
      )}
      <PhoneNumberField {...recipientProps} label={t('checkout.target')} />
      <RecipientSuggestions
        senderMsisdn={sender.msisdn}
        value={recipientProps.value}
        onChange={recipientProps.onChangeText}
      />
      <GiftTypePicker value={giftType.value} onChange={giftType.onChange} />
      <GiftValueField form={form} />
      {paysByCard && <PaymentSourceField source={cardSource} acceptsVoucher={false} />}
      {tariff && priceFils !== undefined && <GiftPrice priceFils={priceFils} tariff={tariff} />}
      <Button
        label={t('gifts.review')}
        requiresConnection
        isDisabled={!form.isGiftValid || !sourceFields || isSuspended || isInDebt}
        onPress={() => form.submitForm(reviewGift)}
      />
    </>
  );
}
