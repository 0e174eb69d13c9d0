import type {Demo} from './Demo';
import {casePriceOf, drinks, type Drink} from './drinks';

const lists = [
  {
    name: 'Bars',
    share: 0.92,
    categories: ['Beer', 'Cider'],
    stores: ['The Anchor Bar', 'Ferry Inn', 'The Boathouse'],
  },
  {
    name: 'Wholesale',
    share: 0.88,
    categories: ['Water'],
    stores: ['Lock Lane Market', 'Hilltop Grocery'],
  },
];

export function pricesAt(
  store: string | undefined,
  drink: Drink,
): {priceCents: number; casePriceCents?: number} {
  const list = lists.find(
    each => each.stores.includes(store ?? '') && each.categories.includes(drink.category),
  );
  return {
    priceCents: Math.round(drink.priceCents * (list ? list.share + 0.04 : 1)),
    casePriceCents: casePriceOf(drink, list?.share),
  };
}

export async function seedPriceLists(demo: Demo): Promise<void> {
  const {manager} = demo.staff;
  for (const {name, categories, stores} of lists) {
    const priceListId = await manager.send('priceList', {name});
    for (const drink of drinks.filter(each => categories.includes(each.category))) {
      const productId = demo.idOf(drink.name);
      await manager.send('listPrice', {priceListId, productId, ...pricesAt(stores[0], drink)});
    }
    for (const store of stores) await manager.send('customer', {id: demo.idOf(store), priceListId});
  }
}
