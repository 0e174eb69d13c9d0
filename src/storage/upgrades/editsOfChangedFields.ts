import {changedFields, listEditOf} from '@draybook/domain';
import type {Step, Stored} from './Step';

type Barcodes = {barcode: string}[];
type Lines = {productId: string; qtyOrdered: number}[];

const tables: Record<string, string> = {
  product: 'products',
  packagingType: 'packagingTypes',
  capType: 'capTypes',
  supplier: 'suppliers',
  purchaseOrder: 'purchaseOrders',
  warehouse: 'warehouses',
  customer: 'customers',
  route: 'routes',
};

function editOf(entity: string, shown: Stored, {caseBarcodes, lines, ...typed}: Stored): Stored {
  const edit: Stored = {...changedFields(shown, typed), id: shown.id};
  if (caseBarcodes) {
    edit.caseBarcodeEdits = listEditOf(
      'barcode',
      shown.caseBarcodes as Barcodes,
      caseBarcodes as Barcodes,
    );
  }
  if (lines) {
    const ordered = (shown.lines as Lines).filter(line => line.qtyOrdered > 0);
    edit.lineEdits = listEditOf('productId', ordered, lines as Lines);
  }
  if (entity === 'route') edit.weekdaysShown = shown.weekdays;
  if (entity === 'customer') edit.resubmit = shown.status === 'rejected';
  return edit;
}

/** Format 1 queued whole rows. Its forms showed the copy, with the earlier edits laid over it. */
export const editsOfChangedFields: Step = {
  item(item, {books, items}) {
    const {entity, payload, position} = item;
    const row = books[tables[entity] ?? '']?.[String(payload.id)];
    if (!row) return item;
    const earlier = items.filter(
      each => each.payload.id === payload.id && each.position < position && !each.lastError,
    );
    const shown = Object.assign({}, row, ...earlier.map(each => each.payload));
    return {...item, payload: editOf(entity, shown, payload)};
  },
};
