import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';

import { describeError } from '@/data/api/errors';
import type { Tone } from '@/design-system/colors';
import { Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  message: string;
  /** Bold text before the message. */
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, title, icon, action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Container`];
  const hasLargeText = useHasLargeText();
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row
      wrap={hasLargeText}
      justify="flex-end"
      gap={10}
      style={{
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: RADII.field,
        backgroundColor,
      }}
    >
      <Icon icon={icon ?? (tone === 'info' ? Info : CircleAlert)} color={tone} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        variant="footnote"
        color={tone}
        style={{ flex: 1, flexBasis: hasLargeText ? '85%' : 0 }}
      >
        {title !== undefined && (
          <Text variant="footnote" weight="semibold" color={tone}>{`${title} `}</Text>
        )}
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={{ padding: 12, margin: -12, maxWidth: hasLargeText ? '100%' : '45%' }}
        >
          <Text
            variant="footnote"
            weight="bold"
            color={tone}
            style={{ textDecorationLine: 'underline' }}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows the message of a failed request, or nothing. */
export function RequestErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="error" message={describeError(error)} /> : null;
}
