import {isAwaited, isEnded, orderedCostOf, type PurchaseOrder} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  Footer,
  KeyValue,
  List,
  Notice,
  Page,
  SectionTitle,
} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {OrderLineCard} from './OrderLineCard';
import {OrderTimeline} from './OrderTimeline';
import {PurchaseOrderCard} from './PurchaseOrderCard';
import {RefusedWork} from './RefusedWork';
import {truckOf} from './truck';
import {useOrderNote} from './useOrderNote';
import {useRefusedWork} from './useRefusedWork';

const endings = {
  cancel: {
    entity: 'purchaseOrderCancel',
    label: 'purchasing.cancelOrder',
    text: 'purchasing.cancelOrderText',
  },
  close: {
    entity: 'purchaseOrderClose',
    label: 'purchasing.closeOrder',
    text: 'purchasing.closeOrderText',
  },
} as const;

function PurchaseOrderPage({
  order,
  isJustSaved,
}: {
  order: PurchaseOrder;
  isJustSaved: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const format = useFormat();
  const totalCents = orderedCostOf(order.lines);
  const shareOrder = useOrderNote(order);
  const hasRefusedReceipt = useRefusedWork(order.id).some(item => item.entity === 'receipt');
  const warehouse = useName('warehouses', order.warehouseId);
  const [isEnding, setEnding] = useState(false);
  const ending = order.status === 'open' ? endings.cancel : endings.close;

  async function end(): Promise<void> {
    await send(ending.entity, {id: newId(), purchaseOrderId: order.id});
    setEnding(false);
  }

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          leading={isJustSaved ? 'close' : 'back'}
          title={t('purchasing.purchaseOrder')}
          subtitle={`${order.number ?? t('sync.waitingToSend')} · ${warehouse}`}
          menu={[
            !isEnded(order) && {
              icon: 'pencil',
              label: t('purchasing.editOrder'),
              onPress: () => go.to('PurchaseOrderForm', {initial: {id: order.id}}),
            },
            isAwaited(order) && {
              icon: 'lock',
              danger: true,
              label: t(ending.label),
              onPress: () => setEnding(true),
            },
          ]}
        />
      }
      footer={
        <Footer reason={hasRefusedReceipt ? t('purchasing.fixReceiptFirst') : null}>
          <Button
            variant="soft"
            icon="share-variant"
            label={t('shell.share')}
            onPress={shareOrder}
          />
          {isJustSaved && !isEnded(order) && <Button label={t('kit.done')} onPress={go.back} />}
          {!isJustSaved && isAwaited(order) && (
            <Button
              icon="barcode-scan"
              label={t('purchasing.receive')}
              disabled={hasRefusedReceipt}
              onPress={() => go.to('ArrivalCount', truckOf(order))}
            />
          )}
          {isEnded(order) && (
            <Button
              label={t('purchasing.reopenOrder')}
              onPress={() => send('purchaseOrderReopen', {id: newId(), purchaseOrderId: order.id})}
            />
          )}
        </Footer>
      }>
      <List
        {...useSyncNow()}
        header={
          <Column>
            <RefusedWork recordId={order.id} />
            {isJustSaved && !isEnded(order) && (
              <Notice
                tone="good"
                title={t('buying.orderSaved')}
                detail={t('buying.orderSavedText')}
              />
            )}
            <PurchaseOrderCard order={order} />
            {totalCents > 0 && (
              <Card>
                <KeyValue label={t('buying.total')} value={format.money(totalCents)} />
              </Card>
            )}
            {!!order.note && (
              <Notice
                tone="quiet"
                icon="note-text-outline"
                title={t('purchasing.noteForSupplier')}
                detail={order.note}
              />
            )}
            <SectionTitle title={t('catalogue.products')} />
          </Column>
        }
        data={order.lines}
        keyExtractor={line => line.productId}
        renderItem={line => <OrderLineCard line={line} isAwaited={isAwaited(order)} />}
        footer={<OrderTimeline order={order} />}
      />
      {isEnding && (
        <ConfirmSheet
          danger
          title={t(ending.label)}
          text={t(ending.text)}
          confirmLabel={t(ending.label)}
          cancelLabel={t('purchasing.keepOpen')}
          onConfirm={end}
          onClose={() => setEnding(false)}
        />
      )}
    </Page>
  );
}

export function PurchaseOrderScreen({
  id,
  isJustSaved = false,
}: {
  id: string;
  isJustSaved?: boolean;
}): ReactElement {
  return (
    <WithRecord table="purchaseOrders" id={id}>
      {order => <PurchaseOrderPage order={order} isJustSaved={isJustSaved} />}
    </WithRecord>
  );
}
