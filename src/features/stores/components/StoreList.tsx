import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { SupportingText } from '@/components/Text';
import { useStoresQuery } from '@/data/queries/catalog';
import { Column } from '@/design-system/layout';
import { SCREEN_PADDING } from '@/design-system/metrics';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { t } from '@/i18n';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { buildListRows, type ListRow } from '../listRows';
import { LocationBanner } from './LocationBanner';
import { StoreListRow } from './StoreListRow';

// Lets newly rendered and newly collapsed rows be measured before scrolling.
const SCROLL_DELAY_MS = 80;

interface StoreListProps {
  locator: StoreLocator;
  selectedStoreId?: string;
  /** The height at the list's lower edge that is covered or off screen. */
  bottomInset: number;
  onPressStore: (store: StoreRecord) => void;
}

export function StoreList({ locator, selectedStoreId, bottomInset, onPressStore }: StoreListProps) {
  const query = useStoresQuery();
  const listRef = useRef<FlatList<ListRow>>(null);
  const [scrollRetryCount, setScrollRetryCount] = useState(0);
  const rows = buildListRows(locator.results);
  const selectedIndex = rows.findIndex(
    row => row.kind === 'store' && row.result.store.id === selectedStoreId,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [locator.filters]);
  useEffect(() => {
    if (selectedIndex < 0) return;
    const timer = setTimeout(
      () => listRef.current?.scrollToIndex({ index: selectedIndex }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [selectedIndex, scrollRetryCount]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setScrollRetryCount(scrollRetryCount + 1);
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset + SCREEN_PADDING,
      }}
      ListHeaderComponent={
        // The empty view adds a gap below the banners only when there is one.
        <Column gap={8}>
          <StaleBanner query={query} />
          {rows.length > 0 && <LocationBanner location={locator.location} />}
          <View />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={locator.storesQuery} skeleton={<SkeletonList rowCount={8} />}>
          {stores =>
            stores.length === 0 ? (
              <EmptyState
                icon={StoreIcon}
                title={t('stores.emptyTitle')}
                message={t('stores.emptyMessage')}
              >
                <Button label={t('common.refresh')} onPress={query.refetch} />
              </EmptyState>
            ) : (
              <EmptyState
                icon={SearchX}
                title={t('stores.noMatchTitle')}
                message={t('stores.noMatchMessage')}
              >
                <Button label={t('stores.showAll')} onPress={locator.clearFilters} />
              </EmptyState>
            )
          }
        </QueryContent>
      }
      renderItem={({ item: row, index }) =>
        row.kind === 'heading' ? (
          <SupportingText
            role="heading"
            weight="semibold"
            style={{ paddingHorizontal: 4, paddingTop: index > 0 ? 16 : 0, paddingBottom: 8 }}
          >
            {t(row.key)}
          </SupportingText>
        ) : (
          <StoreListRow
            row={row}
            locator={locator}
            isSelected={index === selectedIndex}
            onPress={() => onPressStore(row.result.store)}
          />
        )
      }
    />
  );
}

/** "56 stores" and the sort order, once there are matches. */
export function ResultSummary({ locator: { results, location } }: { locator: StoreLocator }) {
  if (results.openingNext.length > 0) return <SectionHeading title={t('stores.noneOpenNearby')} />;
  if (results.matches.length === 0) return null;
  return (
    <SectionHeading
      title={t('stores.count', { count: results.matches.length })}
      trailing={
        <SupportingText weight="medium">
          {t(location.position ? 'stores.nearestFirst' : 'stores.alphabetical')}
        </SupportingText>
      }
    />
  );
}
