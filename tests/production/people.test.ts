import {expect, test} from 'vitest';
import {newBrowser} from '../support/browser';
import {pathIn, signInToApp, tradingInstallation, withOwner} from './installation';

/** What People says under a person's name, by its label. */
async function factsOf({owner, orgId}, name) {
  const {html} = await owner.visit(`/companies/${orgId}/people`);
  const card = html.slice(html.indexOf(name)).split('</details>')[0];
  return Object.fromEntries(
    [...card.matchAll(/<dt>(.*)<\/dt>\s*<dd>(.*)<\/dd>/g)].map(fact => fact.slice(1)),
  );
}

async function withLeaver() {
  const {url, owner, hires} = await withOwner();
  const leaver = await hires('José Leaver');
  const phone = await signInToApp(url, leaver);
  await owner.changes(leaver, {role: 'keeper'});
  return {url, owner, leaver, phone};
}

test('People shows when each person last synced', async () => {
  const company = await tradingInstallation();

  await company.driver.pull();

  await expect
    .poll(() => factsOf(company, 'Test driver'))
    .toMatchObject({'Last sync': expect.stringMatching(/\d:\d\d/)});
  expect(await factsOf(company, 'Test rep')).toMatchObject({'Last sync': 'None on record'});
});

test('People shows the cash that a person holds', async () => {
  const company = await tradingInstallation();

  await company.trade.collects(40_000);

  expect(await factsOf(company, 'Test rep')).toMatchObject({'Cash held': '$400.00'});
});

test("People counts a driver's open deliveries", async () => {
  const company = await tradingInstallation();
  const {trade, manager} = company;
  await trade.dispatches(await trade.orders(1));
  const orderId = await trade.dispatches(await trade.orders(2));
  await manager.send('orderCancel', {orderId, reason: 'Closed down'});

  expect(await factsOf(company, 'Test driver')).toMatchObject({'Open deliveries': '1'});
});

test('inviting a deactivated person tells the administrator how to let them back in', async () => {
  const {owner} = await withLeaver();

  const {html} = await owner.submit(`${owner.company}/invites`, {
    name: 'jose leaver',
    role: 'keeper',
  });

  expect(html).toContain('José Leaver is already here, deactivated.');
});

test('a deactivated person who follows an invite is told how to get back in', async () => {
  const {url, owner, leaver} = await withLeaver();

  const {html} = await newBrowser(url).submit(pathIn(await owner.invites()), leaver);

  expect(html).toContain('tick “Can sign in”');
});

test('a lost phone stays signed out when its person is let back in with a new password', async () => {
  const {url, owner, leaver, phone} = await withLeaver();
  await newBrowser(url).submit(pathIn((await owner.resets(leaver)).link), {
    password: 'a brand new password',
  });

  await owner.changes(leaver, {role: 'keeper', active: 'on'});

  expect((await phone.request('GET', '/sync')).status).toBe(401);
});

test("an administrator edits the company's name, address and tax number", async () => {
  const {owner} = await withOwner();
  const page = `${owner.company}/details`;

  await owner.submit(page, {
    name: 'Acme & Co',
    address: '1 Dock Road\r\nMadrid',
    taxNumber: 'B-123',
    country: 'ES',
  });

  expect((await owner.visit(page)).html).toMatch(
    /"Acme &amp; Co".*>1 Dock Road\nMadrid<.*"B-123"/s,
  );
});
