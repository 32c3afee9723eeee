import type { LucideIcon } from 'lucide-react-native';

import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { SupportingText } from '@/components/Text';
import { Row } from '@/design-system/layout';

interface SettingsItemProps {
  icon: LucideIcon;
  title: string;
  /** The current choice, or a count. A count of 0 is omitted. */
  value?: string | number;
  onPress: () => void;
}

export function SettingsItem({ icon, title, value, onPress }: SettingsItemProps) {
  return (
    <ListItem
      leading={<Icon icon={icon} color="primary" />}
      title={title}
      trailing={
        <Row gap={4} style={{ flexShrink: 1 }}>
          {!!value && <SupportingText>{value}</SupportingText>}
          <DisclosureIcon />
        </Row>
      }
      onPress={onPress}
    />
  );
}
