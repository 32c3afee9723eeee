import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/design-system/metrics';

interface CardProps extends ViewProps {
  /** Omits the padding and gap, for rows that bring their own. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  return <View {...viewProps} style={[styles.card, !isFlush && styles.padded, style]} />;
}

export function Divider({ isInset }: { isInset?: boolean }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create(theme => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, backgroundColor: theme.colors.outline },
  inset: { marginHorizontal: 16 },
}));
