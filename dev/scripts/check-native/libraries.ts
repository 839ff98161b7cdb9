import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { difference, uniq } from 'es-toolkit';

interface AppConfig {
  android: { blockedPermissions: string[] };
}

interface ExpoModules {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function readCommandJson<Result>(commandArguments: string[]): Result {
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], { encoding: 'utf8' }));
}

function resolveLibraries(platform: 'ios' | 'android') {
  const runAutolinking = <Result>(command: string) =>
    readCommandJson<Result>(['expo-modules-autolinking', command, '--platform', platform]);
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  const names = [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
  return { modules, dependencies, names };
}

function readManifestPermissions(sourceDirectory: string): string[] {
  const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const manifest = readFileSync(manifestPath, 'utf8');
  return manifest.match(/(?<=<uses-permission[^>]*android:name=")[\w.]+/g) ?? [];
}

describe('linked libraries', () => {
  const ios = resolveLibraries('ios');
  const android = resolveLibraries('android');

  it('iOS links both local modules', () => {
    assert.deepEqual(difference(['notification-taps', 'pinned-network'], ios.names), []);
  });

  it('iOS does not link a second notification library', () => {
    assert.ok(!ios.names.includes('react-native-notify-kit'));
  });

  it('Android links the network module and the foreground service', () => {
    assert.deepEqual(difference(['pinned-network', 'react-native-notify-kit'], android.names), []);
  });

  it('Android libraries add only the permissions that the app uses', () => {
    const { blockedPermissions } = readCommandJson<AppConfig>(['expo', 'config']).android;
    const projects = [
      ...android.modules.flatMap((module) => module.projects),
      ...Object.values(android.dependencies).map(({ platforms }) => platforms.android),
    ];
    const permissions = projects.flatMap(({ sourceDir }) => readManifestPermissions(sourceDir));
    assert.deepEqual(difference(uniq(permissions), blockedPermissions).sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });
});
