import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {changeMember} from '../accounts/members';

/** Returns an item's fields for work that was made just before the change. */
async function changeRole({orgId}, {userId: id}, role) {
  const createdAt = new Date(Date.now() - 1).toISOString();
  await changeMember((await ownServer()).db, orgId, {id, role}, new Date());
  return {createdAt};
}

const paymentAt = customerId => ({customerId, amountCents: 70_000, method: 'cash', orderIds: []});
const noticesOf = async manager => Object.values((await manager.books()).notices);

test('the unsent payment of a rep who is made keeper is recorded', async () => {
  const company = await newTrade();
  const before = await changeRole(company, company.rep, 'keeper');

  await company.rep.send('payment', paymentAt(company.store), before);

  expect(await company.trade.balance()).toBe(-70_000);
});

test('the managers get a notice of work that is judged by an earlier role', async () => {
  const {rep, manager, store, orgId} = await newTrade();
  const before = await changeRole({orgId}, rep, 'keeper');

  const documentId = await rep.send('payment', paymentAt(store), before);

  expect(await noticesOf(manager)).toMatchObject([
    {matter: {kind: 'earlierRole', role: 'rep'}, documentId, customerId: store, seenBy: null},
  ]);
});

const driversWork = {
  async order({trade, van}) {
    await trade.loadsVan(10);
    return trade.orderPayload(5, {mode: 'van', warehouseId: van, handedOver: true});
  },
  deliveryPhoto: async ({trade}) => ({
    deliveryId: await trade.dispatches(await trade.orders(5)),
    photoId: randomUUID(),
  }),
  async refund({trade, store}) {
    await trade.collects(500);
    return {customerId: store, amountCents: 500, method: 'cash', reason: 'Paid twice'};
  },
  salesReturn: ({store, van, lager}) => ({
    customerId: store,
    warehouseId: van,
    lines: [{productId: lager, qty: 1, reason: 'unsold'}],
  }),
  recovery: ({store, van, crate}) => ({
    customerId: store,
    kind: 'packaging',
    counts: [{typeId: crate, qty: 1}],
    vanId: van,
  }),
};

test.each(Object.keys(driversWork))("a driver's %s outlasts the role", async entity => {
  const company = await newTrade();
  const payload = await driversWork[entity](company);
  const before = await changeRole(company, company.driver, 'keeper');

  await company.driver.send(entity, payload, before);

  const matters = (await noticesOf(company.manager)).map(notice => notice.matter);
  expect(matters).toContainEqual({kind: 'earlierRole', role: 'driver'});
});

test('a plain order is judged by the role of today', async () => {
  const {rep, trade, orgId} = await newTrade();
  const before = await changeRole({orgId}, rep, 'keeper');

  expect((await rep.attempt('order', trade.orderPayload(5), before)).status).toBe(403);
});

test('a payment made after the change is refused', async () => {
  const {rep, store, orgId} = await newTrade();
  await changeRole({orgId}, rep, 'keeper');

  expect((await rep.attempt('payment', paymentAt(store))).status).toBe(403);
});

test('after two changes, the role at the time counts', async () => {
  const {rep, manager, store, orgId} = await newTrade();
  const before = await changeRole({orgId}, rep, 'driver');
  await changeRole({orgId}, rep, 'keeper');

  await rep.send('payment', paymentAt(store), before);

  expect(await noticesOf(manager)).toMatchObject([{matter: {role: 'rep'}}]);
});

test('a notice keeps the name of the first manager who saw it', async () => {
  const {rep, manager, store, orgId, hire} = await newTrade();
  await rep.send('payment', paymentAt(store), await changeRole({orgId}, rep, 'keeper'));
  const noticeIds = (await noticesOf(manager)).map(notice => notice.id);

  await manager.send('noticesSeen', {noticeIds});
  await (await hire('manager')).send('noticesSeen', {noticeIds});

  expect(await noticesOf(manager)).toMatchObject([{seenBy: manager.userId}]);
});
