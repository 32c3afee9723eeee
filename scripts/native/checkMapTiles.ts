import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true }).sort();
}

export function checkMapTiles() {
  const expected = listFiles('assets/map-tiles');
  assert.deepEqual(listFiles('android/app/src/main/assets/map-tiles'), expected);
  assert.deepEqual(listFiles('ios/Sila/map-tiles'), expected);

  const xcodeProject = readFileSync('ios/Sila.xcodeproj/project.pbxproj', 'utf8');
  assert.match(xcodeProject, /map-tiles in Resources \*\/,/);
  assert.match(xcodeProject, /Sila\/map-tiles.*lastKnownFileType = folder;/);
}
