import { router } from 'expo-router';

import { showOfflineSnackbar } from '@/components/Snackbar';
import { useIsOnline } from '@/data/connectivity';
import { ACTION_REGISTRY, type ActionKey } from './actions';

export function useOpenAction(): (key: ActionKey) => void {
  const isOnline = useIsOnline();
  return key => {
    const action = ACTION_REGISTRY[key];
    if (action.requiresConnection && !isOnline) showOfflineSnackbar();
    else router.navigate(action.route);
  };
}
