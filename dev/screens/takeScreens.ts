// `npm run screens -- [--large-text] [<area or area/name> …]` photographs `shots/` into screens/.
import {mkdirSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium, type Browser} from '@playwright/test';
import {findChromium} from '../chromium';
import {startBundledPreview} from '../preview/startPreview';
import {startScratchDemo} from '../scratchDemo';
import {contactSheets} from './contactSheets';
import {findShots, type Area} from './findShots';
import {largeText, usualLooks, type Look} from './looks';
import type {Stage} from './openPhone';
import {newPhonePage} from './phonePage';
import {takeShot, type Picture} from './takeShot';

async function takeScreens(looks: Look[], prefixes: string[]): Promise<void> {
  const executablePath = findChromium();
  const areas = await findShots(prefixes);
  const preview = await startBundledPreview();
  try {
    const browser = await chromium.launch({executablePath});
    await Promise.all(looks.map(look => takeLook(browser, preview.url, look, areas).catch(fail)));
    await browser.close();
  } finally {
    await preview.close();
  }
}

/** Each look has its own demo company, so that a shot that posts finds the same start in both. */
async function takeLook(
  browser: Browser,
  previewUrl: string,
  look: Look,
  areas: Area[],
): Promise<void> {
  const demo = await startScratchDemo(`screens_${look.name}`);
  try {
    for (const area of areas)
      await takeArea(browser, {look, previewUrl, serverUrl: demo.url}, area);
  } finally {
    await demo.close();
  }
}

async function takeArea(browser: Browser, stage: Stage, area: Area): Promise<void> {
  const {look} = stage;
  const folder = path.join('screens', area.name);
  mkdirSync(folder, {recursive: true});

  const page = await newPhonePage(browser, look);
  const pictures: Picture[] = [];
  for (const shot of area.shots) {
    const picture = await takeShot(page, stage, shot);
    writeFileSync(path.join(folder, `${shot.name}.${look.name}.png`), picture.png);
    for (const problem of picture.problems)
      fail(`${area.name}/${shot.name} (${look.name}): ${problem}`);
    pictures.push(picture);
  }
  await page.close();
  replaceSheets(`${area.name}.${look.name}.`, await contactSheets(browser, look, pictures));
}

function replaceSheets(prefix: string, sheets: Buffer[]): void {
  const earlier = readdirSync('screens').filter(name => name.startsWith(prefix));
  for (const name of earlier) rmSync(path.join('screens', name), {force: true});
  for (const [index, sheet] of sheets.entries()) {
    const file = path.join('screens', `${prefix}${index + 1}.png`);
    writeFileSync(file, sheet);
    console.log(file);
  }
}

function fail(problem: unknown): void {
  console.error(problem instanceof Error ? problem.message : problem);
  process.exitCode = 1;
}

const {values, positionals} = parseArgs({
  options: {'large-text': {type: 'boolean'}},
  allowPositionals: true,
});
takeScreens(values['large-text'] ? [largeText] : usualLooks, positionals).catch(fail);
