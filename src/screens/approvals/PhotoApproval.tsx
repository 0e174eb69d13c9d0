import type {Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionTitle, Text} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {Goods} from '../deliveries/Goods';
import {OrderRow} from '../sales/orders/OrderRow';
import {DecisionPage} from '../shared/decisions/DecisionPage';
import {Photo} from '../shared/photos/Photo';

export function PhotoApproval({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation();
  const {orderId, customerId, photoId, status} = delivery;
  const order = useRecord('orders', orderId).row;

  return (
    <DecisionPage
      kind="deliveries"
      row={delivery}
      customerId={customerId}
      title={t('deliveries.photoSignOff')}
      subtitle={order?.number ?? undefined}>
      {photoId && <Photo id={photoId} label={t('photos.photo')} />}
      {status === 'photo_pending' && (
        <Text variant="detail" align="center">
          {t('approvals.photoDecides')}
        </Text>
      )}
      {order && (
        <>
          <SectionTitle title={t('orders.order')} />
          <RowGroup>
            <OrderRow isAtStore order={order} />
          </RowGroup>
          <Goods order={order} />
        </>
      )}
    </DecisionPage>
  );
}
