/** Stands in for a dialog of the operating system. Resolves to the chosen option, or '' on Escape. */
export function showSystemDialog(title: string, options: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title, dir: 'ltr' });
  dialog.style.cssText = `display: grid; gap: 8px; width: 260px; border: 0; border-radius: 16px;
    font: 600 16px system-ui; text-align: center`;
  const buttons = options.map(option => {
    const button = Object.assign(document.createElement('button'), {
      textContent: option,
      onclick: () => dialog.close(option),
    });
    button.style.cssText = 'min-height: 44px; border: 0; border-radius: 12px; font: 16px system-ui';
    return button;
  });
  dialog.append(title, ...buttons);
  return waitUntilClosed(dialog);
}

export function waitUntilClosed(dialog: HTMLDialogElement): Promise<string> {
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
