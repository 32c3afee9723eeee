export const lock = {
  title: 'Sila is locked',
  message: 'Unlock it to continue.',
  promptMessage: "Confirm that it's you",
  unlock: {
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    generic: 'Unlock with fingerprint or face',
  },
  switchLabel: {
    faceId: 'Sign in with Face ID',
    touchId: 'Sign in with Touch ID',
    generic: 'Biometric login',
  },
  usePassword: 'Sign in with password',
  notRecognized: {
    one: 'Not recognized. 1 try left.',
    other: 'Not recognized. {{count}} tries left.',
  },
  sessionEnded: "We couldn't confirm that it's you. Sign in with your password.",
  offerTitle: 'Enable biometric login',
  offerSubtitle: 'You can change this later in Settings.',
  offerMessage: 'Only you can see your lines and pay with your cards, with no password to type.',
  enable: 'Enable',
  notNow: 'Not now',
  enableResults: {
    succeeded: 'Biometric login is on',
    failed: 'Not recognized. Try again.',
    unavailable: "Check that a fingerprint or face is set up in your phone's settings.",
  },
};
