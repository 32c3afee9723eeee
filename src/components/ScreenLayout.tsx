import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';

interface ScreenLayoutProps {
  /** A TitleBar. It stays at the top. */
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** A new value, such as another filter, remounts the content and scrolls to its top. */
  contentKey?: string;
  /** Omits the scroll view and its padding, for a list, a map or a web view. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  onRefresh,
  contentKey,
  hasOwnScroll,
  children,
}: ScreenLayoutProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={styles.header}>{header}</View>
        {hasOwnScroll ? (
          <View style={{ flex: 1 }}>{children}</View>
        ) : (
          <ScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            <View style={[styles.content, !footer && styles.contentWithoutFooter]}>{children}</View>
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Props for a RefreshControl or a list. The spinner shows for a pull, not a background refresh. */
export function usePullToRefresh(refreshData: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refreshData?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  header: {
    paddingTop: Math.max(runtime.insets.top, 8) + 8,
    paddingBottom: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    gap: CARD_GAP,
  },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
  },
  contentWithoutFooter: { paddingBottom: runtime.insets.bottom + SCREEN_PADDING },
  footer: {
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: Math.max(runtime.insets.bottom, 8) + 8,
  },
}));
