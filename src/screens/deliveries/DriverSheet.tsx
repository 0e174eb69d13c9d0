import {isActive, vanOf, type DispatchPayload, type Order} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Notice, RadioGroup, Sheet, showDone} from '../../components';
import {useDrivers} from '../../hooks/useDrivers';
import {useGo} from '../../hooks/useGo';
import {useSend, type SendOptions} from '../../hooks/useSend';
import {useName, useTable} from '../../hooks/workspace';
import {StoreBalance} from './StoreBalance';

type Props = Pick<SendOptions, 'draft'> & {
  order: Order;
  /** What leaves the warehouse now. A delivery that is on the road has none. */
  picked?: DispatchPayload['lines'];
  onClose(): void;
};

/** Gives the order to a driver, and then leaves the screen. */
export function DriverSheet({order, picked, draft, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const warehouses = useTable('warehouses');
  const onTheRoad = Object.values(useTable('deliveries')).filter(isActive);
  const drivers = useDrivers();
  const [driverId, setDriverId] = useState(drivers.length === 1 ? drivers[0]?.id : undefined);
  const [hasTried, setTried] = useState(false);
  const name = useName('members', driverId);

  function workOf(id: string): string {
    const count = onTheRoad.filter(delivery => delivery.driverId === id).length;
    return [vanOf(warehouses, id)?.name, t('deliveries.underWay', {count})]
      .filter(Boolean)
      .join(' · ');
  }

  async function dispatch(): Promise<void> {
    if (!driverId) return setTried(true);
    const payload = {
      id: newId(),
      orderId: order.id,
      driverId,
      fromDriverId: order.driverId ?? undefined,
      ...(picked && {lines: picked, handedOver: true}),
    };
    if (!(await send('dispatch', payload, {draft}))) return;
    onClose();
    showDone(t('deliveries.givenTo', {name}));
    go.back();
  }

  return (
    <Sheet
      title={useName('customers', order.customerId)}
      onClose={onClose}
      footer={
        <Button
          icon="truck-fast"
          label={t('deliveries.sendOut')}
          disabled={drivers.length === 0}
          onPress={dispatch}
        />
      }>
      <StoreBalance customerId={order.customerId} />
      {drivers.length > 0 ? (
        <RadioGroup
          label={t('accounts.roles.driver')}
          options={drivers.map(driver => ({
            value: driver.id,
            title: driver.name,
            detail: workOf(driver.id),
          }))}
          value={driverId}
          onChange={setDriverId}
          error={hasTried && !driverId ? 'required' : null}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('deliveries.noDrivers')}
          detail={t('deliveries.noDriversText')}
        />
      )}
    </Sheet>
  );
}
