import type {Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {selectCancelledOnTheRoad} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useName, useWorkspace} from '../../hooks/workspace';

function Cancelled({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const store = useName('customers', delivery.customerId);
  const place = useName('warehouses', delivery.cameBack?.warehouseId);
  return (
    <Notice
      tone="warning"
      icon="cancel"
      title={t('deliveries.cancelledFor', {store})}
      detail={t('deliveries.cameBack', {place})}
      onPress={() => go.to('Delivery', {id: delivery.id})}
    />
  );
}

/** Tells a driver not to deliver what somebody else has cancelled. */
export function CancelledOnTheRoad(): ReactElement {
  const {userId} = useWorkspace();
  const cancelled = useAppSelector(state => selectCancelledOnTheRoad(state, userId));
  return (
    <>
      {cancelled.map(delivery => (
        <Cancelled key={delivery.id} delivery={delivery} />
      ))}
    </>
  );
}
