import type { VoiceAssistant } from '@/device/voiceAssistant';

/** Stores the published shortcuts where the browser's developer tools and the tests can read them. */
export const voiceAssistant: VoiceAssistant = {
  setShortcuts: async shortcuts =>
    localStorage.setItem('voice-shortcuts', JSON.stringify(shortcuts)),
};
