import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useUnreadCount } from '@/data/queries/notifications';
import { RADII } from '@/design-system/metrics';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const unreadCount = useUnreadCount();
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <ToolbarButton
        icon={Bell}
        label={
          hasUnread
            ? t('notifications.bellLabel', { total: unreadCount })
            : t('notifications.title')
        }
        onPress={() => router.navigate('/notifications')}
      />
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="background"
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {unreadCount > MAX_BADGE_COUNT ? isolateLtr(`${MAX_BADGE_COUNT}+`) : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create(theme => ({
  badge: {
    position: 'absolute',
    top: -4,
    end: -4,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: theme.colors.background,
    backgroundColor: theme.colors.error,
    pointerEvents: 'none',
  },
}));
