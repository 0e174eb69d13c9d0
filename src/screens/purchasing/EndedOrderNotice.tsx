import {standingOf, type PurchaseOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, ButtonRow, Notice} from '../../components';
import {useSend} from '../../hooks/useSend';

type Props = {order: PurchaseOrder; onDrop(): void};

/** The ways on for a count whose order was closed or cancelled meanwhile. */
export function EndedOrderNotice({order, onDrop}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  return (
    <Notice
      tone="bad"
      title={t(`purchasing.orderIs.${standingOf(order)}`)}
      detail={t('purchasing.endedText')}>
      <ButtonRow>
        <Button
          compact
          variant="soft"
          label={t('purchasing.receiveWithoutOrder')}
          onPress={onDrop}
        />
        <Button
          compact
          label={t('purchasing.reopenOrder')}
          onPress={() => send('purchaseOrderReopen', {id: newId(), purchaseOrderId: order.id})}
        />
      </ButtonRow>
    </Notice>
  );
}
