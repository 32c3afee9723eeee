import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Button } from '@/components/Button';
import { PushPermissionBanner } from '@/components/PushPermissionBanner';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { ResultLayout, type PaymentSummary } from './ResultLayout';

export function PendingResult({
  payment,
  hasTimedOut = false,
}: {
  payment: PaymentSummary;
  hasTimedOut?: boolean;
}) {
  if (hasTimedOut) {
    return (
      <ResultLayout
        icon={BellRing}
        tone="warning"
        title={t('checkout.notifyTitle')}
        message={t('checkout.notifyMessage')}
        payment={payment}
      >
        <PushPermissionBanner />
        <Button
          variant="secondary"
          label={t('history.viewInHistory')}
          onPress={() => router.replace('/transactions')}
        />
        <Button label={t('common.done')} onPress={navigateBack} />
      </ResultLayout>
    );
  }
  return (
    <ResultLayout
      icon={Hourglass}
      tone="warning"
      title={t('checkout.pendingTitle')}
      message={t('checkout.pendingMessage')}
      payment={payment}
      isBusy
    >
      <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />
    </ResultLayout>
  );
}
