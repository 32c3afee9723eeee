import { Share } from 'react-native';

import type { ShareSheet } from '../shareSheet';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
