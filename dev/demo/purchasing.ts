import type {Demo} from './Demo';
import {drinks, scarce} from './drinks';

/** Units by the name of the drink. */
type Goods = Record<string, number>;

const suppliers = [...new Set(drinks.map(drink => drink.supplier))];

function order(demo: Demo, supplier: string, dueInDays: number, goods: Goods): Promise<string> {
  const lines = Object.entries(goods).map(([name, qtyOrdered]) => ({
    productId: demo.idOf(name),
    qtyOrdered,
  }));
  demo.goBack(Math.max(1, 5 - dueInDays), 15);
  return demo.staff.keeper.send('purchaseOrder', {
    supplierId: demo.idOf(supplier),
    warehouseId: demo.idOf('Main warehouse'),
    expectedOn: demo.day(dueInDays),
    lines,
  });
}

function receive(
  demo: Demo,
  purchaseOrderId: string,
  daysAgo: number,
  goods: Goods,
): Promise<string> {
  const lines = Object.entries(goods).map(([name, qty], index) => ({
    productId: demo.idOf(name),
    qty,
    lots: [{lot: `L${2600 - daysAgo * 20 + index}`, bestBefore: demo.day(270 - daysAgo)}],
  }));
  demo.goBack(daysAgo, 8);
  const deliveryNote = `DN-${88213 - daysAgo * 17}`;
  return demo.staff.keeper.send('receipt', {purchaseOrderId, lines, deliveryNote});
}

async function fillTheWarehouse(demo: Demo): Promise<void> {
  for (const [index, supplier] of suppliers.entries()) {
    const phone = `+1 202 555 01${10 + index}`;
    demo.remember(supplier, await demo.staff.keeper.send('supplier', {name: supplier, phone}));
    const goods = Object.fromEntries(
      drinks
        .filter(drink => drink.supplier === supplier && scarce[drink.name] !== 0)
        .map(drink => [
          drink.name,
          scarce[drink.name] ??
            (drink.caseSize ?? 1) * (drink.name === 'Harbour Lager 330 ml' ? 250 : 140),
        ]),
    );
    const daysAgo = 40 - index;
    await receive(demo, await order(demo, supplier, -daysAgo, goods), daysAgo, goods);
  }
}

async function restockWeekly(demo: Demo): Promise<void> {
  for (const [index, daysAgo] of [26, 23, 19, 16, 12, 9, 6, 5].entries()) {
    const supplier = index % 2 === 0 ? 'Harbour Brewing' : 'Brightside Soft Drinks';
    const range = drinks.filter(drink => drink.supplier === supplier && !(drink.name in scarce));
    const goods = Object.fromEntries(range.map(drink => [drink.name, (drink.caseSize ?? 1) * 20]));
    await receive(demo, await order(demo, supplier, -daysAgo, goods), daysAgo, goods);
  }
}

async function receiveWineWithFaults(demo: Demo): Promise<void> {
  const {keeper} = demo.staff;
  const [reserva, cava] = ['Monte Claro Reserva 750 ml', 'Monte Claro Cava Brut 750 ml'];
  const purchaseOrderId = await order(demo, 'Monte Claro Wines', -4, {[reserva]: 60, [cava]: 48});
  demo.goBack(4, 10);
  const receiptId = await keeper.send('receipt', {
    purchaseOrderId,
    deliveryNote: 'MC-2291',
    closeShort: true,
    lines: [
      {productId: demo.idOf(reserva), qty: 66, confirmedExcess: 6},
      {productId: demo.idOf(cava), qty: 36, qtyRefused: 6, refusedReason: 'broken'},
    ],
  });
  demo.goBack(3, 14);
  await keeper.send('purchaseReturn', {
    supplierId: demo.idOf('Monte Claro Wines'),
    warehouseId: demo.idOf('Main warehouse'),
    receiptId,
    settlement: 'credit',
    lines: [{productId: demo.idOf(reserva), qty: 6, reason: 'recalled'}],
  });
}

export async function seedPurchasing(demo: Demo): Promise<void> {
  await fillTheWarehouse(demo);
  await restockWeekly(demo);
  await receiveWineWithFaults(demo);

  await order(demo, 'Kestrel Spirits', -2, {
    'Kestrel Dry Gin 700 ml': 48,
    'Kestrel Vodka 700 ml': 36,
    'Kestrel Twelve Year Old Sherry Cask Single Malt Whisky 700 ml': 12,
  });
  const beer = await order(demo, 'Harbour Brewing', 0, {
    'Harbour Lager 330 ml': 480,
    'Harbour Stout 500 ml': 120,
    'Harbour Pale Ale 330 ml': 240,
    'Harbour Wheat 500 ml': 72,
    'Harbour Radler 330 ml': 96,
  });
  await receive(demo, beer, 1, {'Harbour Lager 330 ml': 120});
  await order(demo, 'Alder Springs Water', 0, {'Alder Still 1 l': 480, 'Alder Sparkling 1 l': 240});
  await order(demo, 'Vale Cider House', 4, {'Vale Dry Cider 500 ml': 240, 'Vale Perry 500 ml': 60});
}
