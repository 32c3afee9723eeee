import { router } from 'expo-router';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/Card';
import { getLineName } from '@/components/lines/lineLabels';
import { SupportingText, Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { Touchable } from '@/components/Touchable';
import type { Notification } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { useMarkReadMutation } from '@/data/queries/notifications';
import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { joinParts } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatWithPattern } from '@/i18n/dates';
import { getAllowedRoute } from '@/navigation/systemLinks';
import { CATEGORY_ICONS } from '../categories';

export function NotificationCard({ notification }: { notification: Notification }) {
  const lines = useLines();
  const markRead = useMarkReadMutation();
  const isUnread = !notification.read;
  const line = lines.length > 1 && lines.find(({ id }) => id === notification.lineId);
  const title = localizeText(notification.title);
  const body = localizeText(notification.body);
  const time = formatWithPattern(notification.createdAt, 'h:mm A');
  const caption = joinParts(line && getLineName(line), time);

  function openNotification() {
    if (isUnread) markRead.mutate(notification.id);
    const route = getAllowedRoute(notification.link);
    if (route) router.navigate(route);
  }

  return (
    <Touchable
      aria-label={joinParts(isUnread && t('notifications.unread'), title, body, caption)}
      onPress={openNotification}
    >
      <Card>
        <Row align="flex-start" gap={12}>
          <TintedIcon {...CATEGORY_ICONS[notification.category]} />
          <Column flex={1} gap={2}>
            <Row justify="space-between" gap={8}>
              <Text weight={isUnread ? 'bold' : 'medium'}>{title}</Text>
              {isUnread && <View style={styles.unreadDot} />}
            </Row>
            <SupportingText color={isUnread ? 'onSurface' : 'onSurfaceVariant'}>
              {preventCodeWrapping(body)}
            </SupportingText>
            <SupportingText variant="caption" style={{ marginTop: 4 }}>
              {caption}
            </SupportingText>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

/** Puts a word joiner after each hyphen of a code such as SL-7K2M-9QX4, so it stays on one line. */
function preventCodeWrapping(text: string) {
  return text.replace(/-(?=[A-Z\d])/g, '-\u2060');
}

const styles = StyleSheet.create(theme => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADII.full,
    backgroundColor: theme.colors.primary,
  },
}));
