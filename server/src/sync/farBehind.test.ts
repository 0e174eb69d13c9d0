import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {inTurn, publish} from '../outbox/companyTurn';
import {saveRows} from '../outbox/saveRows';

async function addCopies({orgId, manager}, table, id, count) {
  const row = await manager.record(table, id);
  const copies = Array.from({length: count}, () => ({...row, id: randomUUID()}));
  await inTurn((await ownServer()).db, orgId, async turn => {
    await saveRows(turn, table, copies);
    await publish(turn, [table]);
  });
}

test("a driver's pull after thousands of others' orders is no larger than a first sync", async () => {
  const company = await newTrade();
  const {driver, trade} = company;
  const [{cursor}] = await driver.pull();
  await addCopies(company, 'orders', await trade.orders(1), 6_000);

  const pages = await driver.pull(cursor);

  expect(JSON.stringify(pages)).toHaveLength(JSON.stringify(await driver.pull()).length);
});

test('a phone with much that is unchanged does not start afresh', async () => {
  const company = await newTrade();
  const {driver, trade, crate} = company;
  await addCopies(company, 'packagingTypes', crate, 1_000);
  const [{cursor}] = await driver.pull();
  await addCopies(company, 'orders', await trade.orders(1), 600);

  const [{reset, removed}] = await driver.pull(cursor);

  expect([reset, removed.orders.length]).toEqual([false, 601]);
});
