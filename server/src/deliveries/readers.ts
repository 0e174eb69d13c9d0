import type {deliveryCommands} from '@draybook/domain';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';

export async function readDelivery(
  {deliveryId}: {deliveryId: string},
  read: BookReader,
): Promise<void> {
  const delivery = await read.one('deliveries', deliveryId);
  await read.one('orders', delivery?.orderId);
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
