import { router, useLocalSearchParams } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import type { Line } from '@/data/api/schema';
import { useGiftsQuery } from '@/data/queries/gifts';
import { Column } from '@/design-system/layout';
import { CARD_GAP } from '@/design-system/metrics';
import { RouteLineGuard } from '@/features/lines';
import { t } from '@/i18n';
import { GiftList } from '../components/GiftList';
import { SendTab } from '../components/SendTab';
import type { GiftParams } from '../hooks/useGiftForm';

/** The route's `tab=received` selects that tab, and its GiftParams fill the form. */
export function GiftsScreen() {
  return (
    <RouteLineGuard title={t('gifts.title')}>
      {line => <GiftsContent activeLine={line} />}
    </RouteLineGuard>
  );
}

function GiftsContent({ activeLine }: { activeLine: Line }) {
  const params = useLocalSearchParams<GiftParams & { tab?: string }>();
  const isReceivedTab = params.tab === 'received';
  const giftsQuery = useGiftsQuery(isReceivedTab ? 'received' : 'sent');

  const header = (
    <>
      <TitleBar title={t('gifts.title')} />
      <SegmentedControl
        segments={[
          { value: 'send', label: t('gifts.tabs.send') },
          { value: 'received', label: t('gifts.tabs.received') },
        ]}
        value={isReceivedTab ? 'received' : 'send'}
        onChange={selectTab}
      />
    </>
  );

  return (
    <ScreenLayout header={header} onRefresh={giftsQuery.refetch}>
      <StaleBanner query={giftsQuery} />
      {/* The form stays mounted, so that switching tabs keeps its input. */}
      <Column gap={CARD_GAP} style={{ flexGrow: 1, display: isReceivedTab ? 'none' : 'flex' }}>
        <SendTab activeLine={activeLine} params={params} />
      </Column>
      {isReceivedTab && (
        <GiftList
          direction="received"
          hint={t('gifts.acceptHint')}
          emptyState={
            <EmptyState
              icon={Gift}
              tone="accent"
              title={t('gifts.noReceivedTitle')}
              message={t('gifts.noReceivedMessage')}
            >
              <Button label={t('gifts.sendGift')} onPress={() => selectTab('send')} />
            </EmptyState>
          }
        />
      )}
    </ScreenLayout>
  );
}

function selectTab(tab: 'send' | 'received') {
  router.setParams({ tab });
}
