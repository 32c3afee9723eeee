import { exportBundles } from './expoCli';

exportBundles(['-p', 'web', 'dev/preview']);
