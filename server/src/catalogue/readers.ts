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
  packagingType: ({id}, read) => read.one('packagingTypes', id),
  capType: ({id}, read) => read.one('capTypes', id),
};
