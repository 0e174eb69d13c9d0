import type {Page} from '@playwright/test';
import {openPhone, type Stage} from './openPhone';
import {wipePhonePage} from './phonePage';
import type {Shot} from './Shot';

export type Picture = {name: string; png: Buffer; problems: string[]};

/** Chromium logs a refusal as an error, but it is an ordinary answer that some shots are about. */
const refusal = /^Failed to load resource.* (400|409|410) /;

/** A shot that fails still gives a picture, of where it stopped. */
export async function takeShot(page: Page, stage: Stage, shot: Shot): Promise<Picture> {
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
  await wipePhonePage(page, stage.previewUrl);
  return {name: shot.name, png, problems: [...problems]};
}
