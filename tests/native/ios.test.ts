import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {allOf, debugPlist, read, releasePlist, xcodeProject} from './projectFiles';

const podfile = read('ios/Podfile');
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

test('the app delegate hands the sign-in redirect to AppAuth', () => {
  const appDelegate = read('ios/Draybook/AppDelegate.swift');

  expect(appDelegate).toMatch(/class AppDelegate:.*RNAppAuthAuthorizationFlowManager/);
  expect(appDelegate).toContain('resumeExternalUserAgentFlow(with: url)');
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
