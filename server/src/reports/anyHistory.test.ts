import {addDays, addMs, DAY_MS, debtAges} from '@draybook/domain';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';
import {ownServer} from '../../../tests/support/ownServer';
import {plainRecount} from '../../../tests/support/plainRecount';

const DAYS = 66;
const reason = 'A mistake';

const step = fc.record({
  kind: fc.constantFrom(
    'deliver',
    'deliver',
    'deliver',
    'cancel',
    'pay',
    'pay',
    'return',
    'return',
    'refund',
    'adjust',
    'recover',
    'handIn',
    'iou',
    'iou',
  ),
  days: fc.noBias(fc.integer({min: 4, max: DAYS})),
  qty: fc.integer({min: 1, max: 12}),
  pick: fc.noBias(fc.nat(999)),
});

/** A decision takes the server's time, so an IOU of the past needs a clock that can go back. */
async function newHistory() {
  let setBackTo = null;
  const server = await ownServer({clock: () => new Date(setBackTo ?? Date.now())});
  const company = await newLedger({serverUrl: server.url});
  function approvesAt(at, id) {
    setBackTo = at;
    return company.trade.approves(id).finally(() => (setBackTo = null));
  }
  return {...company, approvesAt};
}

/** Sends the steps in the given order, whatever their days, and returns what truly happened. */
async function play(company, steps) {
  const {trade, money, manager, keeper, rep, driver, store, lager, crate} = company;
  const events = [];
  const orderIds = [];
  const iouIds = [];
  const voids = [];
  const customerId = store;

  /** One document in four is a mistake, which is voided at the end and so never happened. */
  function happened(event, pick, entity, target) {
    if (pick % 4 === 0) voids.push(() => manager.send(entity, {...target, reason}));
    else events.push(event);
  }

  async function order({at, qty, pick}) {
    const price = pick % 2 ? 200 : 250;
    const lines = [{productId: lager, qty, priceCents: price}];
    const id = await rep.send('order', trade.orderPayload(qty, {lines}), {createdAt: at});
    events.push({kind: 'order', at, id, qty, price});
    orderIds.push(id);
    return {id, qty, price};
  }

  const moves = {
    async deliver(given) {
      const [placed, item] = [await order(given), {createdAt: given.later}];
      await keeper.send('dispatch', {orderId: placed.id, driverId: driver.userId}, item);
      await driver.send('deliveryPhoto', {deliveryId: placed.id, photoId: randomUUID()}, item);
      await trade.approves(placed.id);
      events.push({...placed, kind: 'sign', at: given.later});
    },
    async cancel(given) {
      const {id} = await order(given);
      await rep.send('orderCancel', {orderId: id, reason}, {createdAt: given.later});
      events.push({kind: 'cancel', at: given.later, id});
    },
    async pay({at, qty, pick}) {
      const [cents, named] = [qty * 173, pick % 3 ? orderIds.slice(-1) : []];
      const iouId = iouIds.at(-1);
      const paymentId = await money.paid(cents, at, {orderIds: named, iouId});
      const payment = {kind: 'pay', at, cents, orderId: named[0], iouId};
      happened(payment, pick, 'paymentVoid', {paymentId});
    },
    async iou({at, later, qty, pick}) {
      const [cents, dueDate] = [qty * 240, addDays(at.slice(0, 10), 1)];
      const iou = {customerId, amountCents: cents, dueDate, reason};
      const id = await rep.send('iou', iou, {createdAt: at});
      await company.approvesAt(later, id);
      events.push({kind: 'grant', at: later, id, cents, dueDate});
      iouIds.push(id);
      if (pick % 3) return;
      const settledAt = addMs(new Date(at), 3 * DAY_MS + 2);
      await manager.send('iouSettle', {iouId: id}, {createdAt: settledAt});
      events.push({kind: 'settle', at: settledAt, id});
    },
    async return({at, qty, pick}) {
      const salesReturnId = await money.returned(qty, at);
      happened({kind: 'return', at, qty}, pick, 'salesReturnVoid', {salesReturnId});
    },
    async refund({at, qty, pick}) {
      const refund = {customerId, amountCents: qty * 31, method: 'cash', reason, handedOver: true};
      const refundId = await rep.send('refund', refund, {createdAt: at});
      happened({kind: 'refund', at, cents: qty * 31}, pick, 'refundVoid', {refundId});
    },
    async adjust({at, qty: size, pick}) {
      const qty = pick % 2 ? size : -size;
      const adjustment = {
        customerId,
        amountCents: qty * 57,
        reason,
        packaging: [{typeId: crate, qty}],
      };
      await manager.send('adjustment', adjustment, {createdAt: at});
      events.push({kind: 'adjust', at, cents: qty * 57, qty});
    },
    async recover({at, qty, pick}) {
      const recovery = {customerId, kind: 'packaging', counts: [{typeId: crate, qty}], vanId: null};
      const recoveryId = await rep.send('recovery', recovery, {createdAt: at});
      await trade.approves(recoveryId);
      happened({kind: 'recover', at, qty}, pick, 'recoveryVoid', {recoveryId});
    },
    async handIn({at, qty, pick}) {
      const cashHandInId = await keeper.send(
        'cashHandIn',
        {holderId: rep.userId, amountCents: qty * 90},
        {createdAt: at},
      );
      happened({kind: 'handIn', at, cents: qty * 90}, pick, 'cashHandInVoid', {cashHandInId});
    },
  };

  await money.reprices(250);
  for (const [index, each] of steps.entries()) {
    const instant = (days, ms) =>
      new Date(Date.parse(daysAgo(days)) + index * 60_000 + ms).toISOString();
    await moves[each.kind]({
      ...each,
      at: instant(each.days, 0),
      later: instant(each.days - (each.pick % 4), 1),
    });
  }
  for (const send of voids) await send();
  return events.sort((a, b) => a.at.localeCompare(b.at));
}

async function reportsOf({money}, day) {
  const names = ['receivables', 'sales-by-product', 'packaging', 'collections', 'overdue-ious'];
  const [debts, sales, packaging, cash, ious] = await Promise.all(
    names.map(name => money.report(name, day)),
  );
  return {
    ages: debtAges.map(age => debts.totals[age]),
    creditCents: debts.totals.creditCents,
    overdueIous: Object.fromEntries(ious.rows.map(iou => [iou.id, iou.unpaidCents])),
    soldCents: (sales.rows[0]?.netCents ?? 0) + sales.totals.returnedCents,
    returnedCents: sales.totals.returnedCents,
    units: sales.rows[0]?.count ?? 0,
    crates: packaging.totals.types[0]?.held ?? 0,
    takenCents: cash.totals.cashCents,
    handedInCents: cash.totals.handedInCents,
    cashCents: cash.totals.heldCents,
  };
}

test.each([
  ['day by day', steps => steps.toSorted((a, b) => b.days - a.days)],
  ['in any order', steps => steps],
])(
  'whatever work arrives %s, each day’s reports equal a plain recount',
  {timeout: 120_000},
  (_name, arranged) => {
    const histories = fc.array(step, {minLength: 35, maxLength: 47, size: 'max'});
    const holds = fc.asyncProperty(histories, async steps => {
      const company = await newHistory();
      const events = await play(company, arranged(steps));

      for (let days = DAYS; days >= 0; days--) {
        const day = dayOfAgo(days);
        expect(await reportsOf(company, day), day).toEqual(plainRecount(events, day));
      }
    });
    return fc.assert(holds, {seed: 1, numRuns: 3, endOnFailure: true});
  },
);
