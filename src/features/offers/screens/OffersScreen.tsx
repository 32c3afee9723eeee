import { router, useLocalSearchParams } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Offer } from '@/data/api/schema';
import { useIsOnline } from '@/data/connectivity';
import { useOffersQuery } from '@/data/queries/catalog';
import { Column } from '@/design-system/layout';
import { CARD_GAP, RADII } from '@/design-system/metrics';
import { ActiveLinePicker } from '@/features/lines';
import { t } from '@/i18n';
import { useRouteLine } from '@/navigation/useRouteLine';
import { OfferCard } from '../components/OfferCard';
import { OfferSheet } from '../components/OfferSheet';

export function OffersTabScreen() {
  return <OffersView titleKind="tab" />;
}

export function OffersScreen() {
  return <OffersView titleKind="back" />;
}

/** The route's `offer` opens that offer. */
function OffersView({ titleKind }: { titleKind: 'tab' | 'back' }) {
  const params = useLocalSearchParams<{ offer?: string }>();
  useRouteLine();
  const isOnline = useIsOnline();
  const query = useOffersQuery();
  const [chosenKind, chooseKind] = useState<Offer['deviceKind']>();

  const offers = query.data ?? [];
  const kinds = [...new Set(offers.map(offer => offer.deviceKind))];
  const selectedKind = kinds.find(kind => kind === chosenKind);
  const visibleOffers = offers.filter(offer => !selectedKind || offer.deviceKind === selectedKind);
  const openOffer = offers.find(offer => offer.id === params.offer);

  const header = (
    <>
      <TitleBar
        kind={titleKind}
        title={t('shell.tabs.offers')}
        actions={<ToolbarButton icon={ShoppingBag} label={t('shop.title')} onPress={openShop} />}
      />
      {(query.isPending || offers.length > 0) && (
        <ChipBar>
          <Chip
            role="radio"
            label={t('offers.all')}
            isSelected={!selectedKind}
            onPress={() => chooseKind(undefined)}
          />
          {kinds.map(kind => (
            <Chip
              key={kind}
              role="radio"
              label={t(`offers.kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => chooseKind(kind)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );

  return (
    <ScreenLayout header={header} contentKey={selectedKind} onRefresh={query.refetch}>
      {(!isOnline || query.isError) && <StaleBanner query={query} />}
      <ActiveLinePicker />
      {!!params.offer && query.isSuccess && !openOffer && (
        <Banner tone="info" message={t('offers.unavailable')} />
      )}
      <QueryContent query={query} skeleton={<OffersSkeleton />}>
        {() =>
          offers.length === 0 ? (
            <EmptyState
              icon={BadgePercent}
              tone="accent"
              title={t('offers.emptyTitle')}
              message={t('offers.emptyMessage')}
            >
              <Button label={t('offers.openShop')} onPress={openShop} />
            </EmptyState>
          ) : (
            visibleOffers.map(offer => (
              <OfferCard
                key={offer.id}
                offer={offer}
                index={offers.indexOf(offer)}
                onPress={() => router.setParams({ offer: offer.id })}
              />
            ))
          )
        }
      </QueryContent>
      {openOffer && (
        <OfferSheet
          offer={openOffer}
          index={offers.indexOf(openOffer)}
          onClose={() => router.setParams({ offer: undefined })}
        />
      )}
    </ScreenLayout>
  );
}

function openShop() {
  router.navigate('/shop');
}

function OffersSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={CARD_GAP}>
      <SkeletonBlock height={298} radius={RADII.card} />
      <SkeletonBlock height={298} radius={RADII.card} />
    </Column>
  );
}
