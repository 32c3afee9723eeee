import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useConfigurationQuery } from '@/data/queries/configuration';
import { compareVersions } from '@/domain/version/compareVersions';
import { UpdateScreen } from '../screens/UpdateScreen';

/** Replaces the app with the update screen once the server is known to require a newer version. */
export function MinimumVersionGuard({ children }: { children: ReactNode }) {
  const configuration = useConfigurationQuery().data;
  const installedVersion = Constants.expoConfig?.version;
  if (!configuration || !installedVersion) return children;
  if (compareVersions(installedVersion, configuration.minimumAppVersion) < 0) {
    return (
      <UpdateScreen
        installedVersion={installedVersion}
        storeUrl={Platform.OS === 'ios' ? configuration.appStoreUrl : configuration.playStoreUrl}
        supportPhone={configuration.supportPhone}
      />
    );
  }
  return children;
}
