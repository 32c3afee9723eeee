export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { DevicesScreen } from './screens/DevicesScreen';
export { SavedCardsScreen } from './screens/SavedCardsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
