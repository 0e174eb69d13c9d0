import {expect, test} from '@playwright/test';
import {drinkNamed} from '../../dev/demo/drinks';
import {appOn} from './app';

const caseOf = name => drinkNamed(name).caseBarcode;

async function openAs(role, page) {
  await page.goto(`${process.env.APP_URL}&role=${role}`);
  return appOn(page);
}

async function lastCodeSent(request) {
  const texts = await (await request.get(`${process.env.SERVER_URL}/dev/texts`)).json();
  return texts.at(-1).body.slice(0, 6);
}

test('a keeper receives a late order with no signal, and it posts on reconnecting', async ({
  page,
}) => {
  const app = await openAs('keeper', page);
  await app.tap('Kestrel Spirits');
  await app.setSignal(false);

  await app.scan(caseOf('Kestrel Dry Gin 700 ml'));
  await app.scan(caseOf('Kestrel Vodka 700 ml'));
  await app.tap('Review');
  await app.tap('Post 2 cases to stock');
  await expect(app.text('Saved on this phone')).toBeVisible();
  await app.setSignal(true);

  await expect(app.text(/^GR-\d+ posted$/)).toBeVisible();
});

test('a rep checks in at the next stop, takes an order and checks out', async ({page}) => {
  const app = await openAs('rep', page);
  await app.tap('Check in');
  await expect(app.text('Check out')).toBeVisible();

  await app.tap('Order');
  await app.tap('Scan products');
  await app.scan(caseOf('Harbour Lager 330 ml'));
  await app.tap('Submit order');
  await app.tap('Done');
  await app.tap('Check out');

  await expect(app.text('3 of 5')).toBeVisible();
});

test("a driver sells from the van for cash and gets it signed with the store's code", async ({
  page,
  request,
}) => {
  const app = await openAs('driver', page);
  await app.tap('Van sale');
  await app.tap('Campsite Store');
  await app.tap('Scan products');
  await app.scan(caseOf('Brightside Cola 330 ml'));
  await app.tap('Paid now');
  await app.tap('Confirm sale');

  await app.tap('Send code');
  await expect(app.text(/Sent to the number ending/)).toBeVisible();
  await page.getByRole('textbox').first().click();
  await page.keyboard.type(await lastCodeSent(request), {delay: 50});
  await app.tap('Confirm delivery');

  await expect(app.text('Delivery signed')).toBeVisible();
});

test('a manager approves a new store, then finds the van that came back short', async ({page}) => {
  const app = await openAs('manager', page);
  await app.openTab('Approvals');
  await app.tap('Bridge Deli');
  await app.tap('Approve');

  await app.openTab('Reports');
  await app.tap('Van reconciliation');
  await app.tap('6 missing');

  await expect(app.text('Harbour Lager 330 ml')).toBeVisible();
});
