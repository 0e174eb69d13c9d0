import {expect, test} from '@playwright/test';

test('a narrow window shows the app without the controls', async ({page}) => {
  await page.goto('/');

  await expect(page.getByTitle('Draybook', {exact: true})).toBeVisible();
  await expect(page.getByRole('complementary')).toBeHidden();
});

test('airplane mode in the controls reaches the phone', async ({page}) => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/');

  await page.getByLabel('Airplane mode').check();

  const phone = page.frame({url: /phone\.html/});
  expect(await phone?.evaluate(() => window.standIns.network.isConnected)).toBe(false);
});
