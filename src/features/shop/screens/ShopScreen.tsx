import { onlineManager } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Spinner } from '@/components/Spinner';
import { useIsOnline } from '@/data/connectivity';
import { useOffersQuery } from '@/data/queries/catalog';
import { useConfigurationQuery } from '@/data/queries/configuration';
import { t } from '@/i18n';
import { ShopBrowser } from '../components/ShopBrowser';
import { ShopLayout } from '../components/ShopLayout';
import { ShopOfflineState } from '../components/ShopOfflineState';

/** The route's `offer` opens that device. Addresses come only from the server, never from a link. */
export function ShopScreen() {
  const params = useLocalSearchParams<{ offer?: string }>();
  const configurationQuery = useConfigurationQuery();
  const offersQuery = useOffersQuery();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  // Reconnecting retries a failed page.
  useEffect(() => onlineManager.subscribe(() => setHasFailed(false)), []);

  const offer = offersQuery.data?.find(candidate => candidate.id === params.offer);
  const isOfferPending = !!params.offer && offersQuery.isPending;
  const url = offer?.shopUrl ?? configurationQuery.data?.shopUrl;

  if (url && !isOfferPending && !hasFailed) {
    return <ShopBrowser key={url} url={url} onFailure={() => setHasFailed(true)} />;
  }
  if (!isOnline) return <ShopOfflineState />;
  if (hasFailed) {
    return (
      <ShopLayout>
        <EmptyState
          icon={CloudAlert}
          tone="error"
          title={t('shop.failedTitle')}
          message={t('shop.failedMessage')}
        >
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </ShopLayout>
    );
  }
  return (
    <ShopLayout>
      {configurationQuery.error ? (
        <ErrorState error={configurationQuery.error} onRetry={configurationQuery.refetch} />
      ) : (
        <Spinner />
      )}
    </ShopLayout>
  );
}
