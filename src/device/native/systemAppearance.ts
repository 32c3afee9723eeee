import { Appearance } from 'react-native';

import type { SystemAppearance } from '../systemAppearance';

export const systemAppearance: SystemAppearance = {
  setMode: mode => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
};
