import {sumOf, type deliveryCommands, type Goods} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {readOrderInFull} from '../sales/readers';

export async function readDelivery(
  {deliveryId}: {deliveryId: string},
  read: BookReader,
): Promise<void> {
  const delivery = await read.one('deliveries', deliveryId);
  await read.one('orders', delivery?.orderId);
}

/** The open deliveries of whoever drives this van. */
export async function readDeliveriesOn(read: BookReader, vanId: string): Promise<void> {
  const driver = sql`select driver_id from warehouses where org_id = ${read.orgId} and id = ${vanId}`;
  await read.where('deliveries', sql`finished_at is null and driver_id = (${driver})`);
}

const unitsIn = (goods: Goods): number => sumOf(goods, line => line.qty);

export const deliveryReaders: Readers<keyof typeof deliveryCommands> = {
  async dispatch({orderId, driverId, lines}, read) {
    const [order] = await Promise.all([
      read.one('orders', orderId),
      read.one('deliveries', orderId),
      read.one('members', driverId),
      read.where('warehouses', sql`driver_id = ${driverId}`),
    ]);
    const isShort = order && lines && unitsIn(lines) < unitsIn(order.lines);
    await (isShort
      ? readOrderInFull(read, orderId)
      : read.one('customerPurchases', order?.customerId));
  },
  deliveryFailure: readDelivery,
  deliveryPhoto: readDelivery,
};
