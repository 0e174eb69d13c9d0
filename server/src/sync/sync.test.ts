import {DAY_MS} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {ownServer} from '../../../tests/support/ownServer';
import {changeMember} from '../accounts/members';
import {inTurn, publish} from '../outbox/companyTurn';
import {saveRows} from '../outbox/saveRows';
import {ROWS_PER_PAGE} from './readPage';

async function cursorOf(client) {
  return (await client.pull()).at(-1).cursor;
}

async function withManySuppliers(count) {
  const [{db}, company] = [await ownServer(), await newDock()];
  const suppliers = Array.from({length: count}, () => ({
    id: randomUUID(),
    name: 'S',
    phone: '',
    archived: false,
  }));
  await inTurn(db, company.orgId, async turn => {
    await saveRows(turn, 'suppliers', suppliers);
    await publish(turn, ['suppliers']);
  });
  return company;
}

test('a pull brings only what changed since its cursor', async () => {
  const {dock, keeper, warehouse, lager} = await newDock();
  await dock.stocks(lager, 2);
  const cursor = await cursorOf(keeper);
  await dock.stocks(lager, 3);

  const [{changes, reset}] = await keeper.pull(cursor);

  expect(reset).toBe(false);
  expect(changes.stock).toMatchObject([{warehouseId: warehouse, productId: lager, qty: 5}]);
  expect(changes.products).toEqual([]);
});

test('one write that is larger than a page comes whole, over several pages', async () => {
  const {keeper} = await withManySuppliers(ROWS_PER_PAGE + 10);

  const pages = await keeper.pull();

  const ids = pages.flatMap(page => page.changes.suppliers.map(supplier => supplier.id));
  expect([pages.length, new Set(ids).size]).toEqual([2, ROWS_PER_PAGE + 11]);
});

test('a row that changes between two pages still arrives', async () => {
  const {keeper, manager, warehouse} = await withManySuppliers(ROWS_PER_PAGE + 10);
  const first = await keeper.call('GET', '/sync');
  await manager.send('warehouse', {id: warehouse, name: 'Renamed', type: 'fixed'});

  const rest = await keeper.pull(first.cursor);

  expect(rest.flatMap(page => page.changes.warehouses)).toMatchObject([{name: 'Renamed'}]);
});

test('a reader that polls during many writes misses none', async () => {
  const {keeper} = await newDock();
  let cursor = await cursorOf(keeper);
  const seen = [];
  async function poll() {
    const pages = await keeper.pull(cursor);
    seen.push(...pages.flatMap(page => page.changes.suppliers));
    cursor = pages.at(-1).cursor;
  }

  const writes = Promise.all(Array.from({length: 60}, () => keeper.send('supplier', {name: 'S'})));
  for (let polls = 0; polls < 10; polls++) await poll();
  await writes;
  await poll();

  expect(seen).toHaveLength(60);
});

test('a cursor whose write was lost in a restore starts the pull afresh', async () => {
  const {db} = await ownServer();
  const {keeper, orgId} = await newDock();
  const cursor = await cursorOf(keeper);
  await db.updateTable('writes').set({token: randomUUID()}).where('orgId', '=', orgId).execute();

  const [page] = await keeper.pull(cursor);

  expect([page.reset, page.changes.products.length]).toEqual([true, 2]);
});

test('a changed role starts the pull afresh', async () => {
  const {db} = await ownServer();
  const {keeper, orgId} = await newDock();
  const cursor = await cursorOf(keeper);
  await changeMember(db, orgId, {id: keeper.userId, role: 'rep'});

  const [page] = await keeper.pull(cursor);

  expect([page.reset, page.changes.suppliers]).toEqual([true, []]);
});

test('a garbled cursor starts the pull afresh', async () => {
  const {keeper} = await newDock();

  expect((await keeper.pull('not-a-cursor'))[0].reset).toBe(true);
});

test.each(['rep', 'driver'])('a %s gets no purchase costs', async role => {
  const company = await newDock();
  await company.dock.orders({[company.lager]: 5});

  const books = await company[role].books();

  expect([books.products[company.lager].costCents, books.purchaseOrders]).toEqual([null, {}]);
});

test('a phone gets an old order that is still open, and not its old receipt', async () => {
  const {dock, keeper, lager} = await newDock();
  const longAgo = {createdAt: new Date(Date.now() - 60 * DAY_MS).toISOString()};
  const purchaseOrderId = await keeper.send(
    'purchaseOrder',
    dock.orderPayload({[lager]: 5}),
    longAgo,
  );
  await keeper.send('receipt', {purchaseOrderId, lines: [{productId: lager, qty: 1}]}, longAgo);

  const books = await keeper.books();

  expect([Object.keys(books.purchaseOrders), books.receipts]).toEqual([[purchaseOrderId], {}]);
});
