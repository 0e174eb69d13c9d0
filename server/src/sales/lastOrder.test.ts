import {expect, test} from 'vitest';
import {daysAgo} from '../../../tests/support/money';
import {newTrade} from '../../../tests/support/trade';

const lastOrderOf = async ({rep, store}) =>
  (await rep.record('customerPurchases', store)).lastOrder;

test('after a mistaken order is cancelled, the one to repeat is the last real one', async () => {
  const {trade, ...company} = await newTrade();
  await trade.orders(24);

  await company.rep.send('orderCancel', {orderId: await trade.orders(240), reason: 'A slip'});

  expect(await lastOrderOf(company)).toMatchObject({lines: [{qty: 24}]});
});

test('a store whose only order is cancelled has none to repeat', async () => {
  const {trade, ...company} = await newTrade();

  await company.rep.send('orderCancel', {orderId: await trade.orders(240), reason: 'A slip'});

  expect(await lastOrderOf(company)).toBeNull();
});

test('an order that syncs late does not replace a newer one', async () => {
  const {trade, ...company} = await newTrade();
  await trade.orders(24);

  await company.rep.send('order', trade.orderPayload(6), {createdAt: daysAgo(2)});

  expect(await lastOrderOf(company)).toMatchObject({lines: [{qty: 24}]});
});
