import {productIdsOf, typeIdsOf, type vanCommands} from '@draybook/domain';
import {readTypes} from '../empties/readers';
import type {Readers} from '../outbox/Readers';

export const vanReaders: Readers<keyof typeof vanCommands> = {
  vanLoad: ({id, vanId, warehouseId, lines, damaged = [], empties}, read) =>
    Promise.all([
      read.one('vanLoads', id),
      read.many('warehouses', [vanId, warehouseId]),
      read.many('products', productIdsOf([...lines, ...damaged])),
      readTypes(read, typeIdsOf(empties)),
      read.one('vanHoldings', vanId),
    ]),
  async vanLoadWithdrawal({vanLoadId}, read) {
    const load = await read.one('vanLoads', vanLoadId);
    await Promise.all([read.one('warehouses', load?.vanId), read.one('members', load?.approverId)]);
  },
};
