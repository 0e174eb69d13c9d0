import type {Delivery, Order} from '@draybook/domain';
import type {ComponentType, ReactElement} from 'react';
import {WithRecord} from '../shared/WithRecord';

export type DeliveryProps = {delivery: Delivery; order: Order};

type Props = {id: string; page: ComponentType<DeliveryProps>};

export function WithDelivery({id, page: DeliveryPage}: Props): ReactElement {
  return (
    <WithRecord table="deliveries" id={id}>
      {delivery => (
        <WithRecord table="orders" id={delivery.orderId}>
          {order => <DeliveryPage delivery={delivery} order={order} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}
