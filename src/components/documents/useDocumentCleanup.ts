import { useEffect } from 'react';

import { useDevice } from '@/device/adapters';

/** Deletes the shared files whenever there is no session: at launch and after any sign-out. */
export function useDocumentCleanup(isSignedIn: boolean) {
  const { documents } = useDevice();
  useEffect(() => {
    if (!isSignedIn) documents.deleteFiles();
  }, [documents, isSignedIn]);
}
