// Fails when `npm run generate` changes a file.
import { execSync } from 'node:child_process';

function getWorkingTreeDiff() {
  return execSync('git status --porcelain && git diff', { encoding: 'utf8', maxBuffer: Infinity });
}

const diffBefore = getWorkingTreeDiff();
execSync('npm run generate', { stdio: 'inherit' });
if (getWorkingTreeDiff() !== diffBefore) {
  throw new Error('Generated files were out of date. Commit the output of `npm run generate`.');
}
