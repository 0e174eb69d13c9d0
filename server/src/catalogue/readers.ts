import type {catalogueCommands} from '@draybook/domain';
import type {Readers} from '../outbox/Readers';
import {readHoldersOf} from './barcodes';

export const catalogueReaders: Readers<keyof typeof catalogueCommands> = {
  async product({id, barcode, caseBarcodes = [], caseBarcodeEdits, packagingTypeId}, read) {
    const named = [{barcode}, ...caseBarcodes, ...(caseBarcodeEdits?.put ?? [])];
    await read.one('products', id);
    await read.one('packagingTypes', packagingTypeId);
    await readHoldersOf(
      read,
      named.flatMap(each => each.barcode ?? []),
    );
  },
  async productBarcode({productId, barcode}, read) {
    await read.one('products', productId);
    await readHoldersOf(read, [barcode]);
  },
  packagingType: ({id}, read) => read.one('packagingTypes', id),
  capType: ({id}, read) => read.one('capTypes', id),
};
