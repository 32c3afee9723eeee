import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { useActiveLine } from '@/data/activeLine';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { isBilled } from '@/domain/lines/lineType';
import { parseMsisdn } from '@/domain/lines/msisdn';
import { formatFilsForInput } from '@/domain/money/amount';
import {
  createAmountSchema,
  DEFAULT_RECHARGE_FILS,
  RECHARGE_LIMITS,
} from '@/domain/money/amountSchema';
import {
  getPayLabel,
  openCheckout,
  PaymentSourceField,
  usePaymentSource,
} from '@/features/checkout';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { RechargeTarget } from '../components/RechargeTarget';

const PRESETS_FILS = [1000, 3000, 5000, 10_000, 20_000, 50_000];
const amountSchema = createAmountSchema(RECHARGE_LIMITS);

/** The route's `amount` (JOD), `to` (a number) and `method=voucher` fill the form. */
export function RechargeScreen() {
  const params = useLocalSearchParams<{ amount?: string; to?: string; method?: string }>();
  const lines = useLines();
  const activeLine = useActiveLine();
  const maskAmounts = useAmountMask();
  const source = usePaymentSource({ startsWithVoucher: params.method === 'voucher' });
  const { control } = useForm({
    defaultValues: {
      amount: String(params.amount ?? formatFilsForInput(DEFAULT_RECHARGE_FILS)),
      target: String(params.to ?? ''),
    },
  });
  const amount = useController({ control, name: 'amount' }).field;
  const target = useController({ control, name: 'target' }).field;

  const targetMsisdn = parseMsisdn(target.value) ?? activeLine?.msisdn;
  const targetLine = lines.find(line => line.msisdn === targetMsisdn);
  const amountFils = source.isVoucher ? undefined : amountSchema.safeParse(amount.value).data;
  const isComplete = !!targetMsisdn && !!source.intentFields && (source.isVoucher || !!amountFils);

  function reviewRecharge() {
    if (!source.intentFields) return;
    openCheckout({
      intent: { type: 'recharge', targetMsisdn, amountFils, ...source.intentFields },
      replacesScreen: true,
    });
  }

  return (
    <ScreenLayout
      header={<TitleBar kind="close" title={t('recharge.title')} />}
      footer={
        <Button
          label={source.isVoucher ? t('recharge.redeem') : getPayLabel(amountFils)}
          requiresConnection
          isDisabled={!isComplete}
          onPress={reviewRecharge}
        />
      }
    >
      <RechargeTarget msisdn={targetMsisdn} line={targetLine} onChange={target.onChange} />
      {!source.isVoucher && (
        <AmountField
          value={amount.value}
          onChange={amount.onChange}
          limits={RECHARGE_LIMITS}
          presetsFils={PRESETS_FILS}
          hint={
            targetLine && amountFils
              ? maskAmounts(describeEffect(targetLine, amountFils))
              : undefined
          }
        />
      )}
      <PaymentSourceField source={source} acceptsVoucher />
    </ScreenLayout>
  );
}

function describeEffect(line: Line, amountFils: number): string {
  if (line.deferredDebtFils > 0)
    return t('recharge.repaysDebt', { amount: formatJod(line.deferredDebtFils) });
  if (isBilled(line.type)) return t('recharge.paysBills');
  return t('recharge.newBalance', { amount: formatJod(line.balanceFils + amountFils) });
}
