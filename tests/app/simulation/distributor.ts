import {EventEmitter} from 'node:events';
import {Failure} from '../../../src/services/problems';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {newTrade} from '../../support/trade';
import {Tally} from './Tally';

const OPENING_STOCK = 60;

async function personOf(name, client, more = {}) {
  const phone = await openHeadlessPhone(client);
  return {
    ...more,
    name,
    client,
    phone,
    id: client.userId,
    hasSignal: true,
    /** Refused orders that this person entered again as they were picked. */
    ordersRetyped: new Set(),
    /** The rows of a table, as this person's phone shows them. */
    sees: table => Object.values(phone.books()[table]).sort(oldestFirst),
    /** The record's id, or null when the phone says no. Then nothing may happen to the goods. */
    records: (entity, payload) =>
      phone.saves(entity, payload).catch(error => {
        if (error instanceof Failure && error.problem.code !== 'invalid') return null;
        throw new Error(`${name} can't record this ${entity}: ${JSON.stringify(payload)}`, {
          cause: error,
        });
      }),
    async syncs() {
      if (this.hasSignal && !(await phone.sync())) throw new Error(`${name}'s sync failed`);
      return this.hasSignal;
    },
  };
}

// Ids are random, and a story has to play the same way each time.
function oldestFirst(a, b) {
  return a.createdAt.localeCompare(b.createdAt);
}

/**
 * Two warehouses, two vans, two products, one store and six people, each with a phone. `bottles` is
 * the truth about the goods. `events` tells other parts when goods change hands at the store:
 * 'delivered' and 'returned', each with `{person, id, lines}`.
 */
export async function openDistributor() {
  const company = await newTrade({inStock: OPENING_STOCK, creditLimitCents: 60_000});
  const {manager, keeper, rep, driver, hire} = company;
  const [secondKeeper, secondDriver] = [await hire('keeper'), await hire('driver')];
  const place = async fields => ({...fields, id: await manager.send('warehouse', fields)});
  const warehouses = [
    {name: 'Main warehouse', id: company.warehouse},
    await place({name: 'Depot', type: 'fixed'}),
  ];
  const vans = [
    {name: 'Van 1', id: company.van},
    await place({name: 'Van 2', type: 'van', driverId: secondDriver.userId}),
  ];
  const products = [
    {name: 'lager', id: company.lager},
    {name: 'stout', id: company.stout},
  ];
  await company.dock.stocks(company.stout, OPENING_STOCK);
  const bottles = new Tally();
  for (const product of products) bottles.add('Main warehouse', product.name, OPENING_STOCK);

  const staff = await Promise.all([
    personOf('Mara', manager),
    personOf('Kit', keeper),
    personOf('Kim', secondKeeper),
    personOf('Rosa', rep),
    personOf('Dan', driver, {van: vans[0]}),
    personOf('Dee', secondDriver, {van: vans[1]}),
  ]);
  return {
    company,
    warehouses,
    vans,
    products,
    bottles,
    events: new EventEmitter(),
    staff,
    manager: staff[0],
    /** The manager also works in the warehouse. */
    keepers: staff.slice(0, 3),
    rep: staff[3],
    drivers: staff.slice(4),
  };
}
