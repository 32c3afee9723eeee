import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';

import { Banner } from '@/components/Banner';
import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { SkeletonList } from '@/components/SkeletonBlock';
import { SwitchItem } from '@/components/SwitchItem';
import { TintedIcon } from '@/components/TintedIcon';
import { formatCard } from '@/components/transactions/transactionLabels';
import { t } from '@/i18n';
import { NEW_CARD, VOUCHER, type PaymentSource } from '../hooks/usePaymentSource';
import { VoucherField } from './VoucherField';

export function PaymentSourceField({
  source,
  acceptsVoucher,
}: {
  source: PaymentSource;
  acceptsVoucher: boolean;
}) {
  if (source.isLoading) return <SkeletonList rowCount={3} />;
  const getOptionProps = (option: string) => ({
    isSelected: source.option === option,
    onSelect: () => source.selectOption(option),
  });
  return (
    <>
      {source.isVoucher && (
        <VoucherField value={source.voucherText} onChange={source.setVoucherText} />
      )}
      {source.hasLoadingError && (
        <Banner
          tone="warning"
          message={t('checkout.cardsFailed')}
          action={{ label: t('common.retry'), onPress: source.refetchCards }}
        />
      )}
      <ListSection title={t('checkout.payWith')}>
        {source.cards.map(card => (
          <RadioItem
            key={card.id}
            leading={<TintedIcon icon={CreditCard} tone="info" />}
            title={formatCard(card)}
            subtitle={t('checkout.cardExpires', { expiry: card.expiry })}
            {...getOptionProps(card.id)}
          />
        ))}
        <RadioItem
          leading={<TintedIcon icon={Plus} tone="neutral" />}
          title={t('checkout.newCard')}
          {...getOptionProps(NEW_CARD)}
        />
        {source.option === NEW_CARD && (
          <SwitchItem
            title={t('checkout.saveCard')}
            subtitle={t('checkout.saveCardHint')}
            isOn={source.saveCard}
            onChange={source.setSaveCard}
          />
        )}
        {acceptsVoucher && (
          <RadioItem
            leading={<TintedIcon icon={Ticket} tone="neutral" />}
            title={t('checkout.voucher')}
            {...getOptionProps(VOUCHER)}
          />
        )}
      </ListSection>
    </>
  );
}
