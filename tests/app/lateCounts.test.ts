import {openHeadlessPhone} from '../support/headlessPhone';
import {newTrade} from '../support/trade';

test('a phone posts a count although a wrong receipt was reversed and goods have left since', async () => {
  const {dock, trade, keeper, warehouse, lager, stockOf} = await newTrade({inStock: 6});
  const neverCame = await dock.stocks(lager, 5);
  const phone = await openHeadlessPhone(keeper);
  const line = {productId: lager, qtyShown: 11, qtyCounted: 6, countedAt: new Date().toISOString()};
  await dock.reverses(neverCame);
  await trade.dispatches(await trade.orders(4));
  await phone.sync();

  await phone.saves('stockCount', {warehouseId: warehouse, reason: 'Routine count', lines: [line]});
  await phone.sync();

  expect([phone.items(), await stockOf(lager)]).toEqual([[], 2]);
});
