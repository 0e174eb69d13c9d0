import type {Delivery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, RowGroup, SectionTitle, Text} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {useName} from '../../hooks/workspace';
import {Goods} from '../deliveries/Goods';
import {useAsTaken} from '../deliveries/useAsTaken';
import type {DeliveryProps} from '../deliveries/WithDelivery';
import {OrderRow} from '../sales/orders/OrderRow';
import {DecisionPage} from '../shared/decisions/DecisionPage';
import {Photo} from '../shared/photos/Photo';

function SignedFor({order, delivery}: DeliveryProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('orders.order')} />
      <RowGroup>
        <OrderRow isAtStore order={useAsTaken(order, delivery)} />
      </RowGroup>
      <Goods order={order} delivery={delivery} />
    </>
  );
}

export function PhotoApproval({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation();
  const {orderId, customerId, driverId, photoId, photoBy, status} = delivery;
  const order = useRecord('orders', orderId).row;
  const driver = useName('members', driverId);

  return (
    <DecisionPage
      kind="deliveries"
      row={delivery}
      approval={{photoId: photoId ?? undefined}}
      customerId={customerId}
      title={t('deliveries.photoSignOff')}
      subtitle={order?.number ?? undefined}>
      {status === 'photo_pending' && order?.status === 'cancelled' && (
        <Notice
          tone="warning"
          icon="cancel"
          title={t('deliveries.photo.wasCancelled')}
          detail={t('deliveries.photo.wasCancelledText', {reason: order.cancelReason})}
        />
      )}
      {status === 'photo_pending' && photoBy && photoBy !== driverId && (
        <Notice
          tone="warning"
          icon="account-switch"
          title={t('deliveries.photo.wasReassigned', {name: driver})}
          detail={t('deliveries.photo.wasReassignedText')}
        />
      )}
      {photoId && <Photo id={photoId} label={t('photos.photo')} />}
      {status === 'photo_pending' && order?.status !== 'cancelled' && (
        <Text variant="detail" align="center">
          {t('approvals.photoDecides')}
        </Text>
      )}
      {order && <SignedFor order={order} delivery={delivery} />}
    </DecisionPage>
  );
}
