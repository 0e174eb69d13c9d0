import {readFileSync} from 'node:fs';
import plist from 'plist';

export function read(file: string): string {
  return readFileSync(file, 'utf8');
}

export const manifest = read('android/app/src/main/AndroidManifest.xml');
export const appGradle = read('android/app/build.gradle');
export const xcodeProject = read('ios/Draybook.xcodeproj/project.pbxproj');
export const releasePlist = plist.parse(read('ios/Draybook/Info.plist'));
export const debugPlist = plist.parse(read('ios/Draybook/Info-Debug.plist'));

/** The first group of every match. */
export function allOf(pattern: RegExp, text: string): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
