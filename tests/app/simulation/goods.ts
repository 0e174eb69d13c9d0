/** A story's lines are `{product, qty}`. */

export const damaged = product => `damaged ${product.name}`;

export const inWords = lines => lines.map(line => `${line.qty} ${line.product.name}`).join(' and ');

export const onTheWire = lines =>
  lines.map(({product, ...line}) => ({productId: product.id, ...line}));

export function shownTo(person, place, product) {
  return person.phone.books().stock[place.id]?.[product.id] ?? {qty: 0, reserved: 0, damaged: 0};
}

/** Some of one or both products, and of each no more than `mostOf` it. */
export function someGoods({products}, dice, mostOf = _product => 24) {
  return (dice.oneIn(3) ? products : [dice.oneOf(products)])
    .map(product => ({product, qty: dice.upTo(Math.min(24, mostOf(product)))}))
    .filter(line => line.qty > 0);
}

/** Goods that are really there. Whether the phone agrees is for the phone to say. */
export function someGoodsAt(world, dice, place) {
  return someGoods(world, dice, product => world.bottles.at(place.name, product.name));
}

export function putAt({bottles}, place, lines) {
  for (const {product, qty, reason} of lines)
    bottles.add(place.name, reason === 'broken' ? damaged(product) : product.name, qty);
}

export function takeFrom({bottles}, place, lines) {
  for (const {product, qty, reason} of lines)
    bottles.take(place.name, reason === 'broken' ? damaged(product) : product.name, qty);
}
