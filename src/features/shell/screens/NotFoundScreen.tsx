import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { t } from '@/i18n';
import { navigateToStart } from '@/navigation/stack';

export function NotFoundScreen() {
  return (
    <ScreenLayout>
      <EmptyState
        icon={Compass}
        tone="info"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
      >
        <Button label={t('shell.goHome')} onPress={navigateToStart} />
      </EmptyState>
    </ScreenLayout>
  );
}
