import {productIdsOf, type vanCommands} from '@draybook/domain';
import type {Readers} from '../outbox/Readers';

export const vanReaders: Readers<keyof typeof vanCommands> = {
  async vanLoad({id, vanId, warehouseId, lines, damaged = [], empties}, read) {
    const typeIds = empties.map(line => line.typeId);
    await read.one('vanLoads', id);
    await read.many('warehouses', [vanId, warehouseId]);
    await read.many('products', productIdsOf([...lines, ...damaged]));
    await read.many('packagingTypes', typeIds);
    await read.many('capTypes', typeIds);
    await read.one('vanHoldings', vanId);
  },
};
