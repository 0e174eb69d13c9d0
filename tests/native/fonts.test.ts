import {readdirSync} from 'node:fs';
import {expect, test} from 'vitest';
import {read, releasePlist, xcodeProject} from './projectFiles';

const fonts = readdirSync('src/assets/fonts').filter(file => file.endsWith('.ttf'));

test.each(fonts)('%s holds the font of that name, which is how iOS finds it', file => {
  const nameInUtf16 = [...file.replace('.ttf', '')].join('\0');

  expect(read(`src/assets/fonts/${file}`).includes(nameInUtf16)).toBe(true);
});

test.each(fonts)('Xcode copies %s into the app', file => {
  expect(xcodeProject).toContain(`/* ${file} in Resources */,`);
});

test('iOS registers every font, and the icon font', () => {
  expect(releasePlist.UIAppFonts.toSorted()).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
});
