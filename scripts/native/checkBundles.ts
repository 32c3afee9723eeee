import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

export function checkBundles() {
  for (const platform of ['ios', 'android']) {
    const directory = `dist/_expo/static/js/${platform}`;
    const mapName = readdirSync(directory).find(name => name.endsWith('.map'));
    const sources: string[] = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8')).sources;

    assert.ok(sources.includes('/src/registerApp.tsx'), `${platform}: unexpected source paths`);
    const developmentSources = sources.filter(source => /^\/(dev|test|e2e)\//.test(source));
    assert.deepEqual(developmentSources, [], `${platform}: the bundle contains development code`);
  }
}
