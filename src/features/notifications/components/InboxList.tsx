import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/ListSection';
import { PushPermissionBanner } from '@/components/PushPermissionBanner';
import { QueryContent } from '@/components/QueryContent';
import { usePullToRefresh } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import type { Notification } from '@/data/api/schema';
import type { useInboxQuery } from '@/data/queries/notifications';
import { Column } from '@/design-system/layout';
import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { formatRecentDay } from '@/i18n/dates';
import { NotificationCard } from './NotificationCard';

export function InboxList({ query }: { query: ReturnType<typeof useInboxQuery> }) {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  const refreshProps = usePullToRefresh(query.refetch);
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      {...refreshProps}
      data={addDayHeadings(query.data?.pages.flatMap(page => page.items) ?? [])}
      keyExtractor={row => row.notification.id}
      renderItem={({ item: { dayHeading, notification } }) => (
        <Column gap={8} style={{ paddingBottom: 8 }}>
          {dayHeading !== undefined && <SectionHeading title={dayHeading} />}
          <NotificationCard notification={notification} />
        </Column>
      )}
      // FlatList repeats this call when its height changes, as it does when an error appears.
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      ListHeaderComponent={
        <Column gap={CARD_GAP} style={{ paddingBottom: CARD_GAP }}>
          <StaleBanner query={query} />
          <PushPermissionBanner />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonList rowCount={6} />}>
          {() => <EmptyInbox />}
        </QueryContent>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="secondary"
            label={t('notifications.showOlder')}
            requiresConnection
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

function addDayHeadings(notifications: Notification[]) {
  const days = notifications.map(notification => formatRecentDay(notification.createdAt));
  return notifications.map((notification, index) => ({
    notification,
    dayHeading: days[index] === days[index - 1] ? undefined : days[index],
  }));
}

function EmptyInbox() {
  return (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('notifications.chooseCategories')}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </EmptyState>
  );
}
