import type { SystemAppearance } from '@/device/systemAppearance';

export const systemAppearance: SystemAppearance = {
  setMode(mode) {
    document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
  },
};
