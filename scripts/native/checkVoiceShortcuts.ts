import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const BUILT_IN_LINKS = ['sila://repeats/recharge/run', 'sila://repeats/pay-bill/run'];

function assertFileContains(filePath: string, expectedTexts: string[]) {
  const content = readFileSync(filePath, 'utf8');
  for (const expected of expectedTexts) {
    assert.ok(content.includes(expected), `${filePath} does not contain ${expected}`);
  }
}

export function checkVoiceShortcuts() {
  checkAppIntents();
  checkPhraseTranslations();
  checkAndroidShortcuts();
  checkAutolinking();
}

function checkAppIntents() {
  assertFileContains('ios/Sila/SilaAppShortcuts.swift', [
    ': AppShortcutsProvider',
    ...BUILT_IN_LINKS,
  ]);
  assertFileContains('ios/Sila/AppDelegate.swift', ['SilaAppShortcuts.observeStore()']);
  assertFileContains('ios/Sila.xcodeproj/project.pbxproj', [
    'SilaAppShortcuts.swift in Sources',
    'AppShortcuts.strings in Resources',
    'ar.lproj/AppShortcuts.strings',
    'en.lproj/AppShortcuts.strings',
  ]);
}

function checkPhraseTranslations() {
  // A .strings key spells Swift's `\(.name)` and `\(\.$name)` as `${name}`.
  const phraseKeys = readFileSync('ios/Sila/SilaAppShortcuts.swift', 'utf8')
    .replace(/\\\([\\.$]+(\w+)\)/g, '$${$1}')
    .match(/"[^"\n]*\$\{applicationName\}[^"\n]*"/g);
  assert.ok(phraseKeys, 'SilaAppShortcuts.swift contains no phrase');
  for (const language of ['ar', 'en']) {
    assertFileContains(`ios/Sila/Supporting/${language}.lproj/AppShortcuts.strings`, phraseKeys);
  }
}

function checkAndroidShortcuts() {
  assertFileContains('android/app/src/main/AndroidManifest.xml', [
    'android:name="android.app.shortcuts" android:resource="@xml/shortcuts"',
  ]);
  assertFileContains('android/app/src/main/res/xml/shortcuts.xml', [
    '<capability-binding android:key="actions.intent.OPEN_APP_FEATURE">',
    'android:targetClass="jo.sila.app.MainActivity"',
    ...BUILT_IN_LINKS,
  ]);
}

function checkAutolinking() {
  for (const platform of ['apple', 'android']) {
    const output = execFileSync('npx', [
      '--no',
      '--',
      'expo-modules-autolinking',
      'resolve',
      '--json',
      '--platform',
      platform,
    ]);
    assert.ok(
      output.includes('VoiceShortcutsModule'),
      `VoiceShortcutsModule is not autolinked for ${platform}`,
    );
  }
}
