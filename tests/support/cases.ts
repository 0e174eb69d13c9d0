import {newLedger} from './money';

/** The trading company, with lager at $0.50 a bottle or $10.99 a case of 24. */
export async function sellingCases() {
  const company = await newLedger();
  const {manager, lager} = company;
  await manager.send('product', {id: lager, priceCents: 50, casePriceCents: 1099});
  return {
    ...company,
    /** The lines of an order for this many bottles. */
    bottles: (qty, prices = {}) => ({
      lines: [{productId: lager, qty, priceCents: 50, casePriceCents: 1099, ...prices}],
    }),
  };
}

export const barPrices = {priceCents: 45, casePriceCents: 999};

/** The same, with its store on a list called Bars. */
export async function sellingToBars() {
  const company = await sellingCases();
  const {manager, lager, store} = company;
  const bars = await manager.send('priceList', {name: 'Bars'});
  await manager.send('listPrice', {priceListId: bars, productId: lager, ...barPrices});
  await manager.send('customer', {id: store, priceListId: bars});
  return {...company, bars};
}
