import type { ShareSheet } from '@/device/shareSheet';
import { showSystemDialog } from './systemDialog';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    const [firstLine] = text.split('\n');
    const option = await showSystemDialog(`Share "${firstLine}"`, ['Copy', 'Cancel']);
    if (option === 'Copy') await navigator.clipboard.writeText(text);
  },
};
