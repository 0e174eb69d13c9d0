import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {ReasonSheet} from '../../../components';
import {useSend, type SendOptions} from '../../../hooks/useSend';
import {useName, useRow} from '../../../hooks/workspace';

type Props = Pick<SendOptions, 'draft'> & {orderId: string; onClose(): void};

export function CancelOrderSheet({orderId, draft, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const name = useName('members', useRow('orders', orderId)?.driverId);

  async function cancel(reason: string): Promise<void> {
    if (await send('orderCancel', {id: newId(), orderId, reason}, {draft})) onClose();
  }

  return (
    <ReasonSheet
      danger
      title={t('orders.cancel')}
      text={name ? t('deliveries.cancelOnTheRoad', {name}) : t('orders.cancelText')}
      confirmLabel={t('orders.confirmCancel')}
      onConfirm={cancel}
      onClose={onClose}
    />
  );
}
