import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

interface IllustratedMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

export function IllustratedMessage({ icon, tone, title, message }: IllustratedMessageProps) {
  return (
    <Column align="center" gap={8} style={{ paddingHorizontal: 16 }}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <TintedIcon icon={icon} tone={tone} size={72} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </Column>
  );
}

/** An illustration and one sentence, centred in the free space. The children are the next step. */
export function EmptyState({
  children,
  ...messageProps
}: IllustratedMessageProps & { children?: ReactNode }) {
  return (
    <Column
      align="center"
      justify="center"
      gap={16}
      style={{ flexGrow: 1, paddingTop: 24, paddingBottom: 48 }}
    >
      <IllustratedMessage {...messageProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create(theme => ({
  outerRing: {
    padding: 20,
    marginBottom: 12,
    borderWidth: 1,
    borderRadius: RADII.full,
    borderColor: theme.colors.outline,
  },
  innerRing: {
    padding: 22,
    borderWidth: 1,
    borderRadius: RADII.full,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
}));
