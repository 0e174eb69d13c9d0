import type {Delivery, Order} from '@draybook/domain';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../../components';
import {useRole, useWorkspace} from '../../hooks/workspace';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';

export type DeliveryProps = {delivery: Delivery; order: Order};

type Props = {id: string; page: ComponentType<DeliveryProps>};

/** Loads a delivery and its order. The warehouse may take it from a driver who has it open. */
export function WithDelivery({id, page: DeliveryPage}: Props): ReactElement {
  const {t} = useTranslation();
  const {userId} = useWorkspace();
  const isDriver = useRole() === 'driver';
  return (
    <WithRecord table="orders" id={id}>
      {order =>
        isDriver && order.driverId !== userId ? (
          <Page header={<ScreenHeader title={t('deliveries.delivery')} />}>
            <EmptyState icon="account-switch" tone="quiet" title={t('problems.otherDriver')} />
          </Page>
        ) : (
          <WithRecord table="deliveries" id={id}>
            {delivery => <DeliveryPage delivery={delivery} order={order} />}
          </WithRecord>
        )
      }
    </WithRecord>
  );
}
