import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { useDocumentCleanup } from '@/components/documents/useDocumentCleanup';
import { SheetProvider } from '@/components/SheetProvider';
import { SnackbarHost } from '@/components/Snackbar';
import { userQueryClient } from '@/data/queryClients';
import { useSessionStore } from '@/data/session';
import { AppLock } from '@/features/lock';
import { MinimumVersionGuard } from '@/features/update';
import { useAssistantWithdrawal } from '@/features/repeats';
import { useStartup } from '../hooks/useStartup';

export function RootLayout() {
  const { isReady } = useStartup();
  const { colors, isDark } = useUnistyles().theme;
  const isSignedIn = useSessionStore(state => state.session !== null);
  useDocumentCleanup(isSignedIn);
  useAssistantWithdrawal(isReady && !isSignedIn);
  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={userQueryClient}>
          <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
          >
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <MinimumVersionGuard>
              <AppLock>
                <SheetProvider>
                  <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Protected guard={isSignedIn}>
                      <Stack.Screen name="(account)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isSignedIn}>
                      {/* A transition would reveal the screen that the lock screen covered. */}
                      <Stack.Screen name="sign-in" options={{ animation: 'none' }} />
                      <Stack.Screen name="sign-up" />
                      <Stack.Screen name="reset-password" />
                    </Stack.Protected>
                  </Stack>
                </SheetProvider>
                <SnackbarHost />
              </AppLock>
            </MinimumVersionGuard>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
