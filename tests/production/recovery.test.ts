import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {Client} from '../../dev/client';
import {createTestDatabase} from '../support/testDatabase.mjs';
import {foundCompany, newInstallation, orderLager, start} from './installation';

const RECEIPTS = 30;

async function runningInstallation() {
  const settings = await newInstallation();
  const server = await start(settings);
  const manager = await foundCompany(server.url);
  const {purchaseOrderId, productId, warehouseId} = await orderLager(manager);
  const ids = Array.from({length: RECEIPTS}, () => crypto.randomUUID());
  return {
    settings,
    server,
    manager,
    /** Posts the same 30 receipts of one bottle each, all at once. */
    postAll: client =>
      ids.map(id =>
        client.send('receipt', {id, purchaseOrderId, lines: [{productId, qty: 1}]}, {id}),
      ),
    stockAt: async client => (await client.books()).stock[warehouseId]?.[productId]?.qty ?? 0,
  };
}

test('after a kill in the middle of writes, sending them all again applies each once', async () => {
  const {settings, server, manager, postAll, stockAt} = await runningInstallation();
  const posts = postAll(manager);
  await Promise.race(posts);

  await server.stop('SIGKILL');
  const again = new Client((await start(settings)).url, manager.login);
  await Promise.all(postAll(again));

  expect(await stockAt(again)).toBe(RECEIPTS);
});

test('the server outlives losing its database connections, and each write is applied once', async () => {
  const {settings, manager, postAll, stockAt} = await runningInstallation();
  const operator = new pg.Client(settings.DATABASE_URL);
  await operator.connect();
  const posts = postAll(manager);
  await Promise.race(posts);

  await operator.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await operator.end();
  await vi.waitFor(() => Promise.all(postAll(manager)), 20_000);

  expect(await stockAt(manager)).toBe(RECEIPTS);
});

test('a cursor from after a restored backup is noticed, also once the versions have caught up', async () => {
  const {settings, server, manager, postAll} = await runningInstallation();
  await server.stop();
  const backup = await createTestDatabase(settings.DATABASE_URL);
  onTestFinished(backup.drop);
  const beforeLoss = new Client((await start(settings)).url, manager.login);
  await beforeLoss.send('supplier', {name: 'Lost with the database'});
  const [{cursor}] = await beforeLoss.pull();

  const restored = new Client(
    (await start({...settings, DATABASE_URL: backup.url})).url,
    manager.login,
  );
  await Promise.all(postAll(restored));

  const [{reset, changes}] = await restored.pull(cursor);
  expect([reset, changes.suppliers.map(supplier => supplier.name)]).toEqual([
    true,
    ['Harbour Brewing'],
  ]);
});
