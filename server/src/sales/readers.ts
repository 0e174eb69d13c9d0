import {productIdsOf, type salesCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {everyRow} from '../sync/conditions';

/** A customer's account, with the payments that may come to cover more of it. */
export async function readAccount(read: BookReader, customerId: string | undefined): Promise<void> {
  const account = await read.one('customerAccounts', customerId);
  await read.many('payments', account?.unapplied.map(money => money.documentId) ?? []);
}

/** Everything that signing or cancelling an order touches. */
export async function readOrderInFull(read: BookReader, orderId: string): Promise<void> {
  const order = await read.one('orders', orderId);
  const delivery = await read.one('deliveries', orderId);
  await read.where('warehouses', sql`driver_id = any(${[order?.driverId, delivery?.photoBy]})`);
  await read.one('customerPurchases', order?.customerId);
  await readAccount(read, order?.customerId);
}

export const salesReaders: Readers<keyof typeof salesCommands> = {
  async order({id, customerId, warehouseId, lines}, read) {
    await Promise.all([
      read.one('orders', id),
      read.one('warehouses', warehouseId),
      read.one('customers', customerId),
      readAccount(read, customerId),
      read.one('customerPurchases', customerId),
      read.where('ious', sql`customer_id = ${customerId} and status = 'approved'`),
      read.many('products', productIdsOf(lines)),
      read.where('packagingTypes', everyRow),
    ]);
  },
  orderCancel: ({orderId}, read) => readOrderInFull(read, orderId),
  async payment({id, customerId, orderIds, forOrderId, iouId}, read) {
    await Promise.all([
      read.one('payments', id),
      read.many('orders', [forOrderId, ...orderIds]),
      read.one('ious', iouId),
      readAccount(read, customerId),
    ]);
  },
  async paymentVoid({paymentId}, read) {
    const payment = await read.one('payments', paymentId);
    await read.one('ious', payment?.iouId);
    await readAccount(read, payment?.customerId);
  },
  async iou({id, customerId}, read) {
    await read.one('ious', id);
    await read.one('customers', customerId);
  },
  iouSettle: ({iouId}, read) => read.one('ious', iouId),
  async salesReturn({id, customerId, warehouseId, lines}, read) {
    await read.one('salesReturns', id);
    await read.one('payments', id);
    await read.one('warehouses', warehouseId);
    await read.many('products', productIdsOf(lines));
    await read.one('customerPurchases', customerId);
    await readAccount(read, customerId);
  },
  async recovery({id, customerId, vanId, kind, counts}, read) {
    await read.one('recoveries', id);
    await read.one('customers', customerId);
    await read.many(
      kind === 'cap' ? 'capTypes' : 'packagingTypes',
      counts.map(count => count.typeId),
    );
    await read.one('warehouses', vanId);
    await read.one('vanHoldings', vanId);
  },
};
