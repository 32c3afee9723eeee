import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** The project uses no Expo service, so the CLI never needs the internet. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function runExpo(args: string[], environment: Record<string, string> = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** Runs `expo export` on every core. Metro's default uses only one of two. */
export function exportBundles(args: string[], environment: Record<string, string> = {}) {
  runExpo(['export', '--max-workers', String(availableParallelism()), ...args], environment);
}
