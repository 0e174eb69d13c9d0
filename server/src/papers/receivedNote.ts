import {excessOf, missingOf, oldestFirst, type Receipt} from '@draybook/domain';
import {sql} from 'kysely';
import {costColumns, costTotal} from './costs';
import type {Desk} from './Desk';
import {exchangedPackaging} from './exchangedPackaging';
import {table, type Block, type Paper} from './Paper';
import {countIfAny, nameIn, productCell, productsOn, supplierParty, type ProductOf} from './parts';

type Difference = {
  what: string;
  why?: string;
  due?: number;
  short?: number;
  over?: number;
  refused: number;
};

function lotsOf({lines}: Receipt, productOf: ProductOf, desk: Desk): Block[] {
  const {words, day} = desk;
  return table(
    lines.flatMap(({productId, lots}) => lots.map(lot => ({...lot, productId}))),
    [
      [words.product, 'words', row => productOf(row).name],
      [words.lot, 'label', row => row.lot],
      [words.bestBefore, 'label', row => (row.bestBefore ? day(row.bestBefore) : '')],
      [words.units, 'figure', row => countIfAny(desk, row.qty)],
      [words.refused, 'figure', row => countIfAny(desk, row.qtyRefused)],
    ],
    words.lots,
  );
}

function differencesOf(receipt: Receipt, productOf: ProductOf, desk: Desk): Block[] {
  const {words} = desk;
  const differences: Difference[] = [
    ...receipt.lines.map(line => ({
      what: productOf(line).name,
      why: line.refusedReason ? words.reasons[line.refusedReason] : '',
      due: line.qtyDue,
      short: missingOf(line),
      over: receipt.purchaseOrderId ? excessOf(line) : 0,
      refused: line.qtyRefused,
    })),
    ...receipt.turnedAway.map(({code, qty}) => ({what: words.unknownCode(code), refused: qty})),
  ];
  return table(
    differences.filter(({short, over, refused}) => short || over || refused),
    [
      [words.product, 'words', row => row.what],
      [words.due, 'figure', row => countIfAny(desk, row.due)],
      [words.short, 'figure', row => countIfAny(desk, row.short)],
      [words.over, 'figure', row => countIfAny(desk, row.over)],
      [words.refused, 'figure', row => countIfAny(desk, row.refused)],
      [words.reason, 'label', row => row.why ?? ''],
    ],
    words.differences,
  );
}

async function correctionsOf({id}: Receipt, productOf: ProductOf, desk: Desk): Promise<Block[]> {
  const {read, words, count} = desk;
  const corrections = await read.where('receiptCorrections', sql`receipt_id = ${id}`);
  return table(
    corrections.sort(oldestFirst),
    [
      [words.document, 'label', row => row.number ?? ''],
      [words.product, 'words', row => [productOf(row).name, row.reason]],
      [words.before, 'figure', row => count(row.qtyBefore)],
      [words.after, 'figure', row => count(row.qty)],
    ],
    words.corrections,
  );
}

export async function receivedNote(receipt: Receipt, desk: Desk): Promise<Paper> {
  const {read, words, time} = desk;
  const productOf = await productsOn(desk, receipt.lines);
  const received = receipt.lines.filter(line => line.qty > 0);
  const reversal = await read.one('receiptReversals', receipt.reversalId);
  const keeper = await nameIn(desk, 'members', receipt.createdBy);

  return {
    title: words.receivedNote,
    reference: receipt.number ?? '',
    warning: reversal && `${words.reversed} (${reversal.number}): ${reversal.reason}`,
    party: await supplierParty(desk, receipt.supplierId),
    facts: [
      [words.date, time(receipt.createdAt)],
      [words.purchaseOrder, (await read.one('purchaseOrders', receipt.purchaseOrderId))?.number],
      [words.deliveryNote, receipt.deliveryNote],
      [words.warehouse, await nameIn(desk, 'warehouses', receipt.warehouseId)],
      [words.receivedBy, keeper],
    ],
    blocks: [
      ...table(received, [
        [words.product, 'words', line => productCell(productOf(line))],
        ...costColumns(desk),
      ]),
      ...costTotal(desk, received),
      ...(await exchangedPackaging(receipt, desk)),
      ...differencesOf(receipt, productOf, desk),
      ...lotsOf(receipt, productOf, desk),
      ...(await correctionsOf(receipt, productOf, desk)),
      {kind: 'signatures', labels: [`${words.receivedBy}: ${keeper}`, words.suppliersDriver]},
    ],
  };
}
