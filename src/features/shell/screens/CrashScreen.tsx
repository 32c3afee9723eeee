import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/design-system/layout';
import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';

/** Renders in place of the root layout, so it uses none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Column flex={1} style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
