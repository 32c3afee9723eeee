import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { describeError, isConnectionError } from '@/data/api/errors';
import { t } from '@/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const retryButton = <Button label={t('common.retry')} onPress={onRetry} />;
  return isConnectionError(error) ? (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('common.noConnection')}
      message={t('common.checkConnection')}
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon={CloudAlert}
      tone="error"
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      {retryButton}
    </EmptyState>
  );
}
