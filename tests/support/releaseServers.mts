import {addDays, daysBetween, roles} from '@draybook/domain';
import Fastify from 'fastify';
import {readFile} from 'node:fs/promises';
import pg from 'pg';
import {startDevServer} from '../../dev/devServer';
import {loginOf} from '../../dev/logins';
import {createTestDatabase, migrated} from './testDatabase.mjs';

const madeOn = {'1.0': '2027-01-08'};

export async function fileOf(release, name) {
  const text = await readFile(new URL(`../releases/${release}/${name}`, import.meta.url), 'utf8');
  const days = daysBetween(madeOn[release], new Date().toISOString().slice(0, 10)) - 1;
  return text.replace(/\b20\d\d-\d\d-\d\d/g, day => addDays(day, days));
}

export async function restored(release) {
  const database = await createTestDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await fileOf(release, 'database.sql'));
  await client.end();
  return database;
}

/** Starts today's server on a release's dump when asked over HTTP, since Jest can't load a server. */
export async function startReleaseServers() {
  const upgraded = {};
  const stops = [];
  const control = Fastify();

  control.post('/:release', async ({params: {release}}) => {
    upgraded[release] ??= restored(release).then(migrated);
    const database = await createTestDatabase((await upgraded[release]).url);
    const id = stops.push(database.drop) - 1;
    const {url, services, close} = await startDevServer({databaseUrl: database.url});
    stops[id] = () => close().then(database.drop);

    const ids = JSON.parse(await fileOf(release, 'ids.json'));
    const [logins, storage] = [{}, {}];
    for (const role of roles) {
      logins[role] = await loginOf(services, ids[role]);
      storage[role] = JSON.parse(await fileOf(release, `${role}.json`));
    }
    return {id, url, ids, logins, storage};
  });
  // Dropping a database waits for a checkpoint. Only the end of the run has to wait for that.
  control.delete('/:id', async ({params: {id}}) => {
    const stopping = stops[id]();
    stops[id] = () => stopping;
  });
  control.addHook('onClose', async () => {
    await Promise.all(stops.map(stop => stop()));
    for (const database of Object.values(upgraded)) await (await database).drop();
  });

  return {url: await control.listen({host: '127.0.0.1', port: 0}), close: () => control.close()};
}
