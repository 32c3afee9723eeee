import { readFileSync, writeFileSync } from 'node:fs';

import { runExpo } from '../expoCli';

/** Writes the git-ignored ios/ and android/ directories. */
export function generateNativeProjects(environment: Record<string, string>) {
  const packageJson = readFileSync('package.json');
  try {
    runExpo(['prebuild', '--clean', '--no-install'], { ...environment, EXPO_NO_GIT_STATUS: '1' });
  } finally {
    writeFileSync('package.json', packageJson); // Prebuild adds scripts to it.
  }
}
