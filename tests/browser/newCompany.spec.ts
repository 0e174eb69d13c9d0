import {expect, test} from '@playwright/test';
import {appOn} from './app';

async function createCompany(page) {
  await page.getByRole('link', {name: 'Create a company'}).click();
  await page.getByLabel('Company name').fill('Acme Drinks');
  await page.getByLabel('Country').selectOption('ES');
  await page.getByLabel('Currency').selectOption('EUR');
  await page.getByLabel('Time zone').selectOption('Europe/Madrid');
  await page.getByLabel('Your name').fill('Founder');
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('a long password');
  await page.getByRole('button', {name: 'Create a company'}).click({noWaitAfter: true});
}

test('a new company signs up and receives its first order', async ({page}) => {
  const app = appOn(page);
  await page.goto(process.env.APP_URL);
  const [signInPage] = await Promise.all([page.waitForEvent('popup'), app.tap('Sign in')]);
  await createCompany(signInPage);

  await app.tap('Add your warehouse');
  await app.type('Name', 'Main warehouse');
  await app.tap('Save');
  await app.tap('Add a product');
  await app.type('Name', 'Harbour Lager');
  await app.tap('Scan: Barcode');
  await app.scan('9521000000018');
  await app.type('Price', '1.45');
  await app.tap('Save');
  await app.tap('Add a supplier');
  await app.type('Name', 'Harbour Brewing');
  await app.tap('Save');
  await app.tap('Make your first order');
  await app.tap('Scan products');
  await app.scan('9521000000018');
  await app.type('Harbour Lager', '2');
  await app.tap('Save order');
  await app.tap('Done');

  await app.tap('Harbour Brewing');
  await app.scan('9521000000018');
  await app.tap('Review');
  await app.tap('Post 1 bottle to stock');

  await expect(app.text('GR-0001 posted')).toBeVisible();
  await expect(app.text('Order is partial')).toBeVisible();
});

test('an administrator invites a keeper, who joins by the link', async ({page}) => {
  await page.goto(`${process.env.SERVER_URL}/`);
  await createCompany(page);

  await page.getByLabel('Name', {exact: true}).fill('New Keeper');
  await page.getByLabel('Role').last().selectOption('keeper');
  await page.getByRole('button', {name: 'Make an invite link'}).click();
  await page.goto(await page.locator('#link').innerText());
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('another long password');
  await page.getByRole('button', {name: 'Join the company'}).click();

  await expect(page.getByRole('heading', {name: 'You have joined'})).toBeVisible();
});
