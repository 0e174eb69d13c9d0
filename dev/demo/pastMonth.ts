import {balanceOf, stockOf, weekdayOf} from '@draybook/domain';
import {cashStores, routes} from './customers';
import type {Demo} from './Demo';
import {handIn} from './money';
import {dispatch, getSigned, requestLoad, sellFromVan, takeOrder, vanRange, visit} from './selling';

/** These two order now and then, and don't pay. */
const slowPayers = ['Mill Street Liquor', 'Orchard Hotel'];

export async function collect(demo: Demo, customerId: string, seed: number): Promise<void> {
  const {rep} = demo.staff;
  const amountCents = balanceOf(await rep.record('customerAccounts', customerId));
  const method = seed % 3 === 0 ? 'transfer' : 'cash';
  if (amountCents > 0) await rep.send('payment', {customerId, amountCents, method, orderIds: []});
}

async function takeBack(demo: Demo, store: string): Promise<void> {
  const {rep} = demo.staff;
  const customerId = demo.idOf(store);
  await rep.send('salesReturn', {
    customerId,
    warehouseId: demo.idOf('Main warehouse'),
    lines: [{productId: demo.idOf('Harbour Lager 330 ml'), qty: 12, reason: 'unsold'}],
  });
  const counts = [{typeId: demo.idOf('Glass bottle'), qty: 12}];
  await demo.approve(
    await rep.send('recovery', {customerId, kind: 'packaging', counts, vanId: null}),
  );
}

async function workRoute(demo: Demo, daysAgo: number, stores: string[]): Promise<void> {
  const orderIds: string[] = [];
  demo.goBack(daysAgo, 9);
  for (const [index, store] of stores.entries()) {
    await visit(demo, store, async customerId => {
      if (!slowPayers.includes(store)) await collect(demo, customerId, daysAgo + index);
      orderIds.push(await takeOrder(demo, store, daysAgo * 3 + index));
    });
  }
  for (const orderId of orderIds) {
    demo.wait(45);
    await dispatch(demo, orderId);
    await getSigned(demo, orderId);
  }
  if (daysAgo % 6 === 2 && stores[0]) await takeBack(demo, stores[0]);
  await handIn(demo, 'rep');
}

async function workVan(demo: Demo, daysAgo: number, missing: number): Promise<void> {
  const {driver} = demo.staff;
  const vanId = demo.idOf('Van 1');
  demo.goBack(daysAgo, 7);
  await demo.approve(await requestLoad(demo, 7));
  for (const [index, store] of cashStores.entries()) {
    demo.wait(150);
    await demo.approve(await sellFromVan(demo, store, daysAgo + index));
  }

  demo.goBack(daysAgo, 17);
  const {stock, vanHoldings} = await driver.books();
  const left = vanRange.map(({name}) => ({
    productId: demo.idOf(name),
    qty: stockOf(stock, vanId, demo.idOf(name)),
  }));
  const unload = await driver.send('vanLoad', {
    vanId,
    warehouseId: demo.idOf('Main warehouse'),
    direction: 'unload',
    lines: left.map(line => ({...line, qtyRequested: line.qty})),
    empties: Object.entries(vanHoldings[vanId]?.counts ?? {}).map(([typeId, qtyRequested]) => ({
      typeId,
      qtyRequested,
    })),
  });
  const lines = left.map((line, index) => ({...line, qty: line.qty - (index === 0 ? missing : 0)}));
  await demo.approve(unload, {lines, rest: 'missing'});
}

export async function seedPastMonth(demo: Demo): Promise<void> {
  await workRoute(demo, 34, slowPayers);
  for (let daysAgo = 30; daysAgo > 0; daysAgo--) {
    const weekday = weekdayOf(demo.day(-daysAgo));
    const stops = routes
      .filter(route => route.weekdays.includes(weekday))
      .flatMap(route => route.stores);
    const buying = stops.filter((store, index) =>
      slowPayers.includes(store) ? daysAgo % 3 === 0 : (daysAgo + index) % 5 !== 0,
    );
    await workRoute(demo, daysAgo, buying);
    if (daysAgo % 3 !== 1) continue;
    // Yesterday's van came back six bottles and $16.60 short.
    await workVan(demo, daysAgo, daysAgo === 1 ? 6 : 0);
    await handIn(demo, 'driver', daysAgo === 1 ? 1_660 : 0);
  }
}
