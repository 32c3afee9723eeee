import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { MainAmount, useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { Column } from '@/design-system/layout';
import { canPayPart, getPartPaymentLimits } from '@/domain/invoices/amounts';
import { createAmountSchema } from '@/domain/money/amountSchema';
import {
  getPayLabel,
  openCheckout,
  PaymentSourceField,
  usePaymentSource,
} from '@/features/checkout';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { describeDeadline } from '../invoiceLabels';
import { PaymentTargetCard, type PaymentTarget } from './PaymentTargetCard';

const PRESETS_FILS = [1000, 5000, 10_000, 15_000, 20_000, 50_000];

interface PayBillFormProps {
  target: PaymentTarget;
  initialMode: 'full' | 'part';
}

export function PayBillForm({ target, initialMode }: PayBillFormProps) {
  const { line, invoiceId, payableFils } = target;
  const maskAmounts = useAmountMask();
  const source = usePaymentSource();
  const { control } = useForm({ defaultValues: { mode: initialMode, amount: '' } });
  const mode = useController({ control, name: 'mode' }).field;
  const amount = useController({ control, name: 'amount' }).field;

  const limits = getPartPaymentLimits(payableFils);
  const canChooseAmount = !source.isVoucher && canPayPart(payableFils);
  const isPart = canChooseAmount && mode.value === 'part';
  const partFils = isPart ? createAmountSchema(limits).safeParse(amount.value).data : undefined;
  const totalFils = isPart ? partFils : payableFils;

  function reviewPayment() {
    if (!source.intentFields) return;
    // Without an amount, the server quotes the current remainder.
    openCheckout({
      intent: {
        type: 'bill_payment',
        lineId: line.id,
        invoiceId,
        amountFils: partFils,
        ...source.intentFields,
      },
      replacesScreen: true,
    });
  }

  return (
    <ScreenLayout
      header={<TitleBar kind="close" title={t('bills.form.title')} />}
      footer={
        <Button
          label={source.isVoucher ? t('recharge.redeem') : maskAmounts(getPayLabel(totalFils))}
          requiresConnection
          isDisabled={!source.intentFields || !totalFils}
          onPress={reviewPayment}
        />
      }
    >
      <PaymentTargetCard target={target} />
      {canChooseAmount && (
        <SegmentedControl
          segments={[
            { value: 'full', label: t('bills.form.full') },
            { value: 'part', label: t('bills.form.part') },
          ]}
          value={mode.value}
          onChange={mode.onChange}
        />
      )}
      {isPart ? (
        <AmountField
          value={amount.value}
          onChange={amount.onChange}
          limits={limits}
          presetsFils={PRESETS_FILS.filter(presetFils => presetFils < payableFils)}
          hint={maskAmounts(describeRemainder(payableFils, partFils))}
        />
      ) : (
        <Column align="center" gap={4} style={{ padding: 24 }}>
          <MainAmount fils={payableFils} />
          <SupportingText isCentered>
            {source.isVoucher ? t('bills.form.voucherHint') : describeFullPayment(target)}
          </SupportingText>
        </Column>
      )}
      <PaymentSourceField source={source} acceptsVoucher />
    </ScreenLayout>
  );
}

function describeRemainder(payableFils: number, partFils: number | undefined): string {
  if (!partFils) return t('bills.remainder', { amount: formatJod(payableFils) });
  return t('bills.form.remainderAfter', { amount: formatJod(payableFils - partFils) });
}

function describeFullPayment({ openInvoices }: PaymentTarget): string | undefined {
  if (openInvoices.length > 1) return t('bills.form.oldestFirst');
  return openInvoices[0] && describeDeadline(openInvoices[0]);
}
