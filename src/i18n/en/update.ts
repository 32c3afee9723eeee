export const update = {
  title: 'Time to update Sila',
  message:
    'This version is no longer supported. Update it from your app store to continue. Your lines and balance stay as they are.',
  installedVersion: 'Your version: {{version}}',
  action: 'Update now',
  call: 'Call support',
  storeFailed: "We couldn't open the store. Open it yourself and search for Sila.",
  callFailed: "This device can't make calls. Reach us on {{number}}.",
};
