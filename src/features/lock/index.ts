export { AppLock } from './components/AppLock';
export { BiometricLoginOffer } from './components/BiometricLoginOffer';
export { BiometricLoginSwitch } from './components/BiometricLoginSwitch';
export { useBiometricHardware } from './hooks/useBiometricHardware';
