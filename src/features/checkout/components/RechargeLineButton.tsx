import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { useLines } from '@/data/queries/home';
import { getShortfallRechargeFils } from '@/domain/lines/renewal';
import { formatFilsForInput } from '@/domain/money/amount';
import { DEFAULT_RECHARGE_FILS } from '@/domain/money/amountSchema';
import { t } from '@/i18n';
import { closeCheckout, type Checkout } from '../checkoutStore';

/** Leaves a confirmation that the line's balance cannot cover, for Recharge. */
export function RechargeLineButton({ checkout }: { checkout: Checkout }) {
  const line = useLines().find(candidate => candidate.id === checkout.intent.lineId);
  if (!line) return null;
  const amountFils = checkout.priceFils
    ? getShortfallRechargeFils(line, checkout.priceFils)
    : DEFAULT_RECHARGE_FILS;

  return (
    <Button
      label={t('home.recharge')}
      onPress={() => {
        closeCheckout();
        router.push(`/recharge?to=${line.msisdn}&amount=${formatFilsForInput(amountFils)}`);
      }}
    />
  );
}
