import {newTrade} from './trade';

/**
 * A trading company whose pils comes 20 bottles to a crate. The deposits are $0.08 and $1.50, and
 * $12.00 for a pallet. Pieces are written by name, as in `{bottles: 200, crates: 10}`.
 */
export async function newCrateTrade() {
  const company = await newTrade();
  const {manager, keeper, rep, driver, warehouse, store, van, trade} = company;
  const types = {
    bottles: await manager.send('packagingType', {name: 'Bottle', depositCents: 8}),
    crates: await manager.send('packagingType', {name: 'Crate of 20', depositCents: 150}),
    pallets: await manager.send('packagingType', {name: 'Pallet', depositCents: 1_200}),
    caps: await manager.send('capType', {name: 'Prize cap'}),
  };
  const brewery = await manager.send('supplier', {name: 'Hill Brewery'});
  const pils = await manager.send('product', {
    name: 'Pils',
    barcode: 'PILS-20',
    unit: 'bottle',
    priceCents: 100,
    caseSize: 20,
    packagingTypeId: types.bottles,
    casePackagingTypeId: types.crates,
  });

  const parties = {supplierId: brewery, warehouseId: warehouse};
  const counts = (pieces = {}) =>
    Object.keys(pieces).map(name => ({typeId: types[name], qty: pieces[name]}));
  const dated = at => (at ? {createdAt: at} : {});
  async function balanceOf(id) {
    const balance = (await keeper.books()).emptiesBalances[id]?.counts ?? {};
    const names = Object.keys(types).filter(name => balance[types[name]]);
    return Object.fromEntries(names.map(name => [name, balance[types[name]]]));
  }

  const yard = {
    receives: (qty, {packaging = {}, handedBack = {}, at = '', ...more} = {}) =>
      keeper.send(
        'receipt',
        {
          ...parties,
          lines: [{productId: pils, qty, confirmedExcess: qty}],
          packaging: counts(packaging),
          handedBack: counts(handedBack),
          ...more,
        },
        dated(at),
      ),
    corrects: (receiptId, qty) =>
      keeper.send('receiptCorrection', {receiptId, productId: pils, qty, reason: 'Miscounted'}),
    sendsBack: (qty, receiptId = null) =>
      keeper.send('purchaseReturn', {
        ...parties,
        receiptId,
        settlement: 'credit',
        lines: [{productId: pils, qty, reason: 'unsold'}],
      }),
    counts: (pieces, at = '') =>
      keeper.send('emptiesCount', {warehouseId: warehouse, lines: counts(pieces)}, dated(at)),
    agrees: (pieces, at = '') =>
      manager.send('supplierStatement', {supplierId: brewery, lines: counts(pieces)}, dated(at)),
    recovers: (pieces, more = {}, by = rep) =>
      by.send('recovery', {
        customerId: store,
        kind: 'packaging',
        counts: counts(pieces),
        vanId: null,
        ...more,
      }),
    /** The driver collects these, and the keeper takes them off the van. */
    async unloads(pieces, approval = {}) {
      await yard.recovers(pieces, {vanId: van}, driver);
      const empties = counts(pieces).map(({typeId, qty}) => ({typeId, qtyRequested: qty}));
      const id = await trade.requestsLoad(0, {direction: 'unload', lines: [], empties});
      await keeper.call('POST', `/approvals/${id}/approve`, approval);
    },
    held: (id = warehouse) => balanceOf(id),
    owed: () => balanceOf(brewery),
  };
  return {...company, types, counts, brewery, pils, yard};
}
