import { execFileSync } from 'node:child_process';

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
