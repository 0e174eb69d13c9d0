import {setTimeout as sleep} from 'node:timers/promises';
import {brewery} from './brewery';
import {counting, countNow} from './counting';
import {deliveries} from './deliveries';
import {diceOf} from './dice';
import {openDistributor} from './distributor';
import {empties} from './empties';
import {money} from './money';
import {dealWithRefusals, phones} from './phones';
import {prices} from './prices';
import {vans} from './vans';
import {warehouse} from './warehouse';

/**
 * A part of the trade has `acts`, each `(world, dice)`. An act does something on a phone and in the
 * tally, and returns it in words, or nothing if it can't be done now. A part may also have:
 * - `setUp(world)`, which returns what it adds to the world;
 * - `weights`, for acts that come up more often than others;
 * - `windUp(world)`, which finishes its open work. It runs in each of the last rounds of syncing;
 * - `compare(world, managersBooks)`, which returns `{books, truth}`. The two have to be equal.
 */
const parts = [phones, warehouse, counting, deliveries, vans, prices, money, brewery, empties];

const acts = parts.flatMap(part =>
  Object.entries(part.acts).flatMap(([name, act]) => Array(part.weights?.[name] ?? 1).fill(act)),
);

const CLOSING_ROUNDS = {least: 3, beforeCounting: 6, most: 10};

/** No two steps share a millisecond. */
async function tick() {
  const now = Date.now();
  while (Date.now() === now) await sleep(1);
}

/** Goods that have left and are still refused for stock: the app asks for a count. */
async function countWhereShort(world, person) {
  const short = person.phone.items().find(item => item.lastError?.code === 'stockShort');
  const placeId = short?.lastError.lines[0].warehouseId;
  const place = [...world.warehouses, ...world.vans].find(({id}) => id === placeId);
  if (place) await person.records('stockCount', countNow(world, person, place));
}

async function closeTheDay(world) {
  const isBusy = () => world.staff.some(person => person.phone.items().length > 0);
  for (const person of world.staff) person.hasSignal = true;
  for (
    let round = 0, quiet = 0;
    round < CLOSING_ROUNDS.most && quiet < CLOSING_ROUNDS.least;
    round++
  ) {
    for (const person of world.staff) {
      await tick();
      if (round === CLOSING_ROUNDS.beforeCounting) await countWhereShort(world, person);
      await dealWithRefusals(person);
      await person.syncs();
    }
    for (const part of parts) await part.windUp?.(world);
    quiet = isBusy() ? 0 : quiet + 1;
  }
}

async function faultsOf(world) {
  const stuck = world.staff.flatMap(({name, phone}) =>
    phone
      .items()
      .map(item => `${name}'s ${item.entity} is stuck: ${JSON.stringify(item.lastError)}`),
  );
  const managersBooks = await world.manager.client.books();
  const compared = await Promise.all(parts.map(part => part.compare?.(world, managersBooks)));
  const wrong = compared.filter(Boolean).flatMap(({books, truth}) =>
    Object.keys({...books, ...truth})
      .map(what => [what, JSON.stringify(books[what]), JSON.stringify(truth[what])])
      .filter(([, booked, real]) => booked !== real)
      .map(([what, booked, real]) => `${what}: the books say ${booked}, the truth is ${real}`),
  );
  return [...stuck, ...wrong];
}

/** A story is a list of seeds, one for each step, so leaving a step out doesn't change the others. */
export async function play(seeds) {
  const world = await openDistributor();
  for (const part of parts) Object.assign(world, await part.setUp?.(world));
  const told = [];
  for (const seed of seeds) {
    await tick();
    const dice = diceOf(seed);
    told.push(await dice.oneOf(acts)(world, dice));
  }
  await closeTheDay(world);
  return {seeds, told: told.filter(Boolean), faults: await faultsOf(world)};
}

/** Leaves steps out for as long as the story still goes wrong, or until the time is up. */
export async function shortestOf(failed, withinMs) {
  const deadline = Date.now() + withinMs;
  let story = failed;
  for (let size = Math.ceil(story.seeds.length / 2); size > 0; size = Math.floor(size / 2)) {
    for (let end = story.seeds.length; end > 0 && Date.now() < deadline; end -= size) {
      const {seeds} = story;
      const shorter = await play([...seeds.slice(0, Math.max(0, end - size)), ...seeds.slice(end)]);
      if (shorter.faults.length > 0) story = shorter;
    }
  }
  return story;
}
