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
  async vanLoadWithdrawal({vanLoadId}, read) {
    const load = await read.one('vanLoads', vanLoadId);
    await Promise.all([read.one('warehouses', load?.vanId), read.one('members', load?.approverId)]);
  },
};
