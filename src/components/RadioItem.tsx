import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { playSelectionHaptic } from '@/device/haptics';
import { ListItem } from './ListItem';

interface RadioItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioItem({ isSelected, onSelect, ...itemProps }: RadioItemProps) {
  return (
    <ListItem
      {...itemProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.indicator, isSelected && styles.selected]} />}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    />
  );
}

const styles = StyleSheet.create(theme => ({
  indicator: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: theme.colors.onSurfaceVariant,
  },
  selected: { borderWidth: 7, borderColor: theme.colors.primary },
}));
