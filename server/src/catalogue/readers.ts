import type {catalogueCommands} from '@draybook/domain';
import {readNothing, type Readers} from '../outbox/Readers';
import {readHoldersOf} from './barcodes';

export const catalogueReaders: Readers<keyof typeof catalogueCommands> = {
  async product({id, barcode, caseBarcodes = [], packagingTypeId}, read) {
    await read.one('products', id);
    await read.one('packagingTypes', packagingTypeId);
    await readHoldersOf(read, [barcode, ...caseBarcodes.map(each => each.barcode)]);
  },
  async productBarcode({productId, barcode}, read) {
    await read.one('products', productId);
    await readHoldersOf(read, [barcode]);
  },
  packagingType: readNothing,
  capType: readNothing,
};
