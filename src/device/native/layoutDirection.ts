import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../adapters';

export const layoutDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  async reloadWithDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    await reloadAppAsync('Layout direction changed');
  },
};
