import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { buildApiUrl } from './api/client';

/** The app is online when Sila's server answers, not merely when the phone has a network. */
export function startConnectivityMonitor() {
  NetInfo.configure({
    reachabilityUrl: buildApiUrl('/healthz'),
    useNativeReachability: false,
    reachabilityTest: async response => response.status === 204,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a probe is running.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    // iOS reports no network change that happened in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
