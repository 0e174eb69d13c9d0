import {createHmac, hash} from 'node:crypto';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {Client} from '../../../dev/client';
import {DEV_SECRET} from '../../../dev/devServer';
import {loginOf} from '../../../dev/logins';
import {newAccount, newBrowser} from '../../../tests/support/browser';
import {ownServer} from '../../../tests/support/ownServer';
import {fileOf, restored} from '../../../tests/support/releaseServers.mjs';

const {orgId, keeper, rep, driver, deliveryToSign} = JSON.parse(await fileOf('1.0', 'ids.json'));

// The dump holds no open link or code. These are the rows and hashes that 1.0 wrote for one.
const linkHash = hash('sha256', 'open-sesame', 'base64url');
const codeHash = createHmac('sha256', DEV_SECRET)
  .update(`sign-off ${deliveryToSign} 123456`)
  .digest('hex');

const invite = `
  insert into invites (org_id, id, secret_hash, name, role, expires_at)
  values ('${orgId}', gen_random_uuid(), '${linkHash}', 'Newcomer', 'rep', now() + '7 days');`;
const reset = `
  insert into password_resets (secret_hash, user_id, org_id, expires_at)
  values ('${linkHash}', '${keeper}', '${orgId}', now() + '1 day');`;
const code = `
  update deliveries
  set status = 'code_sent', code_sent_at = now(), code_expires_at = now() + '15 minutes'
  where id = '${deliveryToSign}';
  insert into delivery_codes (org_id, delivery_id, code_hash, next_send_at)
  values ('${orgId}', '${deliveryToSign}', '${codeHash}', now() + '1 minute');`;

async function upgradedAfter(statements) {
  const database = await restored('1.0');
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
  return ownServer({databaseUrl: database.url});
}

test('an invite that was open in 1.0 still lets its person join', async () => {
  const {url} = await upgradedAfter(invite);

  const {html} = await newBrowser(url).submit('/invites/open-sesame', newAccount());

  expect(html).toContain('<h1>You have joined</h1>');
});

test('a reset link that was open in 1.0 still sets a password', async () => {
  const {url} = await upgradedAfter(reset);

  const {html} = await newBrowser(url).submit('/resets/open-sesame', {password: 'a new password'});

  expect(html).toContain('<h1>Your password is changed</h1>');
});

test('links from 1.0 end if a deactivated administrator may have made them', async () => {
  const leaver = `update members set is_admin = true, active = false where id = '${rep}';`;
  const {visit} = newBrowser((await upgradedAfter(invite + reset + leaver)).url);

  const answers = [await visit('/invites/open-sesame'), await visit('/resets/open-sesame')];

  expect(answers.map(answer => answer.status)).toEqual([410, 410]);
});

test('a sign-off code that 1.0 texted still signs its delivery', async () => {
  const {url, services} = await upgradedAfter(code);
  const phone = new Client(url, await loginOf(services, driver));

  await phone.call('POST', `/deliveries/${deliveryToSign}/verify`, {code: '123456'});

  expect((await phone.record('deliveries', deliveryToSign)).status).toBe('signed');
});
