import {newestFirst} from '../documents';
import type {ArrivingLine, Receipt} from './receipt';

type Delivery = Pick<Receipt, 'id' | 'supplierId' | 'purchaseOrderId' | 'deliveryNote'> & {
  lines: readonly ArrivingLine[];
};

/** By SSCC, the product on each pallet that went into stock. A refused one may come again. */
export function palletsTakenIn(lines: readonly ArrivingLine[]): Map<string, string> {
  const taken = lines.filter(line => line.qty > 0);
  return new Map(
    taken.flatMap(({productId, pallets = []}) => pallets.map(sscc => [sscc, productId])),
  );
}

export function hasSameNote(
  a: Pick<Delivery, 'deliveryNote'>,
  b: Pick<Delivery, 'deliveryNote'>,
): boolean {
  const note = a.deliveryNote.trim().toLowerCase();
  return note !== '' && note === b.deliveryNote.trim().toLowerCase();
}

/** The latest receipt that may be this very delivery: it has its note, or one of its pallets. */
export function receiptRepeatedBy(
  delivery: Delivery,
  receipts: readonly Receipt[],
): Receipt | undefined {
  const pallets = palletsTakenIn(delivery.lines);
  const sharesPallet = ({purchaseOrderId, lines}: Receipt): boolean =>
    purchaseOrderId !== null &&
    purchaseOrderId === delivery.purchaseOrderId &&
    [...palletsTakenIn(lines).keys()].some(sscc => pallets.has(sscc));

  return receipts
    .filter(
      ({id, supplierId, reversalId}) =>
        id !== delivery.id && supplierId === delivery.supplierId && !reversalId,
    )
    .filter(receipt => hasSameNote(receipt, delivery) || sharesPallet(receipt))
    .sort(newestFirst)[0];
}
