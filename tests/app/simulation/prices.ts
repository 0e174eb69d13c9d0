/** What the store pays today, as a seller's phone has it. */
export function pricesOn({phone}, storeId, productId) {
  const {products, customers} = phone.books();
  const {priceCents, casePriceCents, caseSize, listPrices} = products[productId];
  const onList = listPrices[customers[storeId].priceListId];
  return {
    priceCents: onList?.priceCents ?? priceCents,
    casePriceCents: (onList ? onList.casePriceCents : casePriceCents) ?? undefined,
    caseSize: caseSize ?? undefined,
  };
}

/** The bottles of one ordered line, in cases and loose. */
export function lotOf({qty, priceCents, caseSize = 1, casePriceCents = caseSize * priceCents}) {
  let loose = qty % caseSize;
  let cased = qty - loose;
  return {
    qty: () => cased + loose,
    cents: () => Math.round((cased * casePriceCents) / caseSize) + loose * priceCents,
    /** Whole cases go first, then loose bottles, and only then is a case opened. */
    take(wanted) {
      for (; wanted >= caseSize && cased >= caseSize; wanted -= caseSize) cased -= caseSize;
      for (; wanted > 0 && loose > 0; wanted--) loose--;
      cased -= wanted;
    },
  };
}

const unitPrice = dice => 150 + dice.upTo(200);
const casePrice = dice => (dice.oneIn(4) ? null : 900 + dice.upTo(900));

/** The manager changes prices, case sizes and the store's price list, and phones hear of it late. */
export const prices = {
  async setUp({company: {manager}, products, staff}) {
    const bars = await manager.send('priceList', {name: 'Bars'});
    for (const {id} of products) {
      await manager.send('product', {id, caseSize: 6, casePriceCents: 1_099});
      await manager.send('listPrice', {priceListId: bars, productId: id, casePriceCents: 997});
    }
    for (const person of staff) await person.syncs();
    return {bars};
  },

  acts: {
    async reprice({manager, products}, dice) {
      const {id, name} = dice.oneOf(products);
      const change = dice.oneOf([
        {priceCents: unitPrice(dice)},
        {casePriceCents: casePrice(dice)},
        {caseSize: dice.oneOf([4, 6, 10])},
      ]);
      await manager.records('product', {id, ...change});
      return `${manager.name} gives ${name} ${JSON.stringify(change)}`;
    },

    async repriceTheList({manager, products, bars}, dice) {
      const {id, name} = dice.oneOf(products);
      const change = dice.oneOf([{priceCents: unitPrice(dice)}, {casePriceCents: casePrice(dice)}]);
      await manager.records('listPrice', {priceListId: bars, productId: id, ...change});
      return `${manager.name} gives ${name} ${JSON.stringify(change)} on the list`;
    },

    async changeList({manager, company: {store}, bars}) {
      const wasOn = manager.phone.books().customers[store].priceListId === bars;
      await manager.records('customer', {id: store, priceListId: wasOn ? null : bars});
      return `${manager.name} ${wasOn ? 'takes the store off' : 'puts the store on'} the list`;
    },
  },
};
