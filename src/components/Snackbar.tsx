import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

import { RADII } from '@/design-system/metrics';
import { t } from '@/i18n';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_DURATION_MS = 3500;

const useSnackbarStore = create<{ message: { text: string } | null }>(() => ({ message: null }));

export function showSnackbar(text: string) {
  useSnackbarStore.setState({ message: { text } });
}

export function showOfflineSnackbar() {
  showSnackbar(t('common.noConnection'));
}

export function SnackbarHost() {
  const message = useSnackbarStore(state => state.message);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideSnackbar, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <KeyboardStickyView
      style={{ position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' }}
    >
      <View role="alert" style={styles.snackbar}>
        <Text variant="footnote" weight="semibold" color="background" isCentered>
          {message.text}
        </Text>
      </View>
    </KeyboardStickyView>
  );
}

function hideSnackbar() {
  useSnackbarStore.setState({ message: null });
}

const styles = StyleSheet.create((theme, runtime) => ({
  snackbar: {
    marginBottom: runtime.insets.bottom + 88,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: theme.colors.onSurface,
  },
}));
