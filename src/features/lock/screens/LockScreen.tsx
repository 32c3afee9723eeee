import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { LogoMark } from '@/components/LogoMark';
import { Text } from '@/components/Text';
import { useAndroidBackButton } from '@/components/useAndroidBackButton';
import { MAX_UNLOCK_ATTEMPTS } from '@/data/appLock';
import { Column } from '@/design-system/layout';
import { SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { BIOMETRIC_ICONS } from '../biometricIcons';
import { useBiometricHardware } from '../hooks/useBiometricHardware';
import { useUnlock } from '../hooks/useUnlock';

export function LockScreen() {
  const insets = useSafeAreaInsets();
  const method = useBiometricHardware()?.method ?? 'generic';
  const { attemptsRemaining, isPrompting, isSigningOut, showPrompt, signOut } = useUnlock();
  useAndroidBackButton(() => BackHandler.exitApp());
  useDismissedKeyboard();

  return (
    <View role="dialog" aria-modal aria-label={t('lock.title')} style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <GradientSurface ringsSize={520} style={{ flex: 1 }}>
        <ScrollView
          bounces={false}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 8,
            paddingTop: insets.top,
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: insets.bottom + SCREEN_PADDING,
          }}
        >
          <Column align="center" justify="center" gap={8} style={{ flexGrow: 1, padding: 16 }}>
            <LogoMark height={84} />
            <Text
              role="heading"
              variant="display"
              color="onGradient"
              isCentered
              style={{ marginTop: 24 }}
            >
              {t('lock.title')}
            </Text>
            <Text color="onGradientVariant" isCentered>
              {t('lock.message')}
            </Text>
          </Column>
          {attemptsRemaining > 0 && attemptsRemaining < MAX_UNLOCK_ATTEMPTS && (
            <Banner tone="error" message={t('lock.notRecognized', { count: attemptsRemaining })} />
          )}
          <Button
            variant="primaryOnGradient"
            icon={BIOMETRIC_ICONS[method]}
            label={t(`lock.unlock.${method}`)}
            isLoading={isPrompting}
            isDisabled={isSigningOut}
            onPress={showPrompt}
          />
          <Button
            variant="secondaryOnGradient"
            label={t('lock.usePassword')}
            isLoading={isSigningOut}
            onPress={signOut}
          />
        </ScrollView>
      </GradientSurface>
    </View>
  );
}

// A field beneath the lock screen can hold the focus, or take it when a link opens its screen.
function useDismissedKeyboard() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}
