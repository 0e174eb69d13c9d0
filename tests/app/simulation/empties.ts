import {sumOf} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {PER_CRATE} from './brewery';

const [BAR, NOWHERE] = ['Harbour Bar', 'nowhere'];

async function decideRecoveries({manager, company: {trade}, falseRecoveries}) {
  if (!(await manager.syncs())) return null;
  const waiting = manager.sees('recoveries').filter(({status}) => status === 'recorded');
  for (const {id} of waiting) await (falseRecoveries.has(id) ? trade.rejects : trade.approves)(id);
  return waiting.length > 0 && `${manager.name} decides on the recoveries that wait`;
}

/** The brewery's crates go to a bar, and come back empty by van or in the rep's car. Some get lost. */
export const empties = {
  async setUp({company: {rep, trade, hire}, staff}) {
    const bar = await rep.send('customer', {
      ...trade.storeFields,
      name: BAR,
      creditLimitCents: 1e9,
    });
    await trade.approves(bar);
    const drayman = await hire('driver');
    for (const person of staff) await person.syncs();
    return {bar, drayman, falseRecoveries: new Set()};
  },

  acts: {
    /** In one go and with a driver of its own, since `deliveries` plays what can go wrong on the way. */
    async supplyTheBar({company, manager, drayman, warehouses, yard, bar, pils}, dice) {
      const place = dice.oneOf(warehouses);
      const full = dice.upTo(yard.at(place.name, 'full crates'));
      if (full === 0) return null;
      const [id, photoId] = [randomUUID(), randomUUID()];
      const lines = [{productId: pils, qty: full * PER_CRATE, priceCents: 100}];
      const order = {id, customerId: bar, warehouseId: place.id, mode: 'normal', lines};
      if ((await manager.client.attempt('order', order)).body.code === 'stockShort') return null;
      await manager.client.send('dispatch', {orderId: id, driverId: drayman.userId});
      await drayman.send('deliveryPhoto', {deliveryId: id, photoId});
      await company.trade.approves(id, {photoId});
      yard.take(place.name, 'full crates', full);
      yard.add(BAR, 'crates', full);
      return `The bar gets ${full} crates of pils from ${place.name}`;
    },

    async recover(world, dice) {
      const person = dice.oneOf([world.rep, ...world.drivers]);
      const place = person.van ?? dice.oneOf(world.warehouses);
      const qty = dice.upTo(world.yard.at(BAR, 'crates'));
      if (qty === 0) return null;
      const id = await person.records('recovery', {
        customerId: world.bar,
        kind: 'packaging',
        counts: [{typeId: world.typeIds.crates, qty}],
        ...(person.van ? {vanId: place.id} : {vanId: null, warehouseId: place.id}),
      });
      if (!person.van && dice.oneIn(3)) {
        world.falseRecoveries.add(id);
        return `${person.name} wrongly books ${qty} crates into ${place.name}`;
      }
      world.yard.take(BAR, 'crates', qty);
      world.yard.add(place.name, 'crates', qty);
      return `${person.name} takes ${qty} empty crates to ${place.name}`;
    },

    async unloadEmpties({yard, typeIds, drivers, keepers, warehouses}, dice) {
      const [driver, keeper, place] = [drivers, keepers, warehouses].map(dice.oneOf);
      const onVan = yard.at(driver.van.name, 'crates');
      if (onVan === 0 || !(await driver.syncs())) return null;
      const qty = dice.oneIn(3) ? onVan - 1 : onVan;
      const id = await driver.client.send('vanLoad', {
        vanId: driver.van.id,
        warehouseId: place.id,
        direction: 'unload',
        lines: [],
        empties: [{typeId: typeIds.crates, qtyRequested: onVan}],
      });
      const approval = {empties: [{typeId: typeIds.crates, qty}], rest: 'missing'};
      await keeper.client.call('POST', `/approvals/${id}/approve`, approval);
      yard.take(driver.van.name, 'crates', onVan);
      yard.add(place.name, 'crates', qty);
      return `${qty} of ${onVan} empty crates come off ${driver.van.name} at ${place.name}`;
    },

    async countEmpties({yard, typeIds, keepers, warehouses}, dice) {
      const [keeper, place, kind] = [keepers, warehouses, Object.keys(typeIds)].map(dice.oneOf);
      const lost = dice.oneIn(2) ? Math.min(1, yard.at(place.name, kind)) : 0;
      yard.take(place.name, kind, lost);
      yard.add(NOWHERE, kind, lost);
      const qty = yard.at(place.name, kind);
      const lines = [{typeId: typeIds[kind], qty}];
      await keeper.records('emptiesCount', {warehouseId: place.id, lines});
      return `${keeper.name} counts ${qty} ${kind} at ${place.name}, where ${lost} got lost`;
    },

    decideRecoveries,
  },
  weights: {supplyTheBar: 3, recover: 3, unloadEmpties: 2, countEmpties: 2},

  windUp: decideRecoveries,

  /** What the counts say was lost has to be what was lost, or a count would hide a fault. */
  compare({warehouses, vans, yard, typeIds, bar}, managers) {
    const counted = Object.values<{lines: []}>(managers.emptiesCounts).flatMap(({lines}) => lines);
    const booked = [
      ...warehouses.map(({id, name}) => [name, managers.emptiesBalances[id]?.counts]),
      ...vans.map(({id, name}) => [name, managers.vanHoldings[id]?.counts]),
      [BAR, managers.customerAccounts[bar].packaging],
    ];
    const [books, truth] = [{}, {}];
    for (const [kind, id] of Object.entries<string>(typeIds)) {
      for (const [place, counts] of booked) {
        books[`${kind} at ${place}`] = counts?.[id] ?? 0;
        truth[`${kind} at ${place}`] = yard.at(place, kind);
      }
      const ofKind = counted.filter(({typeId}) => typeId === id);
      books[`${kind} lost`] = sumOf(ofKind, ({qty, qtyBooked}) => qtyBooked - qty);
      truth[`${kind} lost`] = yard.at(NOWHERE, kind);
    }
    return {books, truth};
  },
};
