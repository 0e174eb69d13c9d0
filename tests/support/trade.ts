import {randomInt} from 'node:crypto';
import {balanceOf} from '@draybook/domain';
import {newDock} from './dock';

/**
 * A company that can sell: 1,000 lager at $2.00 in stock, each in a crate with a $0.10 deposit,
 * an empty van for the driver, and an approved store with a limit of $1,000.
 */
export async function newTrade({creditLimitCents = 100_000, inStock = 1_000, ...options} = {}) {
  const company = await newDock(options);
  const {manager, keeper, rep, driver, warehouse, lager} = company;
  const crate = await manager.send('packagingType', {name: 'Crate', depositCents: 10});
  await manager.send('product', {
    ...(await manager.record('products', lager)),
    packagingTypeId: crate,
  });
  await company.dock.stocks(lager, inStock);
  const van = await manager.send('warehouse', {
    name: 'Van 1',
    type: 'van',
    driverId: driver.userId,
  });

  // Test companies share the SMS recorder, so each store has a number of its own.
  const phone = `+999 ${randomInt(1e8, 1e9)} 0142`;
  const storeFields = {
    name: 'Corner Pantry',
    contact: '',
    phone,
    lat: null,
    lng: null,
    routeId: null,
    creditLimitCents,
  };
  const store = await rep.send('customer', storeFields);

  const trade = {
    storeFields,
    approves: (id, approval = {}, by = manager) =>
      by.request('POST', `/approvals/${id}/approve`, approval),
    rejects: (id, reason = 'No', by = manager) =>
      by.request('POST', `/approvals/${id}/reject`, {reason}),

    orderPayload: (qty, more = {}) => ({
      customerId: store,
      warehouseId: warehouse,
      mode: 'normal',
      lines: [{productId: lager, qty, priceCents: 200}],
      ...more,
    }),
    orders: (qty, more = {}) => rep.send('order', trade.orderPayload(qty, more)),
    triesToOrder: (qty, more = {}) => rep.attempt('order', trade.orderPayload(qty, more)),
    sellsFromVan: (qty, more = {}) =>
      driver.send('order', trade.orderPayload(qty, {mode: 'van', warehouseId: van, ...more})),

    /** Returns the delivery's id, which is the order's. */
    async dispatches(orderId) {
      await keeper.send('dispatch', {orderId, driverId: driver.userId});
      return orderId;
    },
    sendsCode: id => driver.request('POST', `/deliveries/${id}/code`),
    /** The code that the store got last. */
    async code() {
      const texts = await driver.call('GET', '/dev/texts');
      return texts.findLast(text => text.to === phone).body.slice(0, 6);
    },
    guesses: async (id, code) =>
      (await driver.request('POST', `/deliveries/${id}/verify`, {code})).body,
    async getsSigned(id) {
      await driver.call('POST', `/deliveries/${id}/code`);
      await trade.guesses(id, await trade.code());
      return id;
    },
    /** An order of lager, all the way to signed. */
    delivers: async (qty, more = {}) =>
      trade.getsSigned(await trade.dispatches(await trade.orders(qty, more))),

    collects: (amountCents, more = {}) =>
      rep.send('payment', {customerId: store, amountCents, method: 'cash', orderIds: [], ...more}),
    appliesForIou: (amountCents, more = {}) =>
      rep.send('iou', {
        customerId: store,
        amountCents,
        dueDate: '2099-01-01',
        reason: 'A festival',
        ...more,
      }),
    account: () => manager.record('customerAccounts', store),
    balance: async () => balanceOf(await trade.account()),

    requestsLoad: (qtyRequested, more = {}) =>
      driver.send('vanLoad', {
        vanId: van,
        warehouseId: warehouse,
        direction: 'load',
        lines: [{productId: lager, qtyRequested}],
        empties: [],
        ...more,
      }),
    loadsVan: async qty => trade.approves(await trade.requestsLoad(qty)),
  };
  await trade.approves(store);
  return {...company, trade, store, van, crate};
}
