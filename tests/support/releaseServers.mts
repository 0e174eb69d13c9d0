import {addDays, daysBetween, roles} from '@draybook/domain';
import Fastify from 'fastify';
import {readFile} from 'node:fs/promises';
import pg from 'pg';
import {createScratchDatabase} from '../../dev/database';
import {startDevServer} from '../../dev/devServer';
import {loginOf} from '../../dev/logins';

const madeOn = {'1.0': '2027-01-08'};

export async function fileOf(release, name) {
  const text = await readFile(new URL(`../releases/${release}/${name}`, import.meta.url), 'utf8');
  const days = daysBetween(madeOn[release], new Date().toISOString().slice(0, 10)) - 1;
  return text.replace(/\b20\d\d-\d\d-\d\d/g, day => addDays(day, days));
}

export async function restored(release) {
  const database = await createScratchDatabase('test');
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await fileOf(release, 'database.sql'));
  await client.end();
  return database;
}

/** Starts today's server on a release's dump when asked over HTTP, since Jest can't load a server. */
export async function startReleaseServers() {
  const stops = [];
  const control = Fastify();

  control.post('/:release', async ({params: {release}}) => {
    const database = await restored(release);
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
  control.delete('/:id', async ({params: {id}}) => {
    await stops[id]();
    delete stops[id];
  });
  control.addHook('onClose', async () => void (await Promise.all(stops.map(stop => stop()))));

  return {url: await control.listen({host: '127.0.0.1', port: 0}), close: () => control.close()};
}
