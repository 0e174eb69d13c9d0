import {DAY_MS, qtyNeeded} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newBuyer} from '../../../tests/support/buying';

async function suggestedTo({keeper, supplier, warehouse}) {
  return (await keeper.call('GET', `/suppliers/${supplier}/suggestions?warehouseId=${warehouse}`))
    .lines;
}

/** 560 lager were used, its level is 48, 100 are for sale and 72 are due. */
async function runningLow() {
  const company = await newBuyer();
  const {dock, keeper, manager, lager, warehouse} = company;
  const depot = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});
  await manager.send('product', {id: lager, lowStockQty: 48});
  await dock.stocks(lager, 660);
  const transferId = await keeper.send('transfer', {
    fromId: warehouse,
    toId: depot,
    lines: [{productId: lager, qty: 560}],
  });
  return {...company, depot, transferId, order: await dock.orders({[lager]: 72})};
}

test('560 used, a level of 48, 100 for sale and 72 due need 156, so 7 cases of 24', async () => {
  const [line] = await suggestedTo(await runningLow());

  expect(line).toMatchObject({used: 560, lowStockQty: 48, forSale: 100, due: 72, qty: 7 * 24});
  expect(qtyNeeded(line, 14)).toBe(156);
});

test("a supplier's own days of cover replace the 14", async () => {
  const company = await runningLow();

  await company.keeper.send('supplier', {id: company.supplier, coverDays: 7});

  expect(await suggestedTo(company)).toMatchObject([{qty: 24}]);
});

test('a closed order brings nothing more', async () => {
  const company = await runningLow();

  await company.dock.closes(company.order);

  expect(await suggestedTo(company)).toMatchObject([{due: 0, qty: 240}]);
});

test('what has been ordered is not suggested again', async () => {
  const company = await runningLow();

  await company.dock.orders({[company.lager]: 168});

  expect(await suggestedTo(company)).toEqual([]);
});

test('another warehouse goes by its own figures', async () => {
  const company = await runningLow();

  expect(await suggestedTo({...company, warehouse: company.depot})).toMatchObject([
    {used: 0, forSale: 0, due: 0, qty: 48},
  ]);
});

test("another supplier's products are not suggested", async () => {
  const company = await runningLow();
  const supplier = await company.keeper.send('supplier', {name: 'Vale Cider'});

  expect(await suggestedTo({...company, supplier})).toEqual([]);
});

test('an archived product is not suggested', async () => {
  const company = await runningLow();

  await company.manager.send('product', {id: company.lager, archived: true});

  expect(await suggestedTo(company)).toEqual([]);
});

test('goods that came back were not used', async () => {
  const company = await runningLow();
  await company.manager.send('product', {id: company.lager, lowStockQty: 1_000});

  await company.keeper.send('transferCancel', {transferId: company.transferId, reason: 'Mistake'});

  expect(await suggestedTo(company)).toMatchObject([{used: 0}]);
});

test('what left more than 28 days ago is not counted', async () => {
  const company = await runningLow();
  const {keeper, lager, warehouse, depot} = company;
  const createdAt = new Date(Date.now() - 29 * DAY_MS).toISOString();

  await keeper.send(
    'transfer',
    {fromId: warehouse, toId: depot, lines: [{productId: lager, qty: 50}]},
    {createdAt},
  );

  expect(await suggestedTo(company)).toMatchObject([{used: 560, forSale: 50}]);
});

test('a receipt fills in the usual supplier', async () => {
  const {dock, keeper, lager, supplier} = await newBuyer();

  await dock.stocks(lager, 24);

  expect((await keeper.record('products', lager)).supplierId).toBe(supplier);
});

test('a receipt leaves a usual supplier that is set', async () => {
  const {dock, manager, lager} = await newBuyer();
  const supplierId = await manager.send('supplier', {name: 'Vale Cider'});
  await manager.send('product', {id: lager, supplierId});

  await dock.stocks(lager, 24);

  expect((await manager.record('products', lager)).supplierId).toBe(supplierId);
});
