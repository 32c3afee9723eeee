// Exports the production bundles and generates the native projects, without a platform SDK.
import { exportBundles } from '../expoCli';
import { checkBundles } from './checkBundles';
import { checkMapTiles } from './checkMapTiles';
import { checkPermissions } from './checkPermissions';
import { checkVoiceShortcuts } from './checkVoiceShortcuts';
import { generateNativeProjects } from './nativeProjects';

const environment = { APP_VARIANT: 'production', EXPO_PUBLIC_API_URL: 'https://api.sila.example' };
// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

generateNativeProjects(environment);
checkPermissions();
checkMapTiles();
checkVoiceShortcuts();

exportBundles(['-p', 'ios', '-p', 'android', '--source-maps', ...bytecodeFlags], environment);
checkBundles();

console.log('The native projects and bundles passed their checks.');
