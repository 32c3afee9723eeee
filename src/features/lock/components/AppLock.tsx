import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBiometricLoginStore, useIsAppLocked } from '@/data/appLock';
import { useDevice } from '@/device/adapters';
import { useBackgroundTimeout } from '../hooks/useBackgroundTimeout';
import { LockScreen } from '../screens/LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so links and payments survive. */
export function AppLock({ children }: { children: ReactNode }) {
  const { appSwitcherPrivacy } = useDevice();
  const isEnabled = useBiometricLoginStore(state => state.isEnabled);
  const isLocked = useIsAppLocked();

  // Some phones report their biometric prompt as the background. It shows only while the app is
  // locked or biometric login is off, so it never starts the timeout.
  useBackgroundTimeout(isEnabled && !isLocked);

  useEffect(() => {
    if (!isEnabled) return;
    void appSwitcherPrivacy.setContentHidden(true);
    return () => void appSwitcherPrivacy.setContentHidden(false);
  }, [appSwitcherPrivacy, isEnabled]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}
