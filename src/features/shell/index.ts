export { AccountLayout } from './components/AccountLayout';
export { RootLayout } from './components/RootLayout';
export { TabsLayout } from './components/TabsLayout';
export { CrashScreen } from './screens/CrashScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
