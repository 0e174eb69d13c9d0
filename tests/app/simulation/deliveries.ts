import {randomUUID} from 'node:crypto';
import {inWords, onTheWire, putAt, shownTo, someGoods, someGoodsAt, takeFrom} from './goods';
import {pricesOn} from './prices';

/**
 * An order's goods travel as a parcel, apart from the van's own. A parcel is 'packed', then
 * 'delivered' with whatever the store left in it, and 'unpacked' once its driver's phone says so.
 */

const BETWEEN_VANS = 'on its way from one driver to the other';

export function deliveriesListedApart(person, place) {
  const {driverId} = person.phone.books().warehouses[place.id];
  return person
    .sees('deliveries')
    .filter(delivery => delivery.driverId === driverId && !delivery.finishedAt)
    .map(delivery => delivery.id);
}

/** Nobody counts a van while the parcels in it aren't those that their phone lists. */
export function knowsEveryParcel({parcels}, person, place) {
  const listed = deliveriesListedApart(person, place);
  return [...parcels].every(([id, {van, lines, state}]) =>
    listed.includes(id)
      ? state !== 'unpacked'
      : lines.length === 0 || ![place, BETWEEN_VANS].includes(van),
  );
}

function priced({company}, person, lines) {
  return lines.map(line => ({...line, ...pricesOn(person, company.store, line.product.id)}));
}

export function unpack(world, driver) {
  const unpacked = [];
  for (const {id, status} of driver.sees('deliveries')) {
    const parcel = world.parcels.get(id);
    if (status !== {packed: 'cancelled', delivered: 'signed'}[parcel.state]) continue;
    unpacked.push(...parcel.lines);
    Object.assign(parcel, {state: 'unpacked', lines: []});
  }
  putAt(world, driver.van, unpacked);
  return unpacked.length > 0 && `${driver.name} unpacks ${inWords(unpacked)} that came back`;
}

async function signsByCode({company}, driver, id, notTaken) {
  const {status} = await driver.client.request('POST', `/deliveries/${id}/code`, {notTaken});
  if (status !== 200) return false;
  await driver.client.call('POST', `/deliveries/${id}/verify`, {code: await company.trade.code()});
  return driver.syncs();
}

async function approvePhotos({manager}) {
  if (!(await manager.syncs())) return null;
  const waiting = manager.sees('deliveries').filter(({status}) => status === 'photo_pending');
  for (const {id, photoId} of waiting)
    await manager.client.request('POST', `/approvals/${id}/approve`, {photoId});
  return waiting.length > 0 && `${manager.name} approves the photos that wait`;
}

export const deliveries = {
  setUp: () => ({parcels: new Map(), calledOff: new Set()}),

  acts: {
    async order(world, dice) {
      const [seller, place] = [
        dice.oneOf([world.rep, world.manager]),
        dice.oneOf(world.warehouses),
      ];
      const lines = priced(world, seller, someGoods(world, dice));
      const order = {customerId: world.company.store, warehouseId: place.id, mode: 'normal'};
      const id = await seller.records('order', {...order, lines: onTheWire(lines)});
      return id && `${seller.name} takes an order for ${inWords(lines)} from ${place.name}`;
    },

    async sellFromVan(world, dice) {
      const driver = dice.oneOf(world.drivers);
      const {van} = driver;
      const lines = priced(world, driver, someGoodsAt(world, dice, van));
      const sale = {customerId: world.company.store, warehouseId: van.id, mode: 'van'};
      const id =
        lines.length > 0 &&
        (await driver.records('order', {...sale, lines: onTheWire(lines), handedOver: true}));
      if (!id) return null;
      takeFrom(world, van, lines);
      const packed = lines.map(line => ({...line, ordered: line, picked: line.qty}));
      world.parcels.set(id, {van, lines: packed, state: 'packed', isVanSale: true});
      return `${driver.name} sells ${inWords(lines)} from the van`;
    },

    async pick(world, dice) {
      const [keeper, driver] = [dice.oneOf(world.keepers), dice.oneOf(world.drivers)];
      const order = dice.oneOf(
        keeper
          .sees('orders')
          .filter(each => each.status === 'submitted' && !world.parcels.has(each.id)),
      );
      if (!order) return null;
      const place = world.warehouses.find(({id}) => id === order.warehouseId);
      const lines = order.lines.flatMap(ordered => {
        const product = world.products.find(({id}) => id === ordered.productId);
        const there = world.bottles.at(place.name, product.name);
        const most = Math.min(ordered.qty, there, shownTo(keeper, place, product).qty);
        const qty = dice.oneIn(5) ? dice.upTo(most) : most;
        return qty > 0 ? [{product, qty, ordered, picked: qty}] : [];
      });
      const dispatch = {
        orderId: order.id,
        driverId: driver.id,
        lines: onTheWire(lines),
        handedOver: true,
      };
      if (lines.length === 0 || !(await keeper.records('dispatch', dispatch))) return null;
      takeFrom(world, place, lines);
      world.parcels.set(order.id, {van: driver.van, lines, state: 'packed'});
      return `${keeper.name} picks ${inWords(lines)} at ${place.name} for ${driver.name}`;
    },

    async reassign(world, dice) {
      const keeper = dice.oneOf(world.keepers);
      const delivery = dice.oneOf(keeper.sees('deliveries'));
      if (!delivery) return null;
      const next = world.drivers.find(({id}) => id !== delivery.driverId);
      const dispatch = {orderId: delivery.id, driverId: next.id, fromDriverId: delivery.driverId};
      if (!(await keeper.records('dispatch', dispatch))) return null;
      const parcel = world.parcels.get(delivery.id);
      if (parcel.state === 'packed') parcel.van = BETWEEN_VANS;
      return `${keeper.name} gives a delivery to ${next.name} instead`;
    },

    async deliver(world, dice) {
      const driver = dice.oneOf(world.drivers);
      const triesCode = dice.oneIn(2) && (await driver.syncs());
      const {id} =
        driver
          .sees('deliveries')
          .find(
            each => each.status === 'assigned' && world.parcels.get(each.id).state === 'packed',
          ) ?? {};
      if (!id) return null;
      const parcel = world.parcels.get(id);
      const [first, ...others] = parcel.lines;
      const qty = dice.oneIn(3) ? dice.upTo(first.qty - 1) : 0;
      const left = qty > 0 ? [{...first, qty, reason: dice.oneOf(['unsold', 'broken'])}] : [];
      const notTaken = onTheWire(left);
      const hasCode = triesCode && (await signsByCode(world, driver, id, notTaken));
      const photo = {deliveryId: id, photoId: randomUUID(), notTaken};
      if (!hasCode && !(await driver.records('deliveryPhoto', photo))) return null;

      const lines = [{...first, qty: first.qty - qty}, ...others];
      Object.assign(parcel, {van: driver.van, lines: left, state: 'delivered'});
      world.events.emit('delivered', {person: driver, id, lines});
      return `${driver.name} delivers ${inWords(lines)} by ${hasCode ? 'code' : 'photo'}, and keeps ${qty}`;
    },

    async cancel(world, dice) {
      const person = dice.oneOf(world.staff);
      const order = dice.oneOf(
        person.sees('orders').filter(({id, finishedAt}) => !finishedAt && !world.calledOff.has(id)),
      );
      const cancellation = {orderId: order?.id, reason: 'The store rang'};
      if (!order || !(await person.records('orderCancel', cancellation))) return null;
      world.calledOff.add(order.id);
      return `${person.name} cancels an order for ${order.lines.map(line => line.qty).join(' and ')}`;
    },

    async takeBack(world, dice) {
      const person = dice.oneOf([world.rep, ...world.drivers]);
      const place = person.van ?? dice.oneOf(world.warehouses);
      const reason = dice.oneOf(['unsold', 'broken']);
      const lines = someGoods(world, dice, () => 6).map(line => ({...line, reason}));
      const taken = {
        customerId: world.company.store,
        warehouseId: place.id,
        lines: onTheWire(lines),
      };
      const id = await person.records('salesReturn', taken);
      putAt(world, place, lines);
      world.events.emit('returned', {person, id, lines});
      return `${person.name} takes ${inWords(lines)} (${reason}) back into ${place.name}`;
    },

    unpack: (world, dice) => unpack(world, dice.oneOf(world.drivers)),
    approvePhotos,
  },
  weights: {order: 2, pick: 3, sellFromVan: 2, deliver: 4, unpack: 3, cancel: 2},

  async windUp(world) {
    await approvePhotos(world);
    for (const driver of world.drivers) unpack(world, driver);
  },
};
