import {forSaleOf, levelOf, stockOf, sumOf} from '@draybook/domain';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

test('the same quantities are for sale, and unpicked orders are back on the shelf', async () => {
  const {manager, ids} = await upgradedFrom('1.0');

  const {stock} = await manager.books();

  const products = [ids.lager, ids.stout, ids.cider, ids.water];
  expect(products.map(id => forSaleOf(stock, ids.warehouse, id))).toEqual([772, 64, 72, 130]);
  expect(levelOf(stock, ids.warehouse, ids.lager)).toMatchObject({qty: 862, reserved: 90});
});

test('the ledger still adds up to the shelf', async () => {
  const {manager, ids} = await upgradedFrom('1.0');

  const path = `/stock/moves?productId=${ids.lager}&warehouseId=${ids.warehouse}`;
  const {rows} = await manager.call('GET', path);

  expect(sumOf(rows, move => move.qty)).toBe(862);
});

test('a keeper’s copy shows what is reserved before it has synced', async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');

  const {stock} = (await openHeadlessPhone(keeper, storage.keeper)).state().copy.books;

  expect(levelOf(stock, ids.warehouse, ids.lager)).toMatchObject({qty: 862, reserved: 90});
});

test('a van holds the 47 that were counted, and the sale refused for credit is recorded', async () => {
  const {driver, storage, ids} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(driver, storage.driver);
  expect(stockOf(phone.books().stock, ids.van, ids.water)).toBe(47);

  await phone.sync();

  const {stock, orders} = await driver.books();
  expect(stockOf(stock, ids.van, ids.water)).toBe(47);
  expect(orders[ids.refusedVanSale].lines).toMatchObject([{qty: 18}]);
});

test('a line that was counted before a queued sale does not undo that sale', async () => {
  const {driver, storage, ids} = await upgradedFrom('1.0');
  const countedEarlier = Object.entries(storage.driver).map(([key, text]) => [
    key,
    text.replace('"qtyShown":66,"qtyCounted":65', '"qtyShown":90,"qtyCounted":88'),
  ]);
  const phone = await openHeadlessPhone(driver, Object.fromEntries(countedEarlier));

  await phone.sync();

  expect(stockOf((await driver.books()).stock, ids.van, ids.water)).toBe(88 - 18 - 24);
});

test('a keeper’s queued count and count draft leave what was counted', async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const phone = await openPhone(keeper, updatedInACellar(storage.keeper));

  await phone.open('StockCounting', {warehouseId: ids.warehouse});
  for (const control of ['Review', 'Routine count', 'Post the count']) await phone.tap(control);
  await phone.goOnline();

  await phone.sees(/SC-\d+ posted/);
  const {stock} = await keeper.books();
  expect([ids.cider, ids.lager].map(id => stockOf(stock, ids.warehouse, id))).toEqual([68, 840]);
});
