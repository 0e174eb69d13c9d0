import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** 100 lager in the warehouse. `levels` are those of the warehouse and of the van. */
async function emptyVan() {
  const company = await newTrade({inStock: 100});
  const {lager, van, stockOf} = company;
  return {...company, levels: async () => [await stockOf(lager), await stockOf(lager, van)]};
}

test('a requested load moves no stock', async () => {
  const {trade, levels} = await emptyVan();

  await trade.requestsLoad(30);

  expect(await levels()).toEqual([100, 0]);
});

test('an approval without counts moves what was requested', async () => {
  const {trade, keeper, levels} = await emptyVan();

  await trade.approves(await trade.requestsLoad(30), {}, keeper);

  expect(await levels()).toEqual([70, 30]);
});

test('an approval moves what was scanned', async () => {
  const {trade, lager, levels} = await emptyVan();

  await trade.approves(await trade.requestsLoad(30), {lines: [{productId: lager, qty: 24}]});

  expect(await levels()).toEqual([76, 24]);
});

test('a product that was scanned and not requested gets a line with 0 requested', async () => {
  const {trade, dock, driver, stout} = await emptyVan();
  await dock.stocks(stout, 12);
  const id = await trade.requestsLoad(30);

  await trade.approves(id, {lines: [{productId: stout, qty: 12}]});

  expect((await driver.record('vanLoads', id)).lines).toMatchObject([
    {qtyRequested: 30, qtyScanned: 0},
    {productId: stout, qtyRequested: 0, qtyScanned: 12},
  ]);
});

test('a request beyond the stock is refused with its shortfall', async () => {
  const {trade} = await emptyVan();

  await expect(trade.requestsLoad(102)).rejects.toThrow('"shortfall":2');
});

test('stock is checked again at approval, and a refused load stays pending', async () => {
  const {trade, driver} = await emptyVan();
  const id = await trade.requestsLoad(50);
  await trade.orders(60);

  const {body} = await trade.approves(id);

  expect(body).toMatchObject({code: 'stockShort', lines: [{available: 40, shortfall: 10}]});
  expect((await driver.record('vanLoads', id)).status).toBe('pending');
});

test('two approvers at once move the stock once', async () => {
  const {trade, manager, keeper, levels} = await emptyVan();
  const id = await trade.requestsLoad(30);

  const answers = await Promise.all([manager, keeper].map(by => trade.approves(id, {}, by)));

  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  expect(await levels()).toEqual([70, 30]);
});

test('a second approver is told who decided', async () => {
  const {trade, keeper} = await emptyVan();
  const id = await trade.requestsLoad(30);
  await trade.rejects(id, 'Too much', keeper);

  const {body} = await trade.approves(id);

  const {name} = await keeper.record('members', keeper.userId);
  expect(body).toMatchObject({code: 'alreadyDecided', name});
});

test('a rejection moves nothing, and its reason reaches the driver', async () => {
  const {trade, driver, levels} = await emptyVan();
  const id = await trade.requestsLoad(30);

  await trade.rejects(id, 'Too much');

  expect((await driver.books()).vanLoads[id].rejectReason).toBe('Too much');
  expect(await levels()).toEqual([100, 0]);
});

test('a driver cannot approve a load', async () => {
  const {trade, driver} = await emptyVan();

  const {body} = await trade.approves(await trade.requestsLoad(30), {}, driver);

  expect(body.code).toBe('forbidden');
});

test('a driver cannot ask for another van to be loaded', async () => {
  const {trade, manager} = await emptyVan();
  const vanId = await manager.send('warehouse', {name: 'Van 2', type: 'van'});

  await expect(trade.requestsLoad(30, {vanId})).rejects.toThrow('notOwnVan');
});

test('a driver gets no loads of another van', async () => {
  const {trade, hire} = await emptyVan();
  await trade.requestsLoad(30);

  const other = await hire('driver');

  expect((await other.books()).vanLoads).toEqual({});
});

test("a pending load reaches the phone of the van's new driver", async () => {
  const {trade, manager, hire, van} = await emptyVan();
  const id = await trade.requestsLoad(30);
  const standIn = await hire('driver');
  const [{cursor}] = await standIn.pull();

  await manager.send('warehouse', {id: van, driverId: standIn.userId});

  expect(await standIn.pull(cursor)).toMatchObject([{changes: {vanLoads: [{id}]}}]);
});

test("a pending load leaves the phone of the van's former driver", async () => {
  const {trade, manager, driver, van} = await emptyVan();
  const id = await trade.requestsLoad(30);
  const [{cursor}] = await driver.pull();

  await manager.send('warehouse', {id: van, driverId: null});

  expect(await driver.pull(cursor)).toMatchObject([{removed: {vanLoads: [id]}}]);
});

test('a decided load stays on the phone of its approver', async () => {
  const {trade, keeper} = await emptyVan();
  const id = await trade.requestsLoad(30);

  await trade.approves(id, {}, keeper);

  expect((await keeper.books()).vanLoads[id].status).toBe('approved');
});

test('a withdrawn load cannot be approved', async () => {
  const {trade, driver} = await newTrade();
  const vanLoadId = await trade.requestsLoad(50);

  await driver.send('vanLoadWithdrawal', {vanLoadId});

  expect((await trade.approves(vanLoadId)).body.code).toBe('notWaiting');
});

test('an approved load cannot be withdrawn', async () => {
  const {trade, driver} = await newTrade();
  const vanLoadId = await trade.requestsLoad(50);
  await trade.approves(vanLoadId);

  expect((await driver.attempt('vanLoadWithdrawal', {vanLoadId})).body.code).toBe('alreadyDecided');
});

test("a driver cannot withdraw another van's load", async () => {
  const {trade, hire} = await newTrade();
  const [vanLoadId, other] = [await trade.requestsLoad(50), await hire('driver')];

  expect((await other.attempt('vanLoadWithdrawal', {vanLoadId})).body.code).toBe('notOwnVan');
});
