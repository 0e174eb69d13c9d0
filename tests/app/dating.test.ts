import {DAY_MS, stockOf} from '@draybook/domain';
import {openHeadlessPhone, withClockOff} from '../support/headlessPhone';
import {newTrade} from '../support/trade';

const SLOW = -200 * DAY_MS;

const paymentAt = customerId => ({customerId, amountCents: 50_000, method: 'cash', orderIds: []});

test.each([
  ['before', SLOW],
  ['after', 0],
])(
  'a clock that went slow %s the last sync, and is corrected, files nothing early',
  async (_, offMs) => {
    const {rep, store} = await newTrade();
    const startedAt = Date.now();
    const phone = await withClockOff(offMs, () => openHeadlessPhone(rep));
    const id = await withClockOff(SLOW, () => phone.saves('payment', paymentAt(store)));

    await phone.restart();
    await phone.sync();

    expect(Date.parse((await rep.record('payments', id)).createdAt)).toBeGreaterThanOrEqual(
      startedAt,
    );
  },
);

test('an item that is sent again keeps its date, whatever the clock says then', async () => {
  const {rep, manager, trade} = await newTrade({inStock: 50});
  const phone = await openHeadlessPhone(rep);
  const id = await phone.saves('order', trade.orderPayload(40));
  const [{actor}] = phone.items();
  const orderId = await manager.send('order', trade.orderPayload(30));
  await phone.sync();
  await manager.send('orderCancel', {orderId, reason: 'A mistake'});

  await phone.workspace().outbox.sendAgain(phone.items()[0]);
  await withClockOff(SLOW, phone.sync);

  expect((await rep.record('orders', id)).createdAt).toBe(actor.at);
});

test('a count on a phone that is a minute slow still follows the receipt before it', async () => {
  const {keeper, dock, warehouse: warehouseId, stout: productId} = await newTrade();
  const phone = await withClockOff(-60_000, () => openHeadlessPhone(keeper));
  await keeper.send(
    'receipt',
    {purchaseOrderId: await dock.orders({[productId]: 48}), lines: [{productId, qty: 48}]},
    {createdAt: new Date(Date.now() - 10_000).toISOString()},
  );

  await withClockOff(-60_000, async () => {
    const lines = [{productId, qtyCounted: 48, countedAt: phone.workspace().actor().at}];
    await phone.saves('stockCount', {warehouseId, reason: 'Weekly', lines});
    await phone.sync();
  });

  expect(stockOf(phone.books().stock, warehouseId, productId)).toBe(48);
});
