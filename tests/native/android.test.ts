import {existsSync} from 'node:fs';
import {expect, test} from 'vitest';
import {allOf, appGradle, manifest, read} from './projectFiles';

const declared = allOf(/"android\.permission\.(\w+)" \/>/g, manifest);

test('the manifest declares every permission that the app asks for', () => {
  const asked = allOf(/ANDROID\.(\w+)/g, read('src/device/permissions.ts'));

  expect(asked).toHaveLength(4);
  expect(declared).toEqual(expect.arrayContaining(asked));
});

test("Notifee's service runs as a location service", () => {
  const [service] = allOf(/<service([^>]+)>/g, manifest);

  expect(service).toContain('android:name="app.notifee.core.ForegroundService"');
  expect(service).toContain('android:foregroundServiceType="location"');
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
  expect(declared).toContain('FOREGROUND_SERVICE_LOCATION');
});

test("the tracking notice's icon exists", () => {
  const [icon] = allOf(/smallIcon: '(\w+)'/g, read('src/device/foregroundService.ts'));

  expect(existsSync(`android/app/src/main/res/drawable/${icon}.xml`)).toBe(true);
});

test('the location library is built against Play services 21 or later', () => {
  const [major] = allOf(/playServicesLocationVersion = "(\d+)/g, read('android/build.gradle'));

  expect(Number(major)).toBeGreaterThanOrEqual(21);
});

test('the build type alone decides whether plain HTTP works', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(manifest).not.toContain('networkSecurityConfig');
});

test('a release is never signed with the debug key', () => {
  const releaseBuild = appGradle.slice(appGradle.lastIndexOf('release {'));

  expect(allOf(/signingConfigs\.(\w+)/g, releaseBuild)).toEqual(['release']);
});

test.each(allOf(/getenv\("(\w+)"\)/g, appGradle))('the manual names %s', variable => {
  expect(read('docs/phone.md')).toContain(variable);
});

test("the company's data stays out of backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test('connecting a wedge scanner does not restart the screen', () => {
  const [changes] = allOf(/android:configChanges="(.+)"/g, manifest);

  expect(changes.split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});
