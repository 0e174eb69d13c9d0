import {deliveriesListedApart, knowsEveryParcel} from './deliveries';
import {inWords, shownTo} from './goods';

/** Writes down what is on the shelves now. The count is posted some time later. */
export function countNow({products, bottles}, person, place) {
  const lines = products.map(product => ({
    productId: product.id,
    qtyCounted: bottles.at(place.name, product.name),
    qtyShown: shownTo(person, place, product).qty,
    countedAt: person.phone.workspace().actor().at,
    deliveriesApart: deliveriesListedApart(person, place),
  }));
  return {warehouseId: place.id, reason: 'Routine count', lines};
}

async function post({clipboards}, person) {
  const count = clipboards.get(person);
  if (!count || !(await person.records('stockCount', count))) return null;
  clipboards.delete(person);
  return `${person.name} posts the count`;
}

export const counting = {
  setUp: () => ({clipboards: new Map()}),

  acts: {
    count(world, dice) {
      const {bottles, products} = world;
      const person = dice.oneOf([...world.keepers, ...world.drivers]);
      const place = person.van ?? dice.oneOf([...world.warehouses, ...world.vans]);
      if (world.clipboards.has(person) || !knowsEveryParcel(world, person, place)) return null;

      // A count leaves out what is on a pending load, so a theft of that would stay unnoticed.
      const isLoading = [...world.requests.values()].some(ends => ends.includes(place));
      const {name} = dice.oneOf(products);
      const stolen = !isLoading && dice.oneIn(2) ? Math.min(3, bottles.at(place.name, name)) : 0;
      bottles.take(place.name, name, stolen);
      world.clipboards.set(person, countNow(world, person, place));
      const found = products.map(product => ({product, qty: bottles.at(place.name, product.name)}));
      return `${person.name} counts ${inWords(found)} at ${place.name}, after a theft of ${stolen} ${name}`;
    },

    postCount: (world, dice) => post(world, dice.oneOf([...world.clipboards.keys()])),
  },
  weights: {count: 2, postCount: 2},

  async windUp(world) {
    for (const person of world.staff) await post(world, person);
  },
};
