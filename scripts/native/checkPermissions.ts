import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

function listMatches(filePath: string, pattern: RegExp) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(match => match[1]).sort();
}

export function checkPermissions() {
  const grantedPermission = /<uses-permission android:name="android.permission.(\w+)"\/>/g;
  assert.deepEqual(listMatches('android/app/src/main/AndroidManifest.xml', grantedPermission), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);

  // expo-dev-client adds the local network text and removes it from release builds.
  const usageDescription = /NS(?!LocalNetwork)(\w+)UsageDescription/g;
  const expected = ['Contacts', 'FaceID', 'LocationWhenInUse'];
  for (const file of ['Info.plist', 'Supporting/ar.lproj/InfoPlist.strings']) {
    assert.deepEqual(listMatches(`ios/Sila/${file}`, usageDescription), expected);
  }
}
