import {readdirSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {allOf, appGradle, read, releasePlist, xcodeProject} from './projectFiles';

test("no file of either project keeps the template's name", () => {
  const files = ['android/app/src', 'ios/Draybook', 'ios/Draybook.xcodeproj']
    .flatMap(folder => readdirSync(folder, {recursive: true, withFileTypes: true}))
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .concat('android/settings.gradle', 'android/app/build.gradle', 'ios/Podfile');
  const templateName = /hello ?(world|app)|org\.reactjs/i;

  expect(files.filter(file => templateName.test(file + read(file)))).toEqual([]);
});

test('both projects start the component that index.js registers', () => {
  const {name} = JSON.parse(read('app.json'));

  expect(read('android/app/src/main/java/com/draybook/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
  expect(read('ios/Draybook/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('both apps are com.draybook.app', () => {
  const ids = [
    ...allOf(/applicationId "(.+)"/g, appGradle),
    ...allOf(/PRODUCT_BUNDLE_IDENTIFIER = (.+);/g, xcodeProject),
  ];

  expect(ids).toEqual(['com.draybook.app', 'com.draybook.app', 'com.draybook.app']);
});

test("both apps carry the package's version", () => {
  const {version} = JSON.parse(read('package.json'));

  expect(allOf(/versionName "(.+)"/g, appGradle)).toEqual([version]);
  expect(allOf(/MARKETING_VERSION = (.+);/g, xcodeProject)).toEqual([version, version]);
});

test('both apps have the same build number', () => {
  const [build] = allOf(/versionCode (\d+)/g, appGradle);

  expect(allOf(/CURRENT_PROJECT_VERSION = (.+);/g, xcodeProject)).toEqual([build, build]);
});

test.each(['domain/package.json', 'server/package.json', 'package-lock.json'])(
  "%s has the app's version",
  file => {
    expect(JSON.parse(read(file)).version).toBe(JSON.parse(read('package.json')).version);
  },
);

test('both apps receive the sign-in redirect', () => {
  const [scheme] = allOf(/redirectUrl: '(.+):/g, read('src/device/signIn.ts'));

  expect(appGradle).toContain(`appAuthRedirectScheme: "${scheme}"`);
  expect(releasePlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
});
