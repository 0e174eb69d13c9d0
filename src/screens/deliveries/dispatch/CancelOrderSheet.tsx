import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {ReasonSheet, showDone} from '../../../components';
import {useSend, type SendOptions} from '../../../features/useSend';
import {useGo} from '../../../navigation/useGo';

type Props = Pick<SendOptions, 'draft'> & {orderId: string; onClose(): void};

/** Cancels the order, and then leaves the screen. */
export function CancelOrderSheet({orderId, draft, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();

  async function cancel(reason: string): Promise<void> {
    if (!(await send('orderCancel', {id: newId(), orderId, reason}, {draft}))) return;
    onClose();
    showDone(t('deliveries.cancelled'));
    go.back();
  }

  return (
    <ReasonSheet
      danger
      title={t('orders.cancel')}
      text={t('orders.cancelText')}
      confirmLabel={t('orders.confirmCancel')}
      onConfirm={cancel}
      onClose={onClose}
    />
  );
}
