import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {allOf, debugPlist, read, releasePlist, xcodeProject} from './projectFiles';

const podfile = read('ios/Podfile');
const appDelegate = read('ios/Draybook/AppDelegate.swift');
const sceneDelegate = read('ios/Draybook/SceneDelegate.swift');
const permissionTexts = Object.fromEntries(
  Object.entries(releasePlist).filter(([key]) => key.endsWith('UsageDescription')),
);

function textsIn(language: string): Record<string, string> {
  const strings = read(`ios/Draybook/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries([...strings.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(m => m.slice(1)));
}

test('the Podfile sets up every permission that the app asks for', () => {
  const asked = allOf(/IOS\.(\w+)/g, read('src/device/permissions.ts'));
  const [list] = allOf(/setup_permissions\((.+)\)/g, podfile);

  expect(allOf(/'(\w+)'/g, list.toUpperCase())).toEqual(
    asked.map(name => name.replaceAll('_', '')).sort(),
  );
});

test.each([
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
])('%s says why Draybook asks', key => {
  expect(permissionTexts[key]).toContain('Draybook');
});

test("the English permission texts are Info.plist's", () => {
  expect(textsIn('en')).toEqual(permissionTexts);
});

test('every permission text has its Spanish', () => {
  expect(Object.keys(textsIn('es'))).toEqual(Object.keys(permissionTexts));
});

test('location is the only work done in the background', () => {
  expect(releasePlist.UIBackgroundModes).toEqual(['location']);
});

test('a release allows no plain HTTP', () => {
  expect(releasePlist).not.toHaveProperty('NSAppTransportSecurity');
});

test('a debug build differs only by allowing plain HTTP to local servers', () => {
  expect(debugPlist).toEqual({
    ...releasePlist,
    NSAppTransportSecurity: {NSAllowsLocalNetworking: true},
  });
});

test('each build uses its own Info.plist', () => {
  const builds = xcodeProject.matchAll(/INFOPLIST_FILE = "?([^";]+).*?\tname = (\w+);/gs);

  expect([...builds].map(([, file, build]) => [build, file])).toEqual([
    ['Debug', 'Draybook/Info-Debug.plist'],
    ['Release', 'Draybook/Info.plist'],
  ]);
});

test("the oldest supported iOS is the barcode scanner's", () => {
  const podspec = read(
    'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
  );
  const [floor] = allOf(/:ios => ([\d.]+)/g, podspec);

  expect(podfile).toContain(`platform :ios, '${floor}'`);
  expect(new Set(allOf(/DEPLOYMENT_TARGET = (.+);/g, xcodeProject))).toEqual(new Set([floor]));
});

test('the pods’ resource bundles are built for the same iOS as the app', () => {
  const [floor] = allOf(/platform :ios, '(.+)'/g, podfile);

  expect(allOf(/resource_bundle_targets.*?TARGET'\] = '(.+?)'/gs, podfile)).toEqual([floor]);
});

test('the app has one scene, whose delegate starts React Native in the scene’s window', () => {
  expect(releasePlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
      ],
    },
  });
  expect(sceneDelegate).toMatch(/class SceneDelegate:.*UIWindow\(windowScene:.*startReactNative/s);
});

test('every Swift file is compiled', () => {
  const files = readdirSync('ios/Draybook').filter(file => file.endsWith('.swift'));

  expect(allOf(/(\w+\.swift) in Sources \*\/,/g, xcodeProject)).toEqual(files);
});

test('sign-in finds its window on the app delegate', () => {
  expect(appDelegate).toMatch(/class AppDelegate:.*RNAppAuthAuthorizationFlowManager/);
  expect(sceneDelegate).toContain('app.window = window');
});

test('the scene hands the sign-in redirect to AppAuth', () => {
  expect(sceneDelegate).toMatch(/openURLContexts.*resumeExternalUserAgentFlow/s);
});

test('AppAuth is a release that survives a cancelled sign-in', () => {
  const [release] = allOf(/pod 'AppAuth'.*:tag => '(\d+\.\d+)/g, podfile);

  expect(Number(release)).toBeGreaterThanOrEqual(3.1);
});

test('the Xcode project defines every object that it refers to', () => {
  const defined = allOf(/^\t\t([0-9A-F]{24}) /gm, xcodeProject);

  expect(new Set(allOf(/\b([0-9A-F]{24})\b/g, xcodeProject))).toEqual(new Set(defined));
});

test('the icon is 1024 px with no alpha channel, as the App Store requires', () => {
  const png = readFileSync('ios/Draybook/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  const header = {width: png.readUInt32BE(16), height: png.readUInt32BE(20), isRgb: png[25] === 2};

  expect(header).toEqual({width: 1024, height: 1024, isRgb: true});
});
