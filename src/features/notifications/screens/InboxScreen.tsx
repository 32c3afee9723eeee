import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';

import { ScreenLayout } from '@/components/ScreenLayout';
import { showSnackbar } from '@/components/Snackbar';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { describeError } from '@/data/api/errors';
import {
  useInboxQuery,
  useMarkAllReadMutation,
  useUnreadCount,
} from '@/data/queries/notifications';
import { t } from '@/i18n';
import { InboxList } from '../components/InboxList';

export function InboxScreen() {
  const inboxQuery = useInboxQuery();
  const markAllRead = useMarkAllReadMutation();
  const hasUnread =
    useUnreadCount() > 0 || inboxQuery.data?.pages[0]?.items.some(item => !item.read);

  const actions = (
    <>
      {hasUnread && (
        <ToolbarButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={() =>
            markAllRead.mutate(undefined, { onError: error => showSnackbar(describeError(error)) })
          }
        />
      )}
      <ToolbarButton
        icon={Settings}
        label={t('actions.notification_settings.title')}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </>
  );
  return (
    <ScreenLayout
      header={<TitleBar title={t('notifications.title')} actions={actions} />}
      hasOwnScroll
    >
      <InboxList query={inboxQuery} />
    </ScreenLayout>
  );
}
