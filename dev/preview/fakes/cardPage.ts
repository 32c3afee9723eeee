import type { CardPage } from '@/device/adapters';
import { waitUntilClosed } from './systemDialog';

/** Shows the simulator's page in a frame. The page posts a message instead of redirecting. */
export const cardPage: CardPage = {
  async openPage(url) {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = `display: grid; grid-template-rows: 48px 1fr; width: 100%; height: 100%;
      max-width: none; max-height: none; padding: 0; border: 0; color-scheme: light dark`;
    const closeButton = Object.assign(document.createElement('button'), {
      textContent: '✕',
      ariaLabel: 'Close the card page',
      onclick: () => dialog.close(),
    });
    closeButton.style.cssText =
      'width: 56px; border: 0; outline: 0; background: none; font-size: 18px';
    const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Card page' });
    frame.style.cssText = 'width: 100%; height: 100%; border: 0';
    dialog.append(closeButton, frame);

    const handleMessage = ({ data }: MessageEvent) =>
      data === 'card-page-completed' && dialog.close('completed');
    window.addEventListener('message', handleMessage);
    const result = await waitUntilClosed(dialog);
    window.removeEventListener('message', handleMessage);
    return result === 'completed' ? 'completed' : 'dismissed';
  },
};
