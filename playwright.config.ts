import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  globalSetup: './tests/browser/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    // Set by the global set-up, before the workers read this file.
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
});
