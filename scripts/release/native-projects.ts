import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY, runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** docs/release-checklist.md gives the reason for each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'READ_CONTACTS',
  'READ_SMS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_LAUNCHER_USAGE_KEY = 'NSLocalNetworkUsageDescription';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** Gradle merges the manifest of every native library into the app's. */
function readLibraryManifests(): Promise<Manifest[]> {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
  );
  return Promise.all(
    Object.keys(dependencies)
      .map((name) =>
        path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
}

function listMergedPermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const permissions = listMergedPermissions([manifest, ...(await readLibraryManifests())]);

  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['sliprow']);
  assert.equal(
    application['android:usesCleartextTraffic'],
    'false',
    'Android must refuse cleartext',
  );
  assert.equal(application['android:supportsRtl'], 'false', 'Android must not mirror the layout');
  assert.equal(application['android:allowBackup'], 'false', 'Android backup must be off');
  assert.match(
    readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=256$/m,
  );
  console.log(`android permissions: ${permissions.join(', ')}`);
}

function checkIosProject(iosDirectory: string): void {
  const info = plist.parse(readFileSync(path.join(iosDirectory, 'Sliprow/Info.plist'), 'utf8'));
  const usageKeys = Object.keys(info)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEV_LAUNCHER_USAGE_KEY)
    .sort();
  const xcodeProject = readFileSync(
    path.join(iosDirectory, 'Sliprow.xcodeproj/project.pbxproj'),
    'utf8',
  );

  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert(
    xcodeProject.includes(`Delete :${DEV_LAUNCHER_USAGE_KEY}`),
    `No build phase removes ${DEV_LAUNCHER_USAGE_KEY}`,
  );
  for (const key of usageKeys) {
    assert.match(info[key], /^Sliprow /, `${key} must give the app's own reason`);
  }
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  );
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['sliprow', 'app.sliprow']);
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  console.log(`ios permissions: ${usageKeys.join(', ')}`);
}

/** Generates the production projects in `projectDirectory`, because prebuild edits its project. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  await checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
}
