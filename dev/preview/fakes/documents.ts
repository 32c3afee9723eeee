import type { Documents } from '@/device/documents';
import { waitUntilClosed } from './systemDialog';

const PAGE_WIDTH_PX = 794;

/** Shows a printable page in a frame, and hands any other file to the browser's downloads. */
export const documents: Documents = {
  async shareAsPdf({ fileName, html }) {
    const dialog = Object.assign(document.createElement('dialog'), {
      ariaLabel: fileName,
      dir: 'ltr',
    });
    dialog.style.cssText = `display: grid; grid-template: 48px 1fr / 56px 1fr 72px; width: 100%;
      height: 100%; max-width: none; max-height: none; padding: 0; border: 0; align-items: center;
      font: 600 14px system-ui; color-scheme: light dark`;
    const frame = createPageFrame(html);
    dialog.append(
      createButton('✕', 'Close the document', () => dialog.close()),
      fileName,
      createButton('Print', 'Print the document', () => frame.contentWindow?.print()),
      frame,
    );
    await waitUntilClosed(dialog);
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },

  deleteFiles() {},
};

function createPageFrame(html: string): HTMLIFrameElement {
  const zoom = Math.min(window.innerWidth / PAGE_WIDTH_PX, 1);
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Document',
    srcdoc: `${html}<style media="screen">body { zoom: ${zoom}; padding: 48px }</style>`,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'grid-column: 1 / -1; width: 100%; height: 100%; border: 0';
  return frame;
}

function createButton(textContent: string, ariaLabel: string, onclick: () => void) {
  const button = Object.assign(document.createElement('button'), {
    textContent,
    ariaLabel,
    onclick,
  });
  button.style.cssText = 'height: 100%; border: 0; outline: 0; background: none; font-size: 16px';
  return button;
}
