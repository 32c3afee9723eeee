import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

export function MissingAnswer() {
  return (
    <EmptyState
      icon={LifeBuoy}
      tone="warning"
      title={t('help.missingTitle')}
      message={t('help.missingMessage')}
    >
      <Button label={t('help.allTopics')} onPress={() => router.dismissTo('/help')} />
    </EmptyState>
  );
}
