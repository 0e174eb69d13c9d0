import {ownServer} from './ownServer';
import {newTrade} from './trade';

const march = 'from=2026-03-01&to=2026-03-31';

/**
 * March 2026 in New York, where summer time starts on Sunday the 8th. Lager is $2.00 in a crate
 * with a $0.10 deposit, and stout is $3.00. The reports are read on 2 April.
 */
export async function smallMonth(atTheEnd = undefined) {
  const readOn = new Date('2026-04-02T12:00-04:00');
  let now = readOn;
  const on = time => (now = new Date(`2026-${time}`));
  const server = await ownServer({clock: () => now}, atTheEnd);
  const company = await newTrade({serverUrl: server.url, timeZone: 'America/New_York'});
  const {
    trade,
    dock,
    manager,
    rep,
    driver,
    lager,
    stout,
    crate,
    warehouse,
    store: pantry,
  } = company;
  const bar = await rep.send('customer', {...trade.storeFields, name: 'Anchor Bar'});
  await trade.approves(bar);
  const stoutFor = qty => ({customerId: bar, lines: [{productId: stout, qty, priceCents: 300}]});
  const returns = qty =>
    rep.send('salesReturn', {
      customerId: pantry,
      warehouseId: warehouse,
      lines: [{productId: lager, qty, reason: 'unsold'}],
    });
  const recovers = qty =>
    rep.send('recovery', {
      customerId: pantry,
      kind: 'packaging',
      counts: [{typeId: crate, qty}],
      vanId: null,
    });

  on('02-20T10:00-05:00');
  await trade.delivers(50);

  on('03-02T09:00-05:00');
  const beer = await dock.orders({[lager]: 100, [stout]: 50}, {expectedOn: '2026-03-02'});
  await dock.receives(beer, lager, 80, {qtyRefused: 5, refusedReason: 'broken'});
  await dock.receives(beer, stout, 60, {confirmedExcess: 10});
  await dock.orders({[lager]: 50}, {expectedOn: '2026-03-20'});
  await dock.orders({[lager]: 999}, {expectedOn: '2026-04-30'});

  on('03-07T23:59-05:00');
  await trade.delivers(10);
  on('03-08T23:59-04:00');
  await trade.delivers(20);
  await trade.collects(3_000);
  on('03-09T00:01-04:00');
  await trade.delivers(10, stoutFor(10));
  await trade.collects(1_000, {method: 'transfer'});

  on('03-10T11:00-04:00');
  await returns(5);
  await rep.send('orderCancel', {orderId: await trade.orders(77), reason: 'Ordered twice'});
  await manager.send('paymentVoid', {paymentId: await trade.collects(9_900), reason: 'Mistyped'});

  on('03-12T11:00-04:00');
  const recovery = await recovers(24);
  await recovers(7);
  const iouId = await trade.appliesForIou(2_000, {customerId: bar, dueDate: '2026-03-20'});
  on('03-13T08:00-04:00');
  await trade.approves(recovery);
  await trade.approves(iouId);
  await driver.send('payment', {
    customerId: bar,
    amountCents: 500,
    method: 'cash',
    orderIds: [],
    iouId,
  });

  on('03-31T23:59-04:00');
  await trade.delivers(4, stoutFor(4));
  await trade.orders(33);

  on('04-01T00:01-04:00');
  await trade.delivers(1);
  await trade.collects(1_500, {customerId: bar, iouId});
  await returns(2);

  now = readOn;
  const report = (name, query = march) => manager.call('GET', `/reports/${name}?${query}`);
  return {...company, pantry, bar, report};
}
