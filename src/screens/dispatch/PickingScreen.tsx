import type {Order} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../../components';
import {blankCount, lineOf} from '../../features/count';
import {useDraft} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {DeliveryScreen} from '../deliveries/DeliveryScreen';
import {DriverSheet} from '../deliveries/DriverSheet';
import {CancelOrderSheet} from '../sales/orders/CancelOrderSheet';
import {CountFooter} from '../shared/counting/CountFooter';
import {CountingView} from '../shared/counting/CountingView';
import {StartOverSheet} from '../shared/counting/StartOverSheet';
import {useFill} from '../shared/counting/useFill';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {MismatchSheet, type Mismatch} from './MismatchSheet';
import {PickLineSheet} from './PickLineSheet';

function PickingPage({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const draft = useDraft(`picking/${order.id}`, blankCount);
  const store = useName('customers', order.customerId);
  const warehouse = useName('warehouses', order.warehouseId);
  const [sheet, setSheet] = useState<'driver' | 'mismatch' | 'cancel' | 'startOver' | null>(null);
  const close = (): void => setSheet(null);
  const expected = useMemo(
    () => order.lines.map(({productId, qty}) => ({productId, qtyExpected: qty})),
    [order.lines],
  );
  const fill = useFill(draft, expected);

  const picked = (): Mismatch[] =>
    expected.map(line => ({...line, qty: lineOf(draft.get(), line.productId).qty}));
  const mismatches = (): Mismatch[] => picked().filter(line => line.qty !== line.qtyExpected);

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={order.number ?? t('deliveries.dispatch')}
          subtitle={`${store} · ${warehouse}`}
          menu={[
            {
              icon: 'check-all',
              label: t('deliveries.picking.everything'),
              onPress: fill.start,
            },
            {icon: 'restart', label: t('counting.startOver'), onPress: () => setSheet('startOver')},
            {
              icon: 'cancel',
              danger: true,
              label: t('orders.cancel'),
              onPress: () => setSheet('cancel'),
            },
          ]}
        />
      }
      footer={
        <CountFooter
          draft={draft}
          expected={expected}
          fillLabel={t('deliveries.picking.everything')}
          next={{
            label: t('deliveries.picking.assign'),
            onPress: () => setSheet(mismatches().length > 0 ? 'mismatch' : 'driver'),
          }}
        />
      }>
      <CountingView
        draft={draft}
        expected={expected}
        unlisted="refuse"
        renderSheet={(line, closeLine) => (
          <PickLineSheet draft={draft} line={line} onClose={closeLine} />
        )}
      />
      {fill.sheet}
      {sheet === 'driver' && (
        <DriverSheet
          loads={[{order, picked: picked()}]}
          draft={draft}
          onSent={go.back}
          onClose={close}
        />
      )}
      {sheet === 'mismatch' && (
        <MismatchSheet
          lines={mismatches()}
          onSendShort={picked().some(line => line.qty > 0) ? (): void => setSheet('driver') : null}
          giveUp={{label: t('deliveries.cancelOrder'), onPress: () => setSheet('cancel')}}
          onClose={close}
        />
      )}
      {sheet === 'cancel' && <CancelOrderSheet orderId={order.id} draft={draft} onClose={close} />}
      {sheet === 'startOver' && <StartOverSheet draft={draft} onClose={close} />}
    </Page>
  );
}

/** Someone else may dispatch or cancel the order while it is being picked. */
export function PickingScreen({orderId}: {orderId: string}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <WithRecord table="orders" id={orderId}>
      {order => {
        if (order.status === 'submitted') return <PickingPage order={order} />;
        if (order.status !== 'cancelled') return <DeliveryScreen id={orderId} />;
        return (
          <Page header={<ScreenHeader title={order.number ?? t('deliveries.dispatch')} />}>
            <EmptyState
              icon="cancel"
              tone="quiet"
              title={t('deliveries.cancelled')}
              text={t('deliveries.picking.putBack')}
              action={{label: t('kit.done'), onPress: go.back}}
            />
          </Page>
        );
      }}
    </WithRecord>
  );
}
