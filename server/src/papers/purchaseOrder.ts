import {type PurchaseOrder} from '@draybook/domain';
import {costColumns, costTotal} from './costs';
import type {Desk} from './Desk';
import {note, table, type Paper} from './Paper';
import {nameIn, productCell, productsOn, supplierParty} from './parts';

export async function purchaseOrder(order: PurchaseOrder, desk: Desk): Promise<Paper> {
  const {words, day, time} = desk;
  const lines = order.lines
    .filter(line => line.qtyOrdered > 0)
    .map(line => ({...line, qty: line.qtyOrdered}));
  const productOf = await productsOn(desk, lines);

  return {
    title: words.purchaseOrder,
    reference: order.number ?? '',
    warning: order.cancelledAt ? words.cancelled : order.closedAt && words.closedShort,
    party: await supplierParty(desk, order.supplierId),
    facts: [
      [words.date, time(order.createdAt)],
      [words.orderedBy, await nameIn(desk, 'members', order.createdBy)],
      [words.deliverTo, await nameIn(desk, 'warehouses', order.warehouseId)],
      [words.expectedOn, day(order.expectedOn)],
    ],
    blocks: [
      ...table(lines, [
        [words.product, 'words', line => productCell(productOf(line))],
        ...costColumns(desk),
      ]),
      ...costTotal(desk, lines),
      ...note(order.note, words.note),
    ],
  };
}
