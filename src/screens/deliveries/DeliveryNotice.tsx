import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useName, useRole} from '../../hooks/workspace';
import type {DeliveryProps} from './WithDelivery';

/** What keeps a delivery from being signed, and what happens next. */
export function DeliveryNotice({delivery, order}: DeliveryProps): ReactElement | null {
  const {t} = useTranslation();
  const isDriver = useRole() === 'driver';
  const {status, failureReason, rejectReason} = delivery;
  const approver = useName('members', delivery.approverId);
  const place = useName('warehouses', delivery.cameBack?.warehouseId);

  if (status === 'signed') return null;
  if (status === 'cancelled') {
    return (
      <Notice
        tone="quiet"
        icon="cancel"
        title={t('deliveries.cancelled')}
        detail={[order.cancelReason, place && t('deliveries.cameBack', {place})]
          .filter(Boolean)
          .join('\n')}
      />
    );
  }
  if (status === 'photo_pending') {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title={t('deliveries.photo.waiting')}
        detail={t('deliveries.photo.waitingText')}
      />
    );
  }
  if (failureReason) {
    return (
      <Notice
        tone="bad"
        icon="truck-remove"
        title={failureReason}
        detail={t(`deliveries.failure.next.${isDriver ? 'driver' : order.mode}`)}
      />
    );
  }
  if (!rejectReason) return null;
  return (
    <Notice
      tone="bad"
      icon="camera-off"
      title={t('deliveries.photo.rejectedBy', {name: approver})}
      detail={rejectReason}
    />
  );
}
