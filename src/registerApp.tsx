import './design-system/configureUnistyles';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { setApiUrl } from './data/api/client';
import { startConnectivityMonitor } from './data/connectivity';
import { ColorsProvider } from './design-system/useColors';
import { DeviceContext, type DeviceAdapters } from './device/adapters';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function registerApp(
  adapters: DeviceAdapters,
  apiUrl: string | undefined,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  void preventAutoHideAsync();
  setApiUrl(apiUrl);
  startConnectivityMonitor();
  registerRootComponent(() => (
    <DeviceContext value={adapters}>
      <ColorsProvider>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </ColorsProvider>
    </DeviceContext>
  ));
}
