import type {Browser} from '@playwright/test';
import {openPhone, type Stage} from './openPhone';
import type {Shot} from './Shot';

export type Picture = {name: string; png: Buffer; problems: string[]};

/** Chromium logs a refusal as an error, but it is an ordinary answer that some shots are about. */
const refusal = /^Failed to load resource.* (400|409|410) /;

/** A shot that fails still gives a picture, of where it stopped. */
export async function takeShot(browser: Browser, stage: Stage, shot: Shot): Promise<Picture> {
  const {size, theme, language} = stage.look;
  const page = await browser.newPage({
    viewport: size,
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale: language,
  });
  page.setDefaultTimeout(15_000);

  const problems = new Set<string>();
  page.on('pageerror', error => problems.add(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !refusal.test(message.text())) problems.add(message.text());
  });

  try {
    const phone = await openPhone(page, stage, shot.role);
    await shot.open?.(phone);
  } catch (error) {
    problems.add(String(error));
  }
  const png = await page.screenshot({animations: 'disabled', timeout: 60_000});
  await page.close();
  return {name: shot.name, png, problems: [...problems]};
}
