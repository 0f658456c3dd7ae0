// Generates the iOS and Android projects in a temporary directory and checks their configuration.
// It needs no platform SDK and compiles nothing.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { runExpoCli } from './runExpoCli.mjs';

const PROJECT_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_LOCALES = 'android/app/src/main/res/xml/locales_config.xml';
const INFO_PLIST = 'ios/ChessClockGameDiary/Info.plist';
const PRIVACY_MANIFEST = 'ios/ChessClockGameDiary/PrivacyInfo.xcprivacy';
const LANGUAGE_COUNT = 32;

/** Android grants each of these at installation, without a prompt. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'native-projects-'));

function readProjectFile(filePath) {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`. */
function findMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

function resolveLinkedModules(platform) {
  const resolveArguments = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runExpoCli('autolinking', resolveArguments)).modules;
}

/** Returns the permissions that the app or a linked Expo module requests and the app does not block. */
function listAndroidPermissions() {
  const manifests = resolveLinkedModules('android')
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .concat(ANDROID_MANIFEST)
    .map(readProjectFile)
    .join('\n');
  const requested = findMatches(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const blocked = findMatches(manifests, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
  return [...new Set(requested)].filter((permission) => !blocked.includes(permission)).sort();
}

before(() => {
  for (const inputPath of PROJECT_INPUTS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoCli('cli', ['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android requests only the expected permissions', () => {
  assert.deepEqual(listAndroidPermissions(), EXPECTED_PERMISSIONS);
});

test('Android cloud backup is off', () => {
  assert.match(readProjectFile(ANDROID_MANIFEST), /android:allowBackup="false"/);
});

test('Android reports the keyboard by resizing', () => {
  assert.match(readProjectFile(ANDROID_MANIFEST), /android:windowSoftInputMode="adjustResize"/);
});

test('Android declares every language', () => {
  const languageTags = findMatches(readProjectFile(ANDROID_LOCALES), /android:name="([^"]+)"/g);
  assert.equal(new Set(languageTags).size, LANGUAGE_COUNT);
});

// A build phase of expo-dev-launcher removes this key from release builds.
test('iOS declares no permission except that of the development client', () => {
  const usageKeys = findMatches(readProjectFile(INFO_PLIST), /<key>(\w+UsageDescription)</g);
  assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
});

test('iOS declares no background mode', () => {
  assert.doesNotMatch(readProjectFile(INFO_PLIST), /UIBackgroundModes/);
});

test('iOS declares every language', () => {
  const [array] = findMatches(readProjectFile(INFO_PLIST), /CFBundleLocalizations(.*?)<\/array>/gs);
  assert.equal(new Set(findMatches(array, /<string>(.+)</g)).size, LANGUAGE_COUNT);
});

test('the privacy manifest gives the reason for reading the boot time', () => {
  assert.match(readProjectFile(PRIVACY_MANIFEST), /SystemBootTime<(?:(?!<\/dict>).)*>35F9\.1</s);
});

test('the privacy manifest declares no tracking', () => {
  assert.match(readProjectFile(PRIVACY_MANIFEST), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

for (const [platform, classNames] of Object.entries({
  android: ['CallObserverModule', 'ContinuousClockModule', 'ExpoIapModule'],
  apple: ['BackupExclusionModule', 'CallObserverModule', 'ContinuousClockModule', 'ExpoIapModule'],
})) {
  test(`autolinking for ${platform} finds the local modules and billing`, () => {
    const linkedModulesJson = JSON.stringify(resolveLinkedModules(platform));
    const missingClassNames = classNames.filter((name) => !linkedModulesJson.includes(`${name}"`));
    assert.deepEqual(missingClassNames, []);
  });
}
