import { AmountField } from '@/components/AmountField';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { t } from '@/i18n';
import { formatDataSize } from '@/i18n/quantities';
import type { GiftFormState } from '../hooks/useGiftForm';

/** The amount or the bundle, depending on the gift type. */
export function GiftValueField({ form }: { form: GiftFormState }) {
  const { giftType, amount, dataMB, amountOptions, typeTariffs } = form;
  if (typeTariffs.length === 0) return <Banner tone="warning" message={t('gifts.unavailable')} />;
  if (amountOptions)
    return <AmountField {...amountOptions} value={amount.value} onChange={amount.onChange} />;
  if (giftType.value === 'subscription')
    return <Banner tone="info" message={t('gifts.subscriptionHint')} />;

  return (
    <ChipBar>
      {typeTariffs
        .flatMap(tariff => tariff.dataMB ?? [])
        .map(sizeMB => (
          <Chip
            key={sizeMB}
            role="radio"
            label={formatDataSize(sizeMB)}
            isSelected={sizeMB === dataMB.value}
            onPress={() => dataMB.onChange(sizeMB)}
          />
        ))}
    </ChipBar>
  );
}
