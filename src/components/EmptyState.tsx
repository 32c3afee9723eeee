import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

const MIN_BUTTON_WIDTH = 168;

interface IllustratedMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

export function IllustratedMessage({ icon, tone, title, message }: IllustratedMessageProps) {
  const colors = useColors();
  const ringStyle = { borderWidth: 1, borderRadius: RADII.full, borderColor: colors.outline };
  return (
    <Column align="center" gap={8} style={{ paddingHorizontal: 16 }}>
      <View style={{ ...ringStyle, padding: 20, marginBottom: 12 }}>
        <View style={{ ...ringStyle, padding: 22, backgroundColor: colors.surface }}>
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
      gap={20}
      style={{ flexGrow: 1, paddingTop: 24, paddingBottom: 48 }}
    >
      <IllustratedMessage {...messageProps} />
      {!!children && (
        <Column gap={8} style={{ minWidth: MIN_BUTTON_WIDTH }}>
          {children}
        </Column>
      )}
    </Column>
  );
}
