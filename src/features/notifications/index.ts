export { InboxButton } from './components/InboxButton';
export { usePushNotifications } from './hooks/usePushNotifications';
export { InboxScreen } from './screens/InboxScreen';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
