import type {Browser, Page} from '@playwright/test';
import type {Look} from './looks';

/** An area's shots share a page, since Chromium then compiles the app only once. */
export async function newPhonePage(browser: Browser, look: Look): Promise<Page> {
  const page = await browser.newPage({
    viewport: look.size,
    deviceScaleFactor: 2,
    isMobile: true,
    colorScheme: look.theme,
    locale: look.language,
  });
  page.setDefaultTimeout(15_000);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: look.insets});
  return page;
}

/** Leaves nothing of one shot for the next. */
export async function wipePhonePage(page: Page, previewUrl: string): Promise<void> {
  await page.removeAllListeners(undefined, {behavior: 'ignoreErrors'});
  await page.goto('about:blank');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.context().clearCookies();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: previewUrl,
    storageTypes: 'indexeddb,local_storage',
  });
  await devTools.detach();
}
