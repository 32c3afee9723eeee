import { UnistylesRuntime } from 'react-native-unistyles';

import type { AppearanceMode, SystemAppearance } from '@/device/systemAppearance';
import { usePreferencesStore } from './preferences';

export function applyStoredAppearance(systemAppearance: SystemAppearance) {
  const mode = usePreferencesStore.getState().appearance;
  systemAppearance.setMode(mode);
  UnistylesRuntime.setAdaptiveThemes(mode === 'system');
  if (mode !== 'system') UnistylesRuntime.setTheme(mode);
}

export function changeAppearance(mode: AppearanceMode, systemAppearance: SystemAppearance) {
  usePreferencesStore.setState({ appearance: mode });
  applyStoredAppearance(systemAppearance);
}
