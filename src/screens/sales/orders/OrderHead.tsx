import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice, RowGroup, SectionTitle} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useMay, useName} from '../../../hooks/workspace';
import {Amount} from '../money/Amount';
import {DeliveryDay} from './DeliveryDay';
import {orderTones} from './orderTones';

export function OrderHead({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {customerId, status} = order;
  const badge = {tone: orderTones[status], label: t(`orders.statuses.${status}`)};
  return (
    <>
      <RowGroup>
        <ListRow
          icon="store"
          title={useName('customers', customerId)}
          detail={useName('warehouses', order.warehouseId)}
          trailing={<Amount cents={order.totalCents} {...badge} />}
          onPress={useMay('order') ? (): void => go.to('Customer', {id: customerId}) : undefined}
        />
        {order.deliverOn && !order.finishedAt && <DeliveryDay day={order.deliverOn} />}
      </RowGroup>
      {!order.number && (
        <Notice icon="cloud-upload" title={t('sync.savedOnPhone')} detail={t('sync.numberComes')} />
      )}
      <SectionTitle title={t('catalogue.products')} />
    </>
  );
}
