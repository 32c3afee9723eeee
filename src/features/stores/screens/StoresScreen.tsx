import { useState } from 'react';

import { useDevice } from '@/device/adapters';
import { StoresListLayout } from '../components/StoresListLayout';
import { StoresMapLayout } from '../components/StoresMapLayout';
import { useStoreLocator } from '../hooks/useStoreLocator';

export function StoresTabScreen() {
  return <StoresScreen isTab />;
}

/** The same screen with a back button, for links and for visitors who are signed out. */
export function FindStoreScreen() {
  return <StoresScreen isTab={false} />;
}

function StoresScreen({ isTab }: { isTab: boolean }) {
  const locator = useStoreLocator();
  const isMapAvailable = useDevice().map.isAvailable();
  const [isMapShown, setIsMapShown] = useState(isMapAvailable);
  return isMapShown ? (
    <StoresMapLayout locator={locator} isTab={isTab} onShowList={() => setIsMapShown(false)} />
  ) : (
    <StoresListLayout
      locator={locator}
      isTab={isTab}
      onShowMap={isMapAvailable ? () => setIsMapShown(true) : undefined}
    />
  );
}
