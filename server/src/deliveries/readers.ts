import type {deliveryCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';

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

export const deliveryReaders: Readers<keyof typeof deliveryCommands> = {
  async dispatch({orderId, driverId}, read) {
    const order = await read.one('orders', orderId);
    await read.one('deliveries', orderId);
    await read.one('members', driverId);
    await read.one('customerPurchases', order?.customerId);
  },
  deliveryFailure: readDelivery,
  deliveryPhoto: readDelivery,
};
