import {DAY_MS} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ownDatabase, ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {deleteExpired} from '../housekeeping';
import {inTurn} from '../outbox/companyTurn';

const atTheStore = {lat: 38.9, lng: -77.04};
const upTheRoad = {lat: 38.91, lng: -77.04};

function pingAt(position, agoMs = 0) {
  const id = randomUUID();
  const createdAt = new Date(Date.now() - agoMs).toISOString();
  return {id, entity: 'locationPing', payload: {id, ...position}, createdAt};
}

async function onTheRoad({storePosition = atTheStore, ...serverOptions} = {}) {
  const server = await ownServer(serverOptions);
  const company = await newTrade({serverUrl: server.url});
  const {trade, manager, driver, store, orgId} = company;
  await manager.send('customer', {...trade.storeFields, id: store, ...storePosition});
  const id = await trade.dispatches(await trade.orders(10));
  return {
    ...company,
    server,
    id,
    sends: (ping, by = driver) => by.request('POST', '/outbox', ping),
    lastSeen: (by = manager) => by.request('GET', `/deliveries/${id}/last-seen`),
    stored: () =>
      server.db.selectFrom('locationPings').select('id').where('orgId', '=', orgId).execute(),
  };
}

test('a manager sees when and where the driver was last seen, and how far from the store', async () => {
  const {sends, lastSeen} = await onTheRoad();
  await sends(pingAt({lat: 39, lng: -77}));
  const latest = pingAt(upTheRoad);

  await sends(latest);

  expect((await lastSeen()).body).toEqual({
    at: latest.createdAt,
    position: upTheRoad,
    metresFromStore: 1_112,
  });
});

test('a store whose location is unknown has no distance', async () => {
  const {sends, lastSeen} = await onTheRoad({storePosition: {lat: null, lng: null}});

  await sends(pingAt(upTheRoad));

  expect((await lastSeen()).body).toMatchObject({at: expect.any(String), metresFromStore: null});
});

test('a delivery shows no ping from before its dispatch or after its signing', async () => {
  const {trade, id, sends, lastSeen} = await onTheRoad();
  await sends(pingAt(upTheRoad, 3_600_000));
  await trade.getsSigned(id);

  await sends(pingAt(upTheRoad));

  expect((await lastSeen()).body).toEqual({at: null, position: null, metresFromStore: null});
});

test.each(['keeper', 'rep', 'driver'])('a %s is not told where the driver is', async role => {
  const company = await onTheRoad();

  expect((await company.lastSeen(company[role])).status).toBe(403);
});

test("another company's manager is not told where the driver is", async () => {
  const [{lastSeen}, other] = [await onTheRoad(), await newTrade()];

  expect((await lastSeen(other.manager)).body.code).toBe('notFound');
});

test('a keeper sends no pings', async () => {
  const {sends, keeper} = await onTheRoad();

  expect((await sends(pingAt(upTheRoad), keeper)).status).toBe(403);
});

test('a ping that is sent twice is stored once', async () => {
  const {sends, stored} = await onTheRoad();
  const ping = pingAt(upTheRoad);
  await sends(ping);

  expect(await sends(ping)).toEqual({status: 200, body: {id: ping.id, number: null}});
  expect(await stored()).toHaveLength(1);
});

test("a ping doesn't wait for the company's turn", async () => {
  const {server, orgId, sends} = await onTheRoad();

  const answer = await inTurn(server.db, orgId, () => sends(pingAt(upTheRoad)));

  expect(answer.status).toBe(200);
});

test('pings are deleted after 90 days', async () => {
  const {server, sends, stored} = await onTheRoad({databaseUrl: await ownDatabase()});
  const younger = pingAt(upTheRoad, 89 * DAY_MS);
  await sends(younger);
  await sends(pingAt(upTheRoad, 91 * DAY_MS));

  await deleteExpired(server.services);

  expect(await stored()).toEqual([{id: younger.id}]);
});
