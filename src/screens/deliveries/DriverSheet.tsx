import {isActive, vanOf, type DispatchPayload, type Order} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Notice, RadioGroup, Sheet, showDone} from '../../components';
import {useDrivers} from '../../hooks/useDrivers';
import {useSendAll, type SendOptions} from '../../hooks/useSend';
import {useName, useTable} from '../../hooks/workspace';
import {StoreBalance, StoresOverLimit} from './StoreBalance';

type Props = Pick<SendOptions, 'draft'> & {
  /** `picked` is what leaves the warehouse now. A delivery that is on the road has none. */
  loads: {order: Order; picked?: DispatchPayload['lines']}[];
  onSent?(): void;
  onClose(): void;
};

/** Gives one order or several to a driver. */
export function DriverSheet({loads, draft, onSent, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const sendAll = useSendAll();
  const storeIds = [...new Set(loads.map(({order}) => order.customerId))];
  const onlyStoreId = loads.length === 1 ? storeIds[0] : undefined;
  const onlyStore = useName('customers', onlyStoreId);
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
    const payloads = loads.map(({order, picked}) => ({
      id: newId(),
      orderId: order.id,
      driverId,
      fromDriverId: order.driverId ?? undefined,
      ...(picked && {lines: picked, handedOver: true}),
    }));
    if (!(await sendAll('dispatch', payloads, draft))) return;
    onClose();
    showDone(t('deliveries.givenTo', {name}));
    onSent?.();
  }

  return (
    <Sheet
      title={onlyStore || t('deliveries.together.orders', {count: loads.length})}
      onClose={onClose}
      footer={
        <Button
          icon="truck-fast"
          label={t('deliveries.sendOut')}
          disabled={drivers.length === 0}
          onPress={dispatch}
        />
      }>
      {onlyStoreId ? (
        <StoreBalance customerId={onlyStoreId} />
      ) : (
        <StoresOverLimit customerIds={storeIds} />
      )}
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
