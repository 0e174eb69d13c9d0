import {addDays, forSaleOf, goodsCostOf, type HistoryPage, type Receipt} from '@draybook/domain';
import type {Demo} from './Demo';
import {drinkNamed} from './drinks';

/** Receipts that are over ten days old have an invoice that matches. */
async function invoiceOlderReceipts(demo: Demo): Promise<void> {
  const {manager} = demo.staff;
  const {rows} = await manager.call<HistoryPage<Receipt>>(
    'GET',
    '/history/receipts?reversalId=none',
  );
  const older = rows.filter(receipt => receipt.createdAt < demo.day(-10)).reverse();
  demo.goBack(8, 11);
  for (const [index, {id, supplierId, lines, createdAt}] of older.entries()) {
    demo.wait(2);
    await manager.send('supplierInvoice', {
      supplierId,
      invoiceNumber: `INV-${20_410 + index * 37}`,
      day: addDays(createdAt.slice(0, 10), 1),
      amountCents: goodsCostOf(lines),
      receiptIds: [id],
      returnIds: [],
    });
  }
}

/** 100 cases are billed, of which 3 never came and 1 was refused. */
async function overbill(demo: Demo): Promise<void> {
  const {keeper, manager} = demo.staff;
  const supplierId = demo.idOf('Brightside Soft Drinks');
  const productId = demo.idOf('Brightside Ginger Beer 330 ml');
  demo.goBack(7, 14);
  const purchaseOrderId = await keeper.send('purchaseOrder', {
    supplierId,
    warehouseId: demo.idOf('Main warehouse'),
    expectedOn: demo.day(-3),
    lines: [{productId, qtyOrdered: 100 * 24, costCents: 52, caseCostCents: 1_259}],
  });
  demo.goBack(3, 9);
  const receiptId = await keeper.send('receipt', {
    purchaseOrderId,
    deliveryNote: 'BS-7714',
    closeShort: true,
    lines: [{productId, qty: 96 * 24, qtyRefused: 24, refusedReason: 'broken'}],
  });
  demo.goBack(1, 11);
  await manager.send('supplierInvoice', {
    supplierId,
    invoiceNumber: 'INV-21044',
    day: demo.day(-2),
    amountCents: 125_900,
    receiptIds: [receiptId],
    returnIds: [],
  });
}

/** The manager wants more of the best sellers in stock, so they are low. */
async function raiseLevels(demo: Demo): Promise<void> {
  const {manager} = demo.staff;
  const {stock} = await manager.books();
  for (const name of [
    'Harbour IPA 330 ml',
    'Harbour Pilsner 330 ml',
    'Harbour Porter 500 ml',
    'Harbour Lager Keg 50 l',
  ]) {
    const id = demo.idOf(name);
    const tenCases = 10 * (drinkNamed(name).caseSize ?? 1);
    const forSale = forSaleOf(stock, demo.idOf('Main warehouse'), id);
    await manager.send('product', {
      id,
      lowStockQty: Math.ceil((forSale + 1) / tenCases) * tenCases,
    });
  }
  await manager.send('supplier', {id: demo.idOf('Monte Claro Wines'), coverDays: 30});
}

export async function seedBuying(demo: Demo): Promise<void> {
  await invoiceOlderReceipts(demo);
  await overbill(demo);
  await raiseLevels(demo);
}
