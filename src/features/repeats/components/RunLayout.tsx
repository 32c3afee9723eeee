import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Spinner } from '@/components/Spinner';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';

export function RunLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout header={<TitleBar kind="close" />}>{children}</ScreenLayout>;
}

/** What a voice link shows until `query` has supplied its payment. */
export function RunProgress({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  return (
    <RunLayout>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Column flex={1} gap={12} align="center" justify="center">
          <Spinner />
          <SupportingText isCentered>{t('repeats.opening')}</SupportingText>
        </Column>
      )}
    </RunLayout>
  );
}
