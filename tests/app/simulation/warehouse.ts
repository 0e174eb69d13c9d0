import {damaged, inWords, onTheWire, putAt, someGoods, someGoodsAt, takeFrom} from './goods';

function recordReceipt({company}, keeper, place, lines) {
  return keeper.records('receipt', {
    supplierId: company.supplier,
    warehouseId: place.id,
    lines: onTheWire(lines).map(line => ({...line, confirmedExcess: line.qty})),
  });
}

async function reverse({mistakes}, keeper, receiptId) {
  if (!(await keeper.records('receiptReversal', {receiptId, reason: 'Nothing came'}))) return null;
  mistakes.delete(receiptId);
  return `${keeper.name} reverses a receipt of goods that never came`;
}

async function cancelFalseTransfer({falseTransfers}, keeper) {
  const transferId = keeper.sees('transfers').find(({id}) => falseTransfers.has(id))?.id;
  const cancellation = {transferId, reason: 'Nothing left'};
  if (!transferId || !(await keeper.records('transferCancel', cancellation))) return null;
  falseTransfers.delete(transferId);
  return `${keeper.name} cancels a transfer of goods that never left`;
}

/** Goods come from the supplier, go back, get damaged and travel between the warehouses. */
export const warehouse = {
  setUp: () => ({mistakes: new Set(), falseTransfers: new Set(), lorries: new Map()}),

  acts: {
    async receive(world, dice) {
      const [keeper, place] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const lines = someGoods(world, dice);
      const id = await recordReceipt(world, keeper, place, lines);
      const isMistake = dice.oneIn(5);
      if (isMistake) world.mistakes.add(id);
      else putAt(world, place, lines);
      return `${keeper.name} ${isMistake ? 'wrongly books' : 'receives'} ${inWords(lines)} at ${place.name}`;
    },

    reverseMistake(world, dice) {
      const keeper = dice.oneOf(world.keepers);
      const wrong = keeper.sees('receipts').find(receipt => world.mistakes.has(receipt.id));
      return wrong && reverse(world, keeper, wrong.id);
    },

    async sendBack(world, dice) {
      const [keeper, place] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const broken = someGoods(world, dice, each => world.bottles.at(place.name, damaged(each)));
      const reason = broken.length > 0 ? 'broken' : 'unsold';
      const lines = (reason === 'broken' ? broken : someGoodsAt(world, dice, place)).map(line => ({
        ...line,
        reason,
        qtyDamaged: reason === 'broken' ? line.qty : 0,
      }));
      const sentBack = {
        supplierId: world.company.supplier,
        warehouseId: place.id,
        receiptId: null,
        settlement: 'credit',
        lines: onTheWire(lines),
        handedOver: true,
      };
      if (lines.length === 0 || !(await keeper.records('purchaseReturn', sentBack))) return null;
      takeFrom(world, place, lines);
      return `${keeper.name} sends ${inWords(lines)} (${reason}) back from ${place.name}`;
    },

    async sortOutDamage(world, dice) {
      const [keeper, place] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const product = dice.oneOf(world.products);
      const [action, from, to] = dice.oneOf([
        ['markDamaged', product.name, damaged(product)],
        ['markGood', damaged(product), product.name],
        ['writeOff', damaged(product), null],
      ]);
      const qty = dice.upTo(Math.min(6, world.bottles.at(place.name, from)));
      const lines = [{productId: product.id, qty}];
      const note = {warehouseId: place.id, action, reason: 'A pallet fell', lines};
      if (qty === 0 || !(await keeper.records('damageNote', note))) return null;
      world.bottles.take(place.name, from, qty);
      if (to) world.bottles.add(place.name, to, qty);
      return `${keeper.name} turns ${qty} ${from} at ${place.name} into ${to ?? 'waste'}`;
    },

    async sendTransfer(world, dice) {
      const [keeper, from] = [dice.oneOf(world.keepers), dice.oneOf(world.warehouses)];
      const to = world.warehouses.find(place => place !== from);
      const lines = someGoodsAt(world, dice, from);
      const transfer = {fromId: from.id, toId: to.id, lines: onTheWire(lines), handedOver: true};
      const id = lines.length > 0 && (await keeper.records('transfer', transfer));
      if (!id) return null;
      const isMistake = dice.oneIn(5);
      if (isMistake) world.falseTransfers.add(id);
      else {
        takeFrom(world, from, lines);
        world.lorries.set(id, {from, to, lines});
      }
      return `${keeper.name} ${isMistake ? 'wrongly books' : 'sends'} ${inWords(lines)} from ${from.name} to ${to.name}`;
    },

    cancelFalseTransfer: (world, dice) => cancelFalseTransfer(world, dice.oneOf(world.keepers)),

    async turnLorryBack(world, dice) {
      const keeper = dice.oneOf(world.keepers);
      const transferId = keeper.sees('transfers').find(({id}) => world.lorries.has(id))?.id;
      const cancellation = {transferId, reason: 'The road is closed', cameBack: true};
      if (!transferId || !(await keeper.records('transferCancel', cancellation))) return null;
      const {from, lines} = world.lorries.get(transferId);
      world.lorries.delete(transferId);
      putAt(world, from, lines);
      return `${keeper.name} takes ${inWords(lines)} back into ${from.name}`;
    },

    async receiveTransfer(world, dice) {
      const keeper = dice.oneOf(world.keepers);
      const transferId = keeper.sees('transfers').find(({id}) => world.lorries.has(id))?.id;
      if (!transferId) return null;
      const {to, lines} = world.lorries.get(transferId);
      await keeper.records('transferReceipt', {transferId, lines: onTheWire(lines)});
      world.lorries.delete(transferId);
      putAt(world, to, lines);
      return `${keeper.name} takes ${inWords(lines)} off the lorry at ${to.name}`;
    },
  },
  weights: {receive: 3},

  async windUp(world) {
    for (const keeper of world.keepers) {
      for (const {id} of keeper.sees('receipts'))
        if (world.mistakes.has(id)) await reverse(world, keeper, id);
      while (await cancelFalseTransfer(world, keeper));
    }
  },

  compare({warehouses, vans, products, bottles}, {stock, orders}) {
    const [books, truth] = [{}, {}];
    for (const place of [...warehouses, ...vans]) {
      const toPick = Object.values(orders)
        .filter(order => order.status === 'submitted' && order.warehouseId === place.id)
        .flatMap(order => order.lines);
      for (const product of products) {
        const {qty = 0, reserved = 0, damaged: broken = 0} = stock[place.id]?.[product.id] ?? {};
        const shelf = `${product.name} at ${place.name}`;
        books[shelf] = {qty, broken, reserved};
        truth[shelf] = {
          qty: bottles.at(place.name, product.name),
          broken: bottles.at(place.name, damaged(product)),
          reserved: toPick.reduce(
            (sum, line) => sum + (line.productId === product.id) * line.qty,
            0,
          ),
        };
      }
    }
    return {books, truth};
  },
};
