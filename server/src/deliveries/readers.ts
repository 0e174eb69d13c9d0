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

/** The deliveries that may have been on this van since a moment, each with its order. */
export async function readDeliveriesSince(
  read: BookReader,
  vanId: string,
  since: Date,
): Promise<void> {
  const drivers = sql`select former_driver_ids || jsonb_build_array(driver_id)
    from warehouses where org_id = ${read.orgId} and id = ${vanId}`;
  const deliveries = await read.where(
    'deliveries',
    sql`(finished_at is null or finished_at > ${since})
      and ((${drivers}) @> to_jsonb(driver_id) or former_driver_ids <> '[]')`,
  );
  await read.many(
    'orders',
    deliveries.map(delivery => delivery.orderId),
  );
}

const unitsIn = (goods: Goods): number => sumOf(goods, line => line.qty);

export const deliveryReaders: Readers<keyof typeof deliveryCommands> = {
  async dispatch({orderId, driverId, lines}, read, {at}) {
    const van = sql`select id from warehouses where org_id = ${read.orgId} and driver_id = ${driverId}`;
    const [order] = await Promise.all([
      read.one('orders', orderId),
      read.one('deliveries', orderId),
      read.one('members', driverId),
      read.where('warehouses', sql`driver_id = ${driverId}`),
      read.where('stockCounts', sql`warehouse_id in (${van}) and recorded_at > ${at}`),
    ]);
    const isShort = order && lines && unitsIn(lines) < unitsIn(order.lines);
    await (isShort
      ? readOrderInFull(read, orderId)
      : read.one('customerPurchases', order?.customerId));
  },
  deliveryFailure: readDelivery,
  deliveryPhoto: readDelivery,
};
