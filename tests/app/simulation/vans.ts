import {knowsEveryParcel, unpack} from './deliveries';
import {damaged, inWords, onTheWire, putAt, shownTo, someGoodsAt, takeFrom} from './goods';

async function approves(keeper, {id}, approval) {
  const {status} = await keeper.client.request('POST', `/approvals/${id}/approve`, approval);
  return status === 200;
}

function requestedOf({products, bottles}, load, from) {
  return load.lines.map(({productId, qtyRequested}) => {
    const product = products.find(({id}) => id === productId);
    return {product, qty: Math.min(qtyRequested, bottles.at(from.name, product.name))};
  });
}

async function checkLoad(world, keeper, load, [warehouse, van]) {
  const lines = requestedOf(world, load, warehouse);
  if (!(await approves(keeper, load, {lines: onTheWire(lines)}))) return null;
  takeFrom(world, warehouse, lines);
  putAt(world, van, lines);
  return `${keeper.name} loads ${inWords(lines)} from ${warehouse.name} onto ${van.name}`;
}

/** The keeper holds what is left on the van against what the phone says should be. */
async function checkUnload(world, keeper, load, [warehouse, van], dice) {
  const {bottles, products} = world;
  if (!knowsEveryParcel(world, keeper, van)) return null;
  const lines = requestedOf(world, load, van).map(({product, qty}) => {
    const there = bottles.at(van.name, product.name) - qty;
    const qtyLeft = dice.oneIn(3) ? Math.max(0, there - 2) : there;
    const isMissing = qty + qtyLeft < shownTo(keeper, van, product).qty;
    return isMissing ? {product, qty, qtyLeft, rest: 'missing'} : {product, qty, rest: 'onVan'};
  });
  const broken = products.map(product => {
    const there = bottles.at(van.name, damaged(product));
    const qty = Math.min(there, shownTo(keeper, van, product).damaged);
    return {product, qty, reason: 'broken', rest: 'onVan'};
  });
  const approval = {lines: onTheWire(lines), damaged: onTheWire(broken)};
  if (!(await approves(keeper, load, approval))) return null;

  takeFrom(world, van, [...lines, ...broken]);
  putAt(world, warehouse, [...lines, ...broken]);
  const short = lines.filter(line => line.rest === 'missing');
  for (const {product, qtyLeft} of short)
    bottles.take(van.name, product.name, bottles.at(van.name, product.name) - qtyLeft);
  return `${keeper.name} unloads ${inWords(lines)} from ${van.name}, with ${short.length} lines short`;
}

export const vans = {
  /** `requests` holds the two ends of each load that the server may still think pending. */
  setUp: () => ({requests: new Map()}),

  acts: {
    async request(world, dice) {
      const [driver, warehouse] = [dice.oneOf(world.drivers), dice.oneOf(world.warehouses)];
      const person = dice.oneOf([driver, dice.oneOf(world.keepers)]);
      const direction = dice.oneOf(['load', 'load', 'unload']);
      const lines = someGoodsAt(world, dice, direction === 'load' ? warehouse : driver.van);
      const request = {
        vanId: driver.van.id,
        warehouseId: warehouse.id,
        direction,
        lines: lines.map(({product, qty}) => ({productId: product.id, qtyRequested: qty})),
        empties: [],
      };
      const id = lines.length > 0 && (await person.records('vanLoad', request));
      if (!id) return null;
      world.requests.set(id, [warehouse, driver.van]);
      return `${person.name} asks to ${direction} ${driver.van.name}: ${inWords(lines)}`;
    },

    async decide(world, dice) {
      const keeper = dice.oneOf(world.keepers);
      if (!(await keeper.syncs())) return null;
      const load = keeper.sees('vanLoads').find(({status}) => status === 'pending');
      if (!load) return `${keeper.name} syncs`;
      const check = load.direction === 'load' ? checkLoad : checkUnload;
      const told = await check(world, keeper, load, world.requests.get(load.id), dice);
      if (!told) await world.company.trade.rejects(load.id, 'Not now', keeper.client);
      world.requests.delete(load.id);
      await keeper.syncs();
      return told ?? `${keeper.name} rejects a request`;
    },

    /** The drivers hear of it only then, and take their parcels along. A van's own goods stay. */
    async swapVans(world) {
      const {manager, drivers, parcels} = world;
      const hasOpenSale = [...parcels.values()].some(
        each => each.isVanSale && each.lines.length > 0,
      );
      if (hasOpenSale || drivers.some(driver => !driver.hasSignal)) return null;
      const [first, second] = drivers;
      await manager.client.send('warehouse', {id: first.van.id, driverId: null});
      await manager.client.send('warehouse', {id: second.van.id, driverId: first.id});
      await manager.client.send('warehouse', {id: first.van.id, driverId: second.id});
      for (const driver of drivers) {
        await driver.syncs();
        unpack(world, driver);
      }
      const otherVan = new Map([
        [first.van, second.van],
        [second.van, first.van],
      ]);
      for (const each of [...drivers, ...parcels.values()])
        each.van = otherVan.get(each.van) ?? each.van;
      return `${first.name} and ${second.name} sync and swap vans`;
    },
  },
  weights: {request: 3, decide: 4},
};
