import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';
import { closeCheckout } from '../checkoutStore';

/** Leaves a confirmation that the line's balance cannot cover, for Recharge. */
export function RechargeLineButton({ lineId }: { lineId: string | undefined }) {
  const line = useLines().find(candidate => candidate.id === lineId);
  if (!line) return null;

  return (
    <Button
      label={t('home.recharge')}
      onPress={() => {
        closeCheckout();
        router.push(`/recharge?to=${line.msisdn}`);
      }}
    />
  );
}
