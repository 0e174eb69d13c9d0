import {bagOf, DAY_MS} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {newTrade} from './trade';

/** Noon in UTC, some days ago. */
export const daysAgo = days =>
  `${new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10)}T12:00:00.000Z`;
export const dayOfAgo = days => daysAgo(days).slice(0, 10);

/** The trading company, with ways to date work in the past and to look at its money. */
export async function newLedger(options = {}) {
  const company = await newTrade(options);
  const {trade, manager, keeper, rep, driver, store, warehouse, lager} = company;
  const dated = at => (at ? {createdAt: at} : {});

  const money = {
    /** A delivery whose photo waits for the manager. */
    async photographs(qty, at?, more = {}) {
      const orderId = await rep.send('order', trade.orderPayload(qty, more), dated(at));
      await keeper.send('dispatch', {orderId, driverId: driver.userId}, dated(at));
      await driver.send('deliveryPhoto', {deliveryId: orderId, photoId: randomUUID()}, dated(at));
      return orderId;
    },
    async delivered(qty, at?, more = {}) {
      const orderId = await money.photographs(qty, at, more);
      await manager.call('POST', `/approvals/${orderId}/approve`, {});
      return orderId;
    },
    paid: (amountCents, at?, more = {}, by = rep) =>
      by.send(
        'payment',
        {customerId: store, amountCents, method: 'cash', orderIds: [], ...more},
        dated(at),
      ),
    returnOf: (qty, more = {}) => ({
      customerId: store,
      warehouseId: warehouse,
      lines: [{productId: lager, qty, reason: 'unsold'}],
      ...more,
    }),
    returned: (qty, at?) => rep.send('salesReturn', money.returnOf(qty), dated(at)),
    adjusts: (amountCents, more = {}) =>
      manager.send('adjustment', {
        customerId: store,
        amountCents,
        reason: 'A wrong price',
        ...more,
      }),
    reprices: (priceCents, at?) => manager.send('product', {id: lager, priceCents}, dated(at)),
    report: (name, to = dayOfAgo(0), from = to) =>
      manager.call('GET', `/reports/${name}?from=${from}&to=${to}`),
    bag: async (holder = rep) => bagOf(await manager.books(), holder.userId),
    notices: async () =>
      Object.values<{matter}>((await manager.books()).notices).map(notice => notice.matter),
  };
  return {...company, money};
}
