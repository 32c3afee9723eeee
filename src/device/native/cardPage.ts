import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import type { CardPage } from '../adapters';

// Equal to the server's CARD_RETURN_URL.
const RETURN_URL = 'sila://card-return';

export const cardPage: CardPage = {
  async openPage(url) {
    // An ephemeral session shares no cookies, so iOS shows no sign-in consent dialog.
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    if (result.type === 'success') return 'completed';
    // Only iOS reports a closed page. Android reports `dismiss` whenever the app becomes active,
    // also while the page waits in its own task for a 3-D Secure code.
    return result.type === WebBrowserResultType.CANCEL ? 'dismissed' : 'interrupted';
  },
};
