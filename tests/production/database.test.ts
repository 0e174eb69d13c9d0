import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {Client} from '../../dev/client';
import {foundCompany, newInstallation, start} from './installation';

async function runningInstallation() {
  const settings = await newInstallation();
  const server = await start(settings);
  const operator = new pg.Client(settings.DATABASE_URL);
  await operator.connect();
  onTestFinished(() => operator.end());
  const setReadOnly = isOn =>
    operator.query(
      `alter database ${operator.database} set default_transaction_read_only = ${isOn}`,
    );
  return {settings, server, operator, setReadOnly, manager: await foundCompany(server.url)};
}

async function readOnlyInstallation() {
  const installation = await runningInstallation();
  await installation.setReadOnly(true);
  await installation.operator.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await vi.waitUntil(async () => {
    const {body} = await installation.manager.request('GET', '/health');
    return body.code !== 'serverError';
  });
  return installation;
}

test('a server whose database is read-only is not ready', async () => {
  const {manager} = await readOnlyInstallation();

  expect((await manager.request('GET', '/health')).status).toBe(503);
});

test('an item is told to wait while the database is read-only, and goes right after', async () => {
  const {manager, setReadOnly} = await readOnlyInstallation();

  const during = await manager.attempt('supplier', {name: 'Vale'});
  await setReadOnly(false);
  const after = await manager.attempt('supplier', {name: 'Vale'});

  expect([during, after]).toMatchObject([{status: 503, body: {code: 'readOnly'}}, {status: 200}]);
});

test('a server that freezes in the middle of a write does not hold up the others', async () => {
  const {settings, server, operator, manager} = await runningInstallation();
  const atOtherServer = new Client((await start(settings)).url, manager.login);
  await operator.query('begin; select from orgs for update');
  const frozenWrite = manager.attempt('supplier', {name: 'Frozen'});
  await vi.waitUntil(async () => {
    const waiting = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
    return (await operator.query(waiting)).rowCount;
  }, 20_000);
  process.kill(server.pid, 'SIGSTOP');
  await operator.query('commit');

  await atOtherServer
    .send('supplier', {name: 'Vale'})
    .finally(() => process.kill(server.pid, 'SIGCONT'));

  expect((await frozenWrite).status).toBe(500);
  expect(Object.values((await manager.books()).suppliers)).toMatchObject([{name: 'Vale'}]);
});
