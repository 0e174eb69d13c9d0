import type {catalogueCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {Readers} from '../outbox/Readers';
import {readHoldersOf} from './barcodes';

export const catalogueReaders: Readers<keyof typeof catalogueCommands> = {
  async product(payload, read) {
    const {barcode, caseBarcodes = [], caseBarcodeEdits, itemNumber} = payload;
    const named = [{barcode}, ...caseBarcodes, ...(caseBarcodeEdits?.put ?? [])];
    await Promise.all([
      read.one('products', payload.id),
      read.one('suppliers', payload.supplierId),
      read.many('packagingTypes', [payload.packagingTypeId, payload.casePackagingTypeId]),
      readHoldersOf(
        read,
        named.flatMap(each => each.barcode ?? []),
      ),
      itemNumber && read.where('products', sql`lower(item_number) = lower(${itemNumber})`),
    ]);
  },
  async productBarcode({productId, barcode}, read) {
    await read.one('products', productId);
    await readHoldersOf(read, [barcode]);
  },
  priceList: ({id, archived}, read) =>
    Promise.all([
      read.one('priceLists', id),
      read.where('priceLists', sql`not archived`),
      archived && read.where('customers', sql`price_list_id = ${id}`),
    ]),
  listPrice: ({priceListId, productId}, read) =>
    Promise.all([read.one('priceLists', priceListId), read.one('products', productId)]),
  packagingType: ({id}, read) => read.one('packagingTypes', id),
  capType: ({id}, read) => read.one('capTypes', id),
};
