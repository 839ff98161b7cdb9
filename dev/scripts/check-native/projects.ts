import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import widgetNames from '@/constants/widget-names.json';

import { runExpo } from './run-expo';

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'assets',
  'constants',
  'modules',
  'plugins',
  'widgets',
];
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Nightjar/Info.plist';
const ENTITLEMENTS = 'ios/Nightjar/Nightjar.entitlements';
const XCODE_PROJECT = 'ios/Nightjar.xcodeproj/project.pbxproj';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';

// Prebuild runs in a copy, so that it leaves a developer's own ios/ and android/ unchanged.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'nightjar-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listCaptures(filePath: string, pattern: RegExp): (string | undefined)[] {
  return [...readProjectFile(filePath).matchAll(pattern)].map((match) => match[1]).sort();
}

describe('prebuilt projects', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });

  after(() => rmSync(projectDirectory, { recursive: true }));

  it('iOS declares only the permissions that the app uses, or that expo-calendar reads at launch', () => {
    assert.deepEqual(listCaptures(INFO_PLIST, /<key>NS(\w+)UsageDescription</g), [
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'LocalNetwork',
      'Reminders',
      'RemindersFullAccess',
    ]);
  });

  it('iOS has no default permission text', () => {
    assert.doesNotMatch(readProjectFile(INFO_PLIST), /Allow \$\(PRODUCT_NAME\)/);
  });

  it('iOS has NSAllowsArbitraryLoads as its only ATS key, since any other overrides it', () => {
    assert.deepEqual(listCaptures(INFO_PLIST, /<key>(NSAllows\w+)</g), ['NSAllowsArbitraryLoads']);
  });

  it('iOS may browse for schedulers', () => {
    assert.match(readProjectFile(INFO_PLIST), /_cronstable\._tcp/);
  });

  it('iOS may run the background task', () => {
    assert.match(readProjectFile(INFO_PLIST), /BGTaskSchedulerPermittedIdentifiers/);
  });

  it('iOS keeps the default that excludes AsyncStorage from backups', () => {
    assert.doesNotMatch(readProjectFile(INFO_PLIST), /RCTAsyncStorageExcludeFromBackup/);
  });

  it('iOS may post time-sensitive notifications', () => {
    assert.match(readProjectFile(ENTITLEMENTS), /usernotifications\.time-sensitive/);
  });

  it('iOS has no APNs entitlement', () => {
    assert.doesNotMatch(readProjectFile(ENTITLEMENTS), /aps-environment/);
  });

  it('iOS declares no Live Activities', () => {
    assert.doesNotMatch(readProjectFile(INFO_PLIST), /NSSupportsLiveActivities/);
  });

  it('iOS keeps the default file protection, under which a locked phone can read the cache', () => {
    assert.doesNotMatch(readProjectFile(ENTITLEMENTS), /default-data-protection/);
  });

  it('iOS builds the widget in both sizes', () => {
    assert.match(
      readProjectFile(`${WIDGET_TARGET}/${widgetNames.ios}.swift`),
      /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
    );
    assert.ok(readProjectFile(XCODE_PROJECT).includes(`${widgetNames.ios}.swift in `));
  });

  it('iOS shares one app group between the app and its widget', () => {
    for (const filePath of [ENTITLEMENTS, `${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`]) {
      assert.deepEqual(listCaptures(filePath, /<string>(group\.[\w.]+)</g), [
        'group.app.nightjar.oncall',
      ]);
    }
  });

  for (const widgetName of [widgetNames.androidSmall, widgetNames.androidMedium]) {
    it(`Android has the ${widgetName} widget and updates it every 30 minutes`, () => {
      assert.ok(
        readProjectFile(ANDROID_MANIFEST).includes(
          `<receiver android:name=".widget.${widgetName}"`,
        ),
      );
      assert.match(
        readProjectFile(
          `android/app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
        ),
        /android:updatePeriodMillis="1800000"/,
      );
    });

    it(`Android has a picker image for the ${widgetName} widget`, () => {
      const imagePath = `android/app/src/main/res/drawable/${widgetName.toLowerCase()}_preview.png`;
      assert.match(readProjectFile(imagePath), /^.PNG/);
    });
  }

  it('Android adds only the permissions that the app uses', () => {
    assert.deepEqual(
      listCaptures(ANDROID_MANIFEST, /<uses-permission android:name="[\w.]+\.(\w+)"\/>/g),
      [
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'INTERNET',
        'READ_CALENDAR',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WAKE_LOCK',
        'WRITE_CALENDAR',
      ],
    );
  });

  it('Android has no cloud backup', () => {
    assert.match(readProjectFile(ANDROID_MANIFEST), /android:allowBackup="false"/);
  });

  it('Android transfers only shared preferences to a new phone, so no cache database', () => {
    const [rulesName] = listCaptures(ANDROID_MANIFEST, /dataExtractionRules="@xml\/(\w+)"/g);
    const rulesPath = `node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`;
    const [rules] = listCaptures(rulesPath, /<device-transfer>(.*)<\/device-transfer>/gs);
    assert.deepEqual(rules?.match(/(?<=<include domain=")\w+/g), ['sharedpref']);
  });

  it('Android removes the service through which the QR scanner uploads metrics', () => {
    assert.match(
      readProjectFile(ANDROID_MANIFEST),
      /TransportBackendDiscovery" tools:node="remove"/,
    );
  });

  it('Android gives the foreground service a type without a time limit', () => {
    assert.deepEqual(listCaptures(ANDROID_MANIFEST, /foregroundServiceType="(\w+)"/g), [
      'specialUse',
    ]);
  });

  it('Android allows plain HTTP', () => {
    assert.match(readProjectFile(ANDROID_MANIFEST), /android:usesCleartextTraffic="true"/);
  });

  it('Android raises the AsyncStorage limit', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });
});
