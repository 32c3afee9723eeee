/** Android chooses the sensor itself, so its method is `generic`. */
export type BiometricMethod = 'faceId' | 'touchId' | 'generic';

export interface BiometricHardware {
  method: BiometricMethod;
  isEnrolled: boolean;
}

/** `unavailable` covers a system lockout, removed enrolment and a withdrawn permission. */
export type BiometricResult = 'succeeded' | 'failed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  /** Resolves to null on a phone without a sensor. */
  getHardware(): Promise<BiometricHardware | null>;
  showPrompt(): Promise<BiometricResult>;
}

export interface AppSwitcherPrivacy {
  setContentHidden(isHidden: boolean): Promise<void>;
}
