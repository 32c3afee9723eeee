import { router } from 'expo-router';
import { create } from 'zustand';

import { showOfflineSnackbar } from '@/components/Snackbar';
import { getActiveLine } from '@/data/activeLine';
import { useIsOnline } from '@/data/connectivity';
import { homeQuery } from '@/data/queries/home';
import { userQueryClient } from '@/data/queryClients';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from './actions';

/** The action that opens once the user has chosen a line that it applies to. */
export const useLineSwitchStore = create<{ actionKey: ActionKey | null }>(() => ({
  actionKey: null,
}));

export function closeLineSwitch() {
  useLineSwitchStore.setState({ actionKey: null });
}

export function navigateToAction(actionKey: ActionKey) {
  const { route, tabRoute } = ACTION_REGISTRY[actionKey];
  const isOnTab = !router.canDismiss();
  router.navigate(tabRoute && isOnTab ? tabRoute : route);
}

/** Returns a function that opens an action, or offers another line when it needs one. */
export function useOpenAction(): (key: ActionKey) => void {
  const isOnline = useIsOnline();
  return actionKey => {
    const action = ACTION_REGISTRY[actionKey];
    const lines = userQueryClient.getQueryData(homeQuery.queryKey)?.lines;
    const needsOtherLine = lines && !appliesToLineType(actionKey, getActiveLine(lines)?.type);

    if (action.requiresConnection && !isOnline) showOfflineSnackbar();
    else if (needsOtherLine) useLineSwitchStore.setState({ actionKey });
    else navigateToAction(actionKey);
  };
}
