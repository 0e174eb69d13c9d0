import {addDays, dayOf} from '@draybook/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';
import {enterCode} from '../support/signOff';
import {dailyRoute, deli} from '../support/stores';
import {newTrade} from '../support/trade';

/** How many taps a job takes. A filled field is one. */
async function tapsOf(phone, job) {
  const touches = ['tap', 'choose', 'type'].map(touch => jest.spyOn(phone, touch));
  await job();
  return touches.reduce((sum, touch) => sum + touch.mock.calls.length, 0);
}

test('a complete truck takes 4 taps from Home', async () => {
  const {dock, keeper, lager} = await newDock();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Harbour Brewing');
    await phone.tap('Everything arrived');
    await phone.tap('Review');
    await phone.tap('Post 2 cases to stock');
  });

  expect(await screen.findByText('Order is complete')).toBeVisible();
  expect(taps).toBe(4);
});

test('a 4-line purchase order is shared in 7 taps from Home', async () => {
  const {keeper, manager, supplier: supplierId} = await newDock();
  await manager.send('supplier', {name: 'Vale Cider'});
  for (const name of ['IPA', 'Pilsner', 'Porter', 'Wheat']) {
    const product = {name, itemNumber: name, unit: 'bottle', priceCents: 200, caseSize: 24};
    await manager.send('product', {...product, supplierId, lowStockQty: 48});
  }
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    for (const control of [
      'Arrivals',
      'New order',
      /^Supplier/,
      'Harbour Brewing',
      'Add what’s low',
    ])
      await phone.tap(control);
    await phone.sees('4 lines');
    await phone.tap('Save order');
    await phone.sees(/^PO-0001/);
    await phone.tap('Share');
  });

  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(taps).toBe(7);
});

test('20 orders of one warehouse, route and day go to a driver in 8 taps from Home', async () => {
  const {trade, manager, keeper, rep, driver, hire, store, lager} = await newTrade();
  const deliverOn = addDays(dayOf(new Date(), 'UTC'), 3);
  const depot = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});
  const lines = [{productId: lager, qtyCounted: 10}];
  await keeper.send('stockCount', {warehouseId: depot, reason: 'Opening stock', lines});
  await manager.send('route', dailyRoute(rep, [store]));
  await hire('driver');
  const offRoute = await manager.send('customer', {...deli, approve: true});
  for (const other of [{warehouseId: depot}, {customerId: offRoute}, {deliverOn}])
    await trade.orders(1, other);
  await Promise.all(Array.from({length: 20}, () => trade.orders(2)));
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Dispatch');
    for (const chip of ['Today', 'Old Town', 'Main warehouse']) await phone.choose(chip);
    await phone.tap('Pick 20 orders');
    await phone.tap('Everything is picked');
    await phone.tap(/^Van 1/);
    await phone.tap('Send it out');
  });

  await phone.sees('On the road 20');
  await phone.hasSentAll();
  expect(Object.keys((await driver.books()).deliveries)).toHaveLength(20);
  expect(taps).toBe(8);
});

test('a delivery by code, with cash and empties, takes 10 taps from Home', async () => {
  const {trade, driver} = await newTrade();
  await trade.dispatches(await trade.orders(10));
  const phone = await openPhone(driver);
  const theCode = 1;

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Corner Pantry');
    await phone.tap('Send code');
    await phone.sees('Ask for the 6-digit code');
    await enterCode(phone, await trade.code());
    await phone.tap('Take payment');
    await phone.tap('Confirm payment');
    await phone.tap('Done');
    await phone.tap('Take back empties');
    await phone.type('Crate', '10');
    await phone.tap('Record');
  });

  await phone.sees(/RC-0001/);
  expect(await trade.balance()).toBe(0);
  expect(taps + theCode).toBe(10);
});

test('a visit with an order of three cases takes 10 taps from Home', async () => {
  const {dock, manager, rep, store} = await newTrade();
  for (const name of ['Cola', 'Tonic']) {
    const product = {name, barcode: name, unit: 'can', priceCents: 50, caseSize: 24};
    await dock.stocks(await manager.send('product', product), 24);
  }
  await manager.send('route', dailyRoute(rep, [store]));
  const phone = await openPhone(rep);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Check in');
    await phone.sees('Check out');
    for (const control of [
      'Order',
      'Add a product',
      'Lager',
      'Cola',
      'Tonic',
      'Done',
      'Submit order',
    ])
      await phone.tap(control);
    await phone.tap('Done');
    await phone.tap('Check out');
  });

  await phone.hasSentAll();
  const {orders, visits} = await rep.books();
  expect(Object.values(orders)).toMatchObject([{lines: [{qty: 24}, {qty: 24}, {qty: 24}]}]);
  expect(Object.values(visits)).toMatchObject([{checkOutAt: expect.any(String)}]);
  expect(taps).toBe(10);
});
