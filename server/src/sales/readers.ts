import {productIdsOf, typeIdsOf, type Recovery, type salesCommands} from '@draybook/domain';
import {sql} from 'kysely';
import {readEmpties, readEmptiesOfWarehouses} from '../empties/readers';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {everyRow} from '../sync/conditions';

/** A customer's account, with the payments that may come to cover more of it. */
async function readAccount(read: BookReader, customerId: string | undefined): Promise<void> {
  const account = await read.one('customerAccounts', customerId);
  await read.many('payments', account?.unapplied.map(money => money.documentId) ?? []);
}

/** Everything that signing or cancelling an order touches. */
export async function readOrderInFull(read: BookReader, orderId: string): Promise<void> {
  const [order, delivery] = await Promise.all([
    read.one('orders', orderId),
    read.one('deliveries', orderId),
  ]);
  await Promise.all([
    read.where('warehouses', sql`driver_id = any(${[order?.driverId, delivery?.photoBy]})`),
    read.one('customerPurchases', order?.customerId),
    readAccount(read, order?.customerId),
  ]);
}

/** Of the same store's orders that aren't cancelled. */
function readNewestOtherOrder(read: BookReader, orderId: string): Promise<unknown> {
  return read.where(
    'orders',
    sql`id = (
      select id from orders
      where org_id = ${read.orgId} and id <> ${orderId} and status <> 'cancelled'
        and customer_id = (select customer_id from orders where org_id = ${read.orgId} and id = ${orderId})
      order by created_at desc limit 1
    )`,
  );
}

function readEmptiesOnVan(read: BookReader, vanId: string, since: string): Promise<unknown> {
  return Promise.all([
    read.one('vanHoldings', vanId),
    read.where('vanLoads', sql`van_id = ${vanId} and finished_at > ${since}`),
  ]);
}

/** Everything that deciding on a recovery, or voiding it, touches. */
export async function readRecoveryInFull(
  read: BookReader,
  {customerId, vanId, warehouseId, createdAt}: Recovery,
): Promise<void> {
  await Promise.all([
    read.one('customerAccounts', customerId),
    warehouseId && readEmpties(read, [warehouseId], createdAt),
    vanId && read.where('recoveries', sql`van_id = ${vanId} and created_at > ${createdAt}`),
    vanId && readEmptiesOnVan(read, vanId, createdAt),
  ]);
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
  orderCancel: ({orderId}, read) =>
    Promise.all([readOrderInFull(read, orderId), readNewestOtherOrder(read, orderId)]),
  async payment({id, customerId, forOrderId, iouId, replacesId}, read, actor) {
    const original = await read.one('payments', replacesId);
    await Promise.all([
      read.one('payments', id),
      read.one('orders', forOrderId),
      read.one('ious', iouId),
      read.one('cashBags', original?.handledBy ?? actor.userId),
      readAccount(read, customerId),
    ]);
  },
  async paymentVoid({paymentId}, read) {
    const payment = await read.one('payments', paymentId);
    await Promise.all([
      read.one('ious', payment?.iouId),
      read.one('cashBags', payment?.handledBy),
      readAccount(read, payment?.customerId),
    ]);
  },
  async refund({id, customerId, replacesId}, read, actor) {
    const original = await read.one('refunds', replacesId);
    await Promise.all([
      read.one('refunds', id),
      read.one('cashBags', original?.handledBy ?? actor.userId),
      readAccount(read, customerId),
    ]);
  },
  async refundVoid({refundId}, read) {
    const refund = await read.one('refunds', refundId);
    await Promise.all([
      read.one('cashBags', refund?.handledBy),
      readAccount(read, refund?.customerId),
    ]);
  },
  adjustment: ({id, customerId, packaging = []}, read) =>
    Promise.all([
      read.one('adjustments', id),
      read.many('packagingTypes', typeIdsOf(packaging)),
      readAccount(read, customerId),
    ]),
  iou: ({id, customerId}, read) =>
    Promise.all([read.one('ious', id), read.one('customers', customerId)]),
  iouSettle: ({iouId}, read) => read.one('ious', iouId),
  salesReturn: ({id, customerId, warehouseId, lines, replacesId}, read) =>
    Promise.all([
      read.many('salesReturns', [id, replacesId]),
      read.one('warehouses', warehouseId),
      read.many('products', productIdsOf(lines)),
      read.one('customerPurchases', customerId),
      readAccount(read, customerId),
    ]),
  async salesReturnVoid({salesReturnId}, read) {
    const taken = await read.one('salesReturns', salesReturnId);
    await Promise.all([
      read.one('customerPurchases', taken?.customerId),
      readAccount(read, taken?.customerId),
      taken && read.stockIn(taken.warehouseId),
    ]);
  },
  async recovery({id, customerId, vanId, warehouseId, kind, counts, replacesId}, read, actor) {
    const [original] = await Promise.all([
      read.one('recoveries', replacesId),
      read.one('recoveries', id),
      read.one('customers', customerId),
      read.many(kind === 'cap' ? 'capTypes' : 'packagingTypes', typeIdsOf(counts)),
      read.one('warehouses', vanId ?? warehouseId),
    ]);
    const at = original?.createdAt ?? actor.at;
    await (vanId ? readEmptiesOnVan(read, vanId, at) : readEmptiesOfWarehouses(read, at));
  },
  async recoveryVoid({recoveryId}, read) {
    const recovery = await read.one('recoveries', recoveryId);
    if (recovery) await readRecoveryInFull(read, recovery);
  },
};
