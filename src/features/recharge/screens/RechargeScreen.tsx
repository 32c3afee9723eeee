import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { TitleBar } from '@/components/TitleBar';
import { useActiveLine } from '@/data/activeLine';
import type { Line } from '@/data/api/schema';
import { useHomeQuery, useLines } from '@/data/queries/home';
import { RADII } from '@/design-system/metrics';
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
  const homeQuery = useHomeQuery();
  if (homeQuery.data) return <RechargeForm />;

  return (
    <ScreenLayout header={<Header />}>
      {homeQuery.error ? (
        <ErrorState error={homeQuery.error} onRetry={homeQuery.refetch} />
      ) : (
        <RechargeSkeleton />
      )}
    </ScreenLayout>
  );
}

function RechargeForm() {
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
      header={<Header />}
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

function Header() {
  return <TitleBar kind="close" title={t('recharge.title')} />;
}

function RechargeSkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} />
      <SkeletonBlock height={160} radius={RADII.card} />
      <SkeletonBlock width={72} height={22} />
      <SkeletonList rowCount={3} />
    </>
  );
}

function describeEffect(line: Line, amountFils: number): string {
  if (line.deferredDebtFils > 0)
    return t('recharge.repaysDebt', { amount: formatJod(line.deferredDebtFils) });
  if (isBilled(line.type)) return t('recharge.paysBills');
  return t('recharge.newBalance', { amount: formatJod(line.balanceFils + amountFils) });
}
