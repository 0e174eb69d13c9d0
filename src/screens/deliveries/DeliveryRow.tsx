import type {Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useGo} from '../../hooks/useGo';
import {useRow} from '../../hooks/workspace';
import {OutgoingRow} from './OutgoingRow';

export function DeliveryRow({delivery}: {delivery: Delivery}): ReactElement {
  const go = useGo();
  return (
    <OutgoingRow
      order={useRow('orders', delivery.orderId)}
      delivery={delivery}
      onPress={() => go.to('Delivery', {id: delivery.id})}
    />
  );
}
