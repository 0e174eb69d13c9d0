import {totalsOf, type OrderPayload} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {Demo} from './Demo';
import {drinkNamed, drinks, scarce, type Drink} from './drinks';
import {pricesAt} from './priceLists';

/** The steps of a sale, which the demo's past month and its today are both made of. */

const plentiful = drinks.filter(drink => !(drink.name in scarce));

export const vanRange = [
  'Harbour Lager 330 ml',
  'Brightside Cola 330 ml',
  'Alder Still 500 ml',
  'Vale Sweet Cider 500 ml',
].map(drinkNamed);

export function casesOf(
  demo: Demo,
  drink: Drink,
  cases: number,
  store?: string,
): OrderPayload['lines'][number] {
  return {
    productId: demo.idOf(drink.name),
    qty: cases * (drink.caseSize ?? 1),
    caseSize: drink.caseSize ?? undefined,
    ...pricesAt(store, drink),
  };
}

/** A rep's order. The same seed always gives the same goods. */
export function takeOrder(demo: Demo, store: string, seed: number): Promise<string> {
  const chosen = plentiful.filter((_, index) => index === 0 || (index * 5 + seed) % 17 === 0);
  return demo.staff.rep.send('order', {
    customerId: demo.idOf(store),
    warehouseId: demo.idOf('Main warehouse'),
    mode: 'normal',
    lines: chosen.map((drink, index) =>
      casesOf(demo, drink, index === 0 ? 1 : 1 + ((seed + index) % 4), store),
    ),
  });
}

export async function visit(
  demo: Demo,
  store: string,
  work: (customerId: string) => Promise<unknown>,
): Promise<void> {
  const {rep} = demo.staff;
  const {id: customerId, lat, lng} = await rep.record('customers', demo.idOf(store));
  const visitId = await rep.send('visit', {customerId, checkInLat: lat, checkInLng: lng});
  demo.wait(14);
  await work(customerId);
  const note = store.startsWith('The') ? 'Wants a second fridge before the summer.' : '';
  await rep.send('visitCheckOut', {visitId, note, photoId: null});
  demo.wait(11);
}

export function dispatch(demo: Demo, orderId: string): Promise<string> {
  return demo.staff.keeper.send('dispatch', {orderId, driverId: demo.staff.driver.userId});
}

export async function getSigned(demo: Demo, orderId: string): Promise<void> {
  const {driver} = demo.staff;
  await driver.call('POST', `/deliveries/${orderId}/code`);
  await driver.call('POST', `/deliveries/${orderId}/verify`, {
    code: demo.server.texts.at(-1)?.body.slice(0, 6),
  });
}

export function requestLoad(demo: Demo, cases: number): Promise<string> {
  return demo.staff.driver.send('vanLoad', {
    vanId: demo.idOf('Van 1'),
    warehouseId: demo.idOf('Main warehouse'),
    direction: 'load',
    lines: vanRange
      .map(drink => casesOf(demo, drink, cases))
      .map(line => ({...line, qtyRequested: line.qty})),
    empties: [],
  });
}

/** A van sale for cash. Returns the id of the recovery of the store's empties. */
export async function sellFromVan(demo: Demo, store: string, seed: number): Promise<string> {
  const {driver} = demo.staff;
  const [id, customerId, vanId] = [randomUUID(), demo.idOf(store), demo.idOf('Van 1')];
  const lines = vanRange.map((drink, index) => casesOf(demo, drink, 1 + ((seed + index) % 2)));
  const amountCents = totalsOf(lines).totalCents;
  await driver.send('payment', {
    customerId,
    amountCents,
    method: 'cash',
    orderIds: [],
    forOrderId: id,
  });
  await driver.send('order', {id, customerId, warehouseId: vanId, mode: 'van', lines});
  await getSigned(demo, id);
  const counts = [{typeId: demo.idOf('Glass bottle'), qty: 24}];
  return driver.send('recovery', {customerId, kind: 'packaging', counts, vanId});
}
