import {expect, test} from 'vitest';
import {companyForm, newAccount, newBrowser} from '../support/browser';
import {newInstallation, pathIn, start, withOwner} from './installation';

const password = 'a brand new password';
const newcomer = {name: 'Newcomer', role: 'keeper'};

async function withLinksOfDeputy() {
  const {url, owner, hires} = await withOwner();
  const deputy = await hires('Deputy');
  await owner.changes(deputy, {role: 'manager', isAdmin: 'on', active: 'on'});
  const browser = newBrowser(url);
  await browser.submit('/sign-in', deputy);
  const reset = await browser.submit(`${await owner.pathOf(owner.account)}/reset`);
  const invite = await browser.submit(`${owner.company}/invites`, newcomer);
  const statusOf = async link => (await newBrowser(url).submit(pathIn(link), newAccount())).status;
  return {owner, deputy, links: [reset.link, invite.link], statusOf};
}

test('People lists the links that another administrator made', async () => {
  const {owner} = await withLinksOfDeputy();

  const {html} = await owner.visit(owner.peoplePage);

  expect(html.match(/Made by Deputy/g)).toHaveLength(2);
});

test.each([
  ['deactivated', {isAdmin: 'on'}],
  ['no administrator any more', {active: 'on'}],
])('the links of someone who is %s stop working, and no others', async (_, rights) => {
  const {owner, deputy, links, statusOf} = await withLinksOfDeputy();
  const ownersLink = await owner.invites();

  await owner.changes(deputy, {role: 'manager', ...rights});

  expect(await Promise.all([...links, ownersLink].map(statusOf))).toEqual([410, 410, 200]);
});

test('a reset link can be withdrawn', async () => {
  const {owner, links, statusOf} = await withLinksOfDeputy();
  const {html} = await owner.visit(owner.peoplePage);

  await owner.submit(/action="([^"]+\/resets\/[^"]+)"/.exec(html)[1]);

  expect(await statusOf(links[0])).toBe(410);
});

test('a reload shows the same invite, and makes no second one', async () => {
  const {owner} = await withOwner();
  const send = await owner.fillIn(`${owner.company}/invites`, newcomer);

  const [first, reloaded] = [await send(), await send()];

  expect(reloaded.link).toBe(first.link);
  expect(reloaded.html.match(/Newcomer/g)).toHaveLength(1);
});

test('a reload does not bring a withdrawn invite back', async () => {
  const {owner} = await withOwner();
  const send = await owner.fillIn(`${owner.company}/invites`, newcomer);
  const {link, html} = await send();
  await owner.submit(/action="([^"]+\/withdraw)"/.exec(html)[1]);

  await send();

  expect((await owner.visit(pathIn(link))).status).toBe(410);
});

test('a reload leaves the reset link working', async () => {
  const {owner} = await withOwner();
  const send = await owner.fillIn(`${await owner.pathOf(owner.account)}/reset`);
  const {link} = await send();

  await send();

  expect((await owner.visit(pathIn(link))).status).toBe(200);
});

test('a new reset link ends the one before', async () => {
  const {owner} = await withOwner();
  const {link} = await owner.resets(owner.account);

  await owner.resets(owner.account);

  expect((await owner.visit(pathIn(link))).status).toBe(410);
});

/** A double tap, and then a reload. */
async function sendThrice(url, path, fields) {
  const send = await newBrowser(url).fillIn(path, fields);
  return [...(await Promise.all([send(), send()])), await send()];
}

const headingOf = ({html}) => /<h1>(.*)<\/h1>/.exec(html)[1];

test('Join says that it worked each time that it is sent', async () => {
  const {url, owner} = await withOwner();

  const answers = await sendThrice(url, pathIn(await owner.invites()), newAccount());

  expect(answers.map(headingOf)).toEqual(Array(3).fill('You have joined'));
});

test('a new password says that it worked each time that it is sent', async () => {
  const {url, owner} = await withOwner();
  const {link} = await owner.resets(owner.account);

  const answers = await sendThrice(url, pathIn(link), {password});

  expect(answers.map(headingOf)).toEqual(Array(3).fill('Your password is changed'));
});

test('a reset link sets no second password', async () => {
  const {url, owner} = await withOwner();
  const path = pathIn((await owner.resets(owner.account)).link);
  await newBrowser(url).submit(path, {password});

  expect((await newBrowser(url).submit(path, {password: 'yet another one'})).status).toBe(410);
});

test("the first company's form leads to that company each time that it is sent", async () => {
  const {url} = await start(await newInstallation());

  const answers = await sendThrice(url, '/companies/new', {...companyForm, ...newAccount()});

  expect([...new Set(answers.map(answer => answer.location))]).toEqual([
    expect.stringMatching(/people$/),
  ]);
});
