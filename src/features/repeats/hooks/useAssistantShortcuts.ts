import { useEffect } from 'react';

import { useVoiceShortcutsQuery } from '@/data/queries/voiceShortcuts';
import { useDevice } from '@/device/adapters';

/** Keeps the voice assistant's shortcuts equal to the signed-in user's templates. */
export function useAssistantPublication() {
  const { voiceAssistant } = useDevice();
  const templates = useVoiceShortcutsQuery().data;

  useEffect(() => {
    if (!templates) return;
    void voiceAssistant.setShortcuts(
      templates.map(({ id, phrase }) => ({ id, phrase, url: `sila://repeats/${id}/run` })),
    );
  }, [voiceAssistant, templates]);
}

/** Withdraws the shortcuts whenever there is no session, however it ended. */
export function useAssistantWithdrawal(isSignedOut: boolean) {
  const { voiceAssistant } = useDevice();

  useEffect(() => {
    if (isSignedOut) void voiceAssistant.setShortcuts([]);
  }, [voiceAssistant, isSignedOut]);
}
