export function isDesktopWindow() {
  return window.parent === window && window.innerWidth > 600;
}

/** Loads the app in a frame, so that it measures a phone-sized window. */
export function showPhoneFrame() {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'Sila',
  });
  frame.style.cssText = `width: 390px; height: min(844px, 100vh - 48px); margin: auto;
    border: 8px solid #17191c; border-radius: 36px; box-shadow: 0 24px 64px #0004`;
  document.body.style.cssText = 'display: flex; background: #d8d7d3';
  document.body.replaceChildren(frame);
}
