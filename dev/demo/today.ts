import {balanceOf, weekdayOf} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {samplePhotoBase64} from '../standIns/samplePhoto';
import {proposeStore, routes} from './customers';
import type {Demo} from './Demo';
import {breakSome, upsetTwoOrders} from './mishaps';
import {collect} from './pastMonth';
import {
  casesOf,
  dispatch,
  getSigned,
  requestLoad,
  sellFromVan,
  takeOrder,
  vanRange,
  visit,
} from './selling';

async function moveStockEast(demo: Demo): Promise<void> {
  const {keeper} = demo.staff;
  const lines = vanRange.map(drink => casesOf(demo, drink, 4));
  const transfer = {fromId: demo.idOf('Main warehouse'), toId: demo.idOf('East depot'), lines};
  demo.goBack(6, 10);
  await keeper.send('transferReceipt', {
    transferId: await keeper.send('transfer', transfer),
    lines,
  });
  demo.goBack(2, 16);
  await keeper.send('stockCount', {
    warehouseId: transfer.toId,
    reason: 'Weekly count',
    lines: lines.map(({productId, qty}, index) => ({
      productId,
      qtyCounted: qty - (index % 2),
    })),
  });
  demo.goToEarlierToday();
  await keeper.send('transfer', transfer);
}

/** Leaves one store $100 under its limit, and another with an IOU that is overdue. */
async function strainCredit(demo: Demo): Promise<void> {
  const {manager, rep} = demo.staff;
  const id = demo.idOf('Mill Street Liquor');
  const creditLimitCents = balanceOf(await manager.record('customerAccounts', id)) + 10_000;
  await manager.send('customer', {...(await manager.record('customers', id)), creditLimitCents});

  demo.goBack(12, 11);
  const iou = {
    customerId: demo.idOf('Orchard Hotel'),
    amountCents: 50_000,
    dueDate: demo.day(-3),
    reason: 'A wedding this weekend',
  };
  await demo.approve(await rep.send('iou', iou));
}

async function startTheRoute(demo: Demo): Promise<void> {
  const weekday = weekdayOf(demo.day(0));
  const stops = routes
    .filter(route => route.weekdays.includes(weekday))
    .flatMap(route => route.stores);
  for (const [index, store] of stops.slice(0, 2).entries()) {
    await visit(demo, store, async customerId => {
      await collect(demo, customerId, index + 1);
      await takeOrder(demo, store, index + 5);
    });
  }
}

/** The driver's phone reports from a little north of a store. */
async function pingNear(demo: Demo, store: string): Promise<void> {
  const {driver} = demo.staff;
  const {lat, lng} = await driver.record('customers', demo.idOf(store));
  const id = randomUUID();
  await driver.call('POST', '/outbox', {
    id,
    entity: 'locationPing',
    payload: {id, lat: Number(lat) + 0.0004, lng},
    createdAt: demo.server.services.clock().toISOString(),
  });
}

async function sendOutDeliveries(demo: Demo): Promise<void> {
  const {driver} = demo.staff;
  async function onTheRoad(store: string, seed: number): Promise<string> {
    const orderId = await takeOrder(demo, store, seed);
    await dispatch(demo, orderId);
    demo.wait(10);
    await pingNear(demo, store);
    return orderId;
  }

  await getSigned(demo, await onTheRoad('Summit Bottle Shop', 2));
  await driver.send('deliveryFailure', {
    deliveryId: await onTheRoad('Park Tennis Club', 4),
    reason: 'Closed until the afternoon',
  });
  await onTheRoad('The Copper Kettle', 7);
  await onTheRoad('Willow Café', 11);

  const photoId = randomUUID();
  const headers = {...driver.headers, 'content-type': 'image/jpeg'};
  await fetch(`${driver.serverUrl}/photos/${photoId}`, {
    method: 'PUT',
    headers,
    body: Buffer.from(samplePhotoBase64, 'base64'),
  });
  await driver.send('deliveryPhoto', {
    deliveryId: await onTheRoad('Lock Lane Market', 13),
    photoId,
  });
}

/** Leaves the manager two notices: a sale over the store's limit, and its cancellation. */
async function sellTooMuchAndTakeItBack(demo: Demo): Promise<void> {
  const {driver} = demo.staff;
  const orderId = await driver.send('order', {
    customerId: demo.idOf('Mill Street Liquor'),
    warehouseId: demo.idOf('Van 1'),
    mode: 'van',
    lines: vanRange.map(drink => casesOf(demo, drink, 2)),
    handedOver: true,
  });
  demo.wait(5);
  await driver.send('orderCancel', {orderId, reason: 'The owner changed his mind'});
}

async function orderAhead(demo: Demo): Promise<void> {
  await demo.staff.rep.send('order', {
    customerId: demo.idOf('Summit Bottle Shop'),
    warehouseId: demo.idOf('Main warehouse'),
    mode: 'normal',
    deliverOn: demo.day(2),
    lines: vanRange.slice(0, 2).map(drink => casesOf(demo, drink, 1)),
  });
}

/** Work in every state, so that each role has something to do. */
export async function seedToday(demo: Demo): Promise<void> {
  await strainCredit(demo);
  await moveStockEast(demo);
  await demo.approve(await requestLoad(demo, 8));
  await startTheRoute(demo);
  await sellFromVan(demo, 'Beach Hut Snacks', 0);
  await sellTooMuchAndTakeItBack(demo);
  await sendOutDeliveries(demo);
  await upsetTwoOrders(demo);
  await orderAhead(demo);
  await breakSome(demo);

  await proposeStore(demo, 'Bridge Deli', 18, 'Old Town');
  demo.wait(20);
  await demo.staff.rep.send('iou', {
    customerId: demo.idOf('Mill Street Liquor'),
    amountCents: 30_000,
    dueDate: demo.day(14),
    reason: 'Stocking up for the street festival',
  });
  demo.wait(20);
  await requestLoad(demo, 3);
}
