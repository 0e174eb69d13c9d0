import {totalsOf} from '@draybook/domain';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

test("1.0's orders come to what they came to", async () => {
  const {manager} = await upgradedFrom('1.0');

  const {rows} = await manager.call('GET', '/history/orders');

  expect(rows).not.toEqual([]);
  expect(rows).toMatchObject(rows.map(order => totalsOf(order.lines)));
});

test('an order that was drafted in 1.0 keeps its total, with no signal', async () => {
  const {rep, storage} = await upgradedFrom('1.0');
  const key = Object.keys(storage.rep).find(each => each.includes('/draft/order/'));
  const {customerId, lines} = JSON.parse(storage.rep[key]);
  const {priceCents} = await rep.record('products', lines[0].productId);
  const phone = await openPhone(rep, updatedInACellar(storage.rep));

  await phone.open('OrderForm', {customerId});

  expect(await phone.sees(`$${((24 * priceCents) / 100).toFixed(2)}`)).not.toEqual([]);
});
