import {isLocked, isStranded} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useName, useRole, useRow} from '../../hooks/workspace';
import type {DeliveryProps} from './WithDelivery';

/** What keeps a delivery from being signed, and what happens next. */
export function DeliveryNotice({delivery, order}: DeliveryProps): ReactElement | null {
  const {t} = useTranslation();
  const isDriver = useRole() === 'driver';
  const {status, failureReason, rejectReason} = delivery;
  const approver = useName('members', delivery.approverId);
  const driver = useRow('members', delivery.driverId);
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
  if (isStranded(delivery, driver)) {
    return (
      <Notice
        tone="bad"
        icon="account-off"
        title={t('deliveries.stranded.title', {name: driver?.name})}
        detail={t(`deliveries.stranded.next.${order.mode}`)}
      />
    );
  }
  if (isLocked(delivery)) {
    return (
      <Notice
        tone="bad"
        icon="lock"
        title={t('deliveries.code.locked')}
        detail={isDriver ? t('deliveries.code.voidText') : null}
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
