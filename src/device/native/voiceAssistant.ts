import { requireNativeModule } from 'expo';

import type { VoiceAssistant } from '../voiceAssistant';

/** Implemented in modules/voice-shortcuts. */
export const voiceAssistant: VoiceAssistant = {
  setShortcuts: shortcuts =>
    requireNativeModule<VoiceAssistant>('VoiceShortcuts').setShortcuts(shortcuts),
};
