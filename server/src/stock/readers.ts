import {productIdsOf, type stockCommands} from '@draybook/domain';
import {sql} from 'kysely';
import {readDeliveriesSince} from '../deliveries/readers';
import type {Readers} from '../outbox/Readers';

export const stockReaders: Readers<keyof typeof stockCommands> = {
  async warehouse({id, driverId, archived}, read) {
    if (archived)
      await Promise.all([
        read.stockIn(id),
        read.one('vanHoldings', id),
        read.one('emptiesBalances', id),
      ]);
    await read.one('warehouses', id);
    await read.where('warehouses', sql`driver_id = ${driverId ?? null}`);
    await read.one('members', driverId);
  },
  async transfer({id, fromId, toId, lines}, read) {
    await read.one('transfers', id);
    await read.many('warehouses', [fromId, toId]);
    await read.many('products', productIdsOf(lines));
  },
  transferCancel: ({transferId}, read) => read.one('transfers', transferId),
  transferReceipt: ({transferId}, read) => read.one('transfers', transferId),
  damageNote: ({id, warehouseId, lines}, read) =>
    Promise.all([
      read.one('damageNotes', id),
      read.one('warehouses', warehouseId),
      read.many('products', productIdsOf(lines)),
    ]),
  async stockCount({id, warehouseId, lines}, read, {at}) {
    const moments = lines.map(line => Date.parse(line.countedAt ?? at));
    const since = new Date(Math.min(Date.parse(at), ...moments));
    await Promise.all([
      read.one('stockCounts', id),
      read.one('warehouses', warehouseId),
      read.many('products', productIdsOf(lines)),
      readDeliveriesSince(read, warehouseId, since),
      read.where(
        'vanLoads',
        sql`${warehouseId} in (van_id, warehouse_id) and (finished_at is null or finished_at > ${since})`,
      ),
    ]);
  },
};
