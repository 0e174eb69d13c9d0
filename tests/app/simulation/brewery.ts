/** Pils comes 20 bottles to a crate. `yard` is the truth about full crates, empty ones and pallets. */

import {Tally} from './Tally';

export const PER_CRATE = 20;

const reason = 'Miscounted';

async function putRight({slips}, keeper) {
  const receiptId = keeper.sees('receipts').find(({id}) => slips.has(id))?.id;
  if (!receiptId) return null;
  const [entity, payload] = slips.get(receiptId);
  if (!(await keeper.records(entity, {...payload, receiptId, reason}))) return null;
  slips.delete(receiptId);
  return `${keeper.name} puts a receipt of pils right by a ${entity}`;
}

export const brewery = {
  async setUp({company: {manager}, staff}) {
    const typeIds = {
      crates: await manager.send('packagingType', {name: 'Crate of 20', depositCents: 150}),
      pallets: await manager.send('packagingType', {name: 'Pallet', depositCents: 1_200}),
    };
    const pils = await manager.send('product', {
      name: 'Pils',
      barcode: 'PILS-20',
      unit: 'bottle',
      priceCents: 100,
      caseSize: PER_CRATE,
      casePackagingTypeId: typeIds.crates,
    });
    const breweryId = await manager.send('supplier', {name: 'Hill Brewery'});
    for (const person of staff) await person.syncs();
    const owed = {crates: 0, pallets: 0};
    return {typeIds, pils, breweryId, owed, yard: new Tally(), slips: new Map()};
  },

  acts: {
    async receivePils(world, dice) {
      const {yard, owed, typeIds, pils: productId} = world;
      const [keeper, place] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const [full, pallets] = [dice.upTo(10), dice.upTo(2)];
      const back = Object.keys(typeIds).map(kind => ({
        kind,
        typeId: typeIds[kind],
        qty: dice.upTo(yard.at(place.name, kind)),
      }));
      const remedies = {
        receiptReversal: {},
        receiptCorrection: {productId, qty: full * PER_CRATE},
        packagingCorrection: {handedBack: back},
      };
      const needs = dice.oneIn(3) ? dice.oneOf(Object.keys(remedies)) : 'nothing';

      const qty = (needs === 'receiptCorrection' ? full + 2 : full) * PER_CRATE;
      const id = await keeper.records('receipt', {
        supplierId: world.breweryId,
        warehouseId: place.id,
        lines: [{productId, qty, confirmedExcess: qty}],
        packaging: [{typeId: typeIds.pallets, qty: pallets}],
        handedBack: needs === 'packagingCorrection' ? [] : back,
      });
      if (needs !== 'nothing') world.slips.set(id, [needs, remedies[needs]]);
      if (needs === 'receiptReversal') return `${keeper.name} books pils that never came`;

      yard.add(place.name, 'full crates', full);
      yard.add(place.name, 'pallets', pallets);
      owed.crates += full;
      owed.pallets += pallets;
      for (const line of back) {
        yard.take(place.name, line.kind, line.qty);
        owed[line.kind] -= line.qty;
      }
      const handed = back.map(line => `${line.qty} ${line.kind}`).join(' and ');
      return `${keeper.name} swaps ${handed} for ${full} of pils on ${pallets} pallets at ${place.name}, which needs ${needs}`;
    },

    async sendPilsBack(world, dice) {
      const [keeper, place] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const full = dice.upTo(Math.min(3, world.yard.at(place.name, 'full crates')));
      const sentBack = {
        supplierId: world.breweryId,
        warehouseId: place.id,
        receiptId: null,
        settlement: 'credit',
        lines: [{productId: world.pils, qty: full * PER_CRATE, reason: 'unsold'}],
        handedOver: true,
      };
      if (full === 0 || !(await keeper.records('purchaseReturn', sentBack))) return null;
      world.yard.take(place.name, 'full crates', full);
      world.owed.crates -= full;
      return `${keeper.name} sends ${full} crates of pils back from ${place.name}`;
    },

    putRight: (world, dice) => putRight(world, dice.oneOf(world.keepers)),
  },
  weights: {receivePils: 3},

  async windUp(world) {
    for (const keeper of world.keepers) while (await putRight(world, keeper));
  },

  compare({typeIds, breweryId, owed}, {emptiesBalances}) {
    const booked = kind => emptiesBalances[breweryId]?.counts[typeIds[kind]] ?? 0;
    return {
      books: {'owed to the brewery': {crates: booked('crates'), pallets: booked('pallets')}},
      truth: {'owed to the brewery': owed},
    };
  },
};
