import {warehouseRoles, type Order} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, List, Page} from '../../../components';
import {useSyncNow} from '../../../hooks/useSyncNow';
import {useMay, useRole, useWorkspace} from '../../../hooks/workspace';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {useAccountActions} from '../useAccountActions';
import {CancelOrderSheet} from './CancelOrderSheet';
import {DueLine} from './DueLine';
import {OrderHead} from './OrderHead';
import {OrderPayments} from './OrderPayments';
import {OrderProgress} from './OrderProgress';
import {SoldLineRow} from './SoldLineRow';
import {TakenOffNotice} from './TakenOffNotice';
import {TotalsCard} from './TotalsCard';
import {useDueOn} from './useDueOn';
import {useOrderShare} from './useOrderShare';
import {useOrderSteps} from './useOrderSteps';

function OrderPage({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const share = useOrderShare(order);
  const {next, others} = useOrderSteps(order);
  const accountActions = useAccountActions(order.customerId, order.number);
  const dueCents = useDueOn(order);
  const seesPayments = useMay('payment');
  const isOwn = order.createdBy === useWorkspace().userId;
  const mayCancel = (warehouseRoles.includes(useRole()) || isOwn) && !order.finishedAt;
  const [isCancelling, setCancelling] = useState(false);

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={t(order.mode === 'van' ? 'orders.vanSale' : 'orders.order')}
          subtitle={order.number ?? t('sync.waitingToSend')}
          menu={[
            ...others,
            ...(order.finishedAt ? accountActions : []),
            mayCancel && {
              icon: 'cancel',
              danger: true,
              label: t('orders.cancel'),
              onPress: () => setCancelling(true),
            },
          ]}
        />
      }
      footer={
        <Footer>
          <Button variant="soft" icon="share-variant" label={t('shell.share')} onPress={share} />
          <Button label={next.label} onPress={next.onPress} />
        </Footer>
      }>
      <List
        {...useSyncNow()}
        header={<OrderHead order={order} />}
        data={order.lines}
        keyExtractor={line => line.productId}
        renderItem={line => <SoldLineRow line={line} />}
        footer={
          <>
            <TakenOffNotice order={order} />
            <TotalsCard totals={order}>
              {order.status !== 'cancelled' && <DueLine order={order} dueCents={dueCents} />}
            </TotalsCard>
            {seesPayments && <OrderPayments order={order} />}
            <OrderProgress order={order} />
          </>
        }
      />
      {isCancelling && <CancelOrderSheet orderId={order.id} onClose={() => setCancelling(false)} />}
    </Page>
  );
}

export function OrderScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="orders" id={id}>
      {order => <OrderPage order={order} />}
    </WithRecord>
  );
}
