import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';

/** The space between the caret and the keyboard. It holds a field's message and one button. */
export const KEYBOARD_CLEARANCE = 136;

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
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <View style={styles.screen}>
      <View style={styles.header}>{header}</View>
      {hasOwnScroll ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <KeyboardAwareScrollView
          key={contentKey}
          mode="layout"
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          <View style={[styles.content, !footer && styles.contentWithoutFooter]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      )}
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
    backgroundColor: theme.colors.background,
  },
}));
