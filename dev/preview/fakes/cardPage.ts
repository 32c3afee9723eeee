import type { CardPage, CardPageOutcome } from '@/device/adapters';
import { waitUntilClosed } from './systemDialog';

/** Shows the simulator's page in a frame. The page posts a message instead of redirecting. */
export const cardPage: CardPage = {
  async openPage(url) {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = `display: grid; grid-template: 48px 1fr / auto auto; width: 100%;
      height: 100%; max-width: none; max-height: none; padding: 0; border: 0;
      color-scheme: light dark`;
    const closeButton = createToolbarButton('✕', () => dialog.close());
    closeButton.ariaLabel = 'Close the card page';
    // Stands in for Android's app switcher.
    const switchButton = createToolbarButton('Switch to Sila', () => dialog.close('interrupted'));
    switchButton.style.justifySelf = 'end';
    const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Card page' });
    frame.style.cssText = 'grid-column: span 2; width: 100%; height: 100%; border: 0';
    dialog.append(closeButton, switchButton, frame);

    const handleMessage = ({ data }: MessageEvent) =>
      data === 'card-page-completed' && dialog.close('completed');
    window.addEventListener('message', handleMessage);
    const returnValue = await waitUntilClosed(dialog);
    window.removeEventListener('message', handleMessage);
    return (returnValue || 'dismissed') as CardPageOutcome;
  },
};

function createToolbarButton(textContent: string, onclick: () => void) {
  const button = Object.assign(document.createElement('button'), { textContent, onclick });
  button.style.cssText = `justify-self: start; padding: 0 20px; border: 0; outline: 0;
    background: none; font-size: 16px`;
  return button;
}
