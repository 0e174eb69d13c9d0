import {setTimeout as sleep} from 'node:timers/promises';
import type {Page, Request} from '@playwright/test';

const stillForMs = 250;
const giveUpAfterMs = 6000;

/**
 * Gives a function that waits until the page has no request under way and has stopped changing.
 * A screen that never rests, such as one that is loading, is taken as it is.
 */
export function watchForRest(page: Page): () => Promise<void> {
  const underWay = new Set<Request>();
  let changedAt = 0;
  const finish = (request: Request): void => {
    underWay.delete(request);
    changedAt = Date.now();
  };
  page.on('request', request => underWay.add(request));
  page.on('requestfinished', finish);
  page.on('requestfailed', finish);

  return async () => {
    const deadline = Date.now() + giveUpAfterMs;
    let before: string | undefined;
    while (Date.now() < deadline) {
      const askedAt = Date.now();
      const html = await page.evaluate(() => document.body.innerHTML);
      if (html !== before || underWay.size > 0) changedAt = Date.now();
      else if (askedAt - changedAt >= stillForMs) return;
      before = html;
      await sleep(60);
    }
  };
}
