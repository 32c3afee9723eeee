import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from './api/client';
import { useIsOnline } from './connectivity';
import { homeQuery, useCachedHome } from './queries/home';
import { userQueryClient } from './queryClients';
import { createUserStore } from './userStorage';

// An edit is kept here until Home, which is also stored on the phone, contains it.
const useShortcutStore = createUserStore<{ unsyncedKeys: string[] | null }>('shortcuts', {
  unsyncedKeys: null,
});

export function saveShortcutKeys(actionKeys: string[]) {
  useShortcutStore.setState({ unsyncedKeys: actionKeys });
}

/** The saved action keys in display order. Undefined until the user edits the shortcut bar. */
export function useSavedShortcutKeys(): string[] | undefined {
  const unsyncedKeys = useShortcutStore(state => state.unsyncedKeys);
  const shortcuts = useCachedHome()?.shortcuts;
  return unsyncedKeys ?? shortcuts?.map(shortcut => shortcut.actionKey);
}

/** Uploads each edit. A failed upload is retried on the next launch or reconnection. */
export function useShortcutSync() {
  const unsyncedKeys = useShortcutStore(state => state.unsyncedKeys);
  const isOnline = useIsOnline();
  // The scope serializes uploads, so an older edit cannot overwrite a newer one.
  const { mutate } = useMutation({ mutationFn: uploadShortcutKeys, scope: { id: 'shortcuts' } });

  useEffect(() => {
    if (unsyncedKeys && isOnline) mutate(unsyncedKeys);
  }, [unsyncedKeys, isOnline, mutate]);
}

async function uploadShortcutKeys(actionKeys: string[]) {
  if (!isLatestEdit(actionKeys)) return;
  const shortcuts = actionKeys.map((actionKey, position) => ({ actionKey, position }));
  await callApi('put', '/v1/me/shortcuts', { body: { shortcuts } });
  await userQueryClient.refetchQueries({ queryKey: homeQuery.queryKey }, { throwOnError: true });
  if (isLatestEdit(actionKeys)) useShortcutStore.setState({ unsyncedKeys: null });
}

function isLatestEdit(actionKeys: string[]): boolean {
  return useShortcutStore.getState().unsyncedKeys === actionKeys;
}
