// Fails if the native projects would back up the records or request a capability that the app
// does not use. Introspection covers the app's own manifest, not those that Gradle merges into it.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

const USED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

/** The template or a dependency declares each of these. The last stands for the launcher badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.sec.android.provider.badge.permission.READ',
];

const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { modResults, pluginHistory } = JSON.parse(output)._internal;
const { manifest } = modResults.android.manifest;
const { entitlements, infoPlist } = modResults.ios;

const requestedPermissions: string[] = [];
const blockedPermissions: string[] = [];
for (const { $: attributes } of manifest['uses-permission']) {
  const isBlocked = attributes['tools:node'] === 'remove';
  (isBlocked ? blockedPermissions : requestedPermissions).push(attributes['android:name']);
}

assert.deepEqual(
  {
    allowBackup: manifest.application[0].$['android:allowBackup'],
    requestedPermissions: requestedPermissions.sort(),
    unblockedPermissions: UNUSED_PERMISSIONS.filter((name) => !blockedPermissions.includes(name)),
    hasICloudExclusionPlugin: 'database-backup-exclusion' in pluginHistory,
    entitlements,
    backgroundModes: infoPlist.UIBackgroundModes ?? [],
    usageDescriptions: Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
  },
  {
    allowBackup: 'false',
    requestedPermissions: USED_PERMISSIONS,
    unblockedPermissions: [],
    hasICloudExclusionPlugin: true,
    entitlements: {},
    backgroundModes: [],
    usageDescriptions: [],
  },
);

console.log('The native configuration disables cloud backup and requests only what the app uses.');
