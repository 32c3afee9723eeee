import type { AppSwitcherPrivacy } from '@/device/biometrics';

/** A browser has no app switcher. */
export const appSwitcherPrivacy: AppSwitcherPrivacy = { setContentHidden: async () => {} };
