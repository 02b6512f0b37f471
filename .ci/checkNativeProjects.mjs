// Usage: node .ci/checkNativeProjects.mjs <project directory after `expo prebuild`>
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

const projectDirectory = process.argv[2];
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);

async function readManifest(...segments) {
  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
  return (await readAndroidManifestAsync(resolvePath(...segments))).manifest;
}

function listPermissions(manifest, { isRemoved }) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name']);
}

/** Gradle merges these into the app's manifest, so their permissions count unless the app removes them. */
function readLibraryManifests() {
  const manifestPaths = readdirSync(resolvePath('node_modules'), { recursive: true }).filter((filePath) =>
    /android\/src\/(main|release)\/AndroidManifest\w*\.xml$/i.test(filePath),
  );
  assert.notEqual(manifestPaths.length, 0, 'Expected library manifests in node_modules');
  return Promise.all(manifestPaths.map((manifestPath) => readManifest('node_modules', manifestPath)));
}

const mainManifest = await readManifest('android/app/src/main/AndroidManifest.xml');
const infoPlist = plist.parse(readFileSync(resolvePath('ios/Flutewise/Info.plist'), 'utf8'));

test('an Android production build requests no permission', async () => {
  const removedPermissions = listPermissions(mainManifest, { isRemoved: true });
  const requestedPermissions = [mainManifest, ...(await readLibraryManifests())]
    .flatMap((manifest) => listPermissions(manifest, { isRemoved: false }))
    .filter((permission) => !removedPermissions.includes(permission));
  assert.deepEqual(requestedPermissions, []);
});

test('an Android debug build requests INTERNET to reach Metro', async () => {
  const debugManifest = await readManifest('android/app/src/debug/AndroidManifest.xml');
  assert.ok(listPermissions(debugManifest, { isRemoved: false }).includes('android.permission.INTERNET'));
});

test('Android backup is enabled, with no rules that exclude files', () => {
  const attributes = mainManifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'true');
  assert.equal(attributes['android:fullBackupContent'], undefined);
  assert.equal(attributes['android:dataExtractionRules'], undefined);
});

test('iOS has only the photo library usage description', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys, ['NSPhotoLibraryUsageDescription']);
});

test('iOS backup includes AsyncStorage', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});
