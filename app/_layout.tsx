import { CrashScreen, RootLayout } from '@/features/shell';

export default RootLayout;
export const ErrorBoundary = CrashScreen;
