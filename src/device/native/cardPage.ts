import { openAuthSessionAsync } from 'expo-web-browser';

import type { CardPage } from '../adapters';

// Equal to the server's CARD_RETURN_URL.
const RETURN_URL = 'sila://card-return';

export const cardPage: CardPage = {
  async openPage(url) {
    // An ephemeral session shares no cookies, so iOS shows no sign-in consent dialog.
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    return result.type === 'success' ? 'completed' : 'dismissed';
  },
};
