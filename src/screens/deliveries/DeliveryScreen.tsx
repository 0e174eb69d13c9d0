import {isActive, isToHandOver} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {
  Button,
  Footer,
  ListRow,
  Page,
  ReasonSheet,
  ResultHead,
  RowGroup,
  SectionTitle,
} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useName, useRole, useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ContactRow} from '../customers/ContactRow';
import {hasPlace, PlaceRow} from '../customers/PlaceRow';
import {useOrderShare} from '../sales/orders/useOrderShare';
import {Photo} from '../shared/photos/Photo';
import {ScreenHeader} from '../shared/ScreenHeader';
import {DeliveryNotice} from './DeliveryNotice';
import {DriverFooter} from './DriverFooter';
import {EmptiesOffer} from './EmptiesOffer';
import {Goods} from './Goods';
import {LastSeenRow} from './location/LastSeenRow';
import {LocationAccess} from './location/LocationAccess';
import {OutgoingRow} from './OutgoingRow';
import {NotTakenSheet} from './signOff/NotTakenSheet';
import {useAsTaken} from './useAsTaken';
import {WarehouseFooter} from './WarehouseFooter';
import {WithDelivery, type DeliveryProps} from './WithDelivery';

function DeliveryPage(props: DeliveryProps): ReactElement {
  const {delivery, order} = props;
  const {id, status, signedAt} = delivery;
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const format = useFormat();
  const role = useRole();
  const share = useOrderShare(order);
  const asTaken = useAsTaken(order, delivery);
  const isDriver = role === 'driver';
  const store = useRow('customers', delivery.customerId);
  const driver = useName('members', delivery.driverId);
  const [isReportingFailure, setReportingFailure] = useState(false);
  const [isTakingLess, setTakingLess] = useState(false);
  const photoId = delivery.rejectReason ? null : delivery.photoId;

  async function reportFailure(reason: string): Promise<void> {
    if (await send('deliveryFailure', {id: newId(), deliveryId: id, reason}))
      setReportingFailure(false);
  }

  function footer(): ReactElement {
    if (isDriver && order.status !== 'cancelled') return <DriverFooter {...props} />;
    if (isToHandOver(delivery)) return <WarehouseFooter order={order} />;
    return (
      <Footer>
        {status === 'photo_pending' && role === 'manager' ? (
          <Button
            label={t('approvals.decide')}
            onPress={() => go.to('Approval', {kind: 'deliveries', id})}
          />
        ) : (
          <Button label={t('kit.done')} onPress={go.back} />
        )}
      </Footer>
    );
  }

  return (
    <Page
      {...useSyncNow()}
      header={
        <ScreenHeader
          title={t('deliveries.delivery')}
          subtitle={order.number ?? t('sync.waitingToSend')}
          actions={[{icon: 'share-variant', label: t('shell.share'), onPress: share}]}
          menu={[
            {
              icon: 'receipt-text',
              label: t('deliveries.openOrder'),
              onPress: () => go.to('Order', {id}),
            },
            role !== 'keeper' && {
              icon: 'store',
              label: t('deliveries.openCustomer'),
              onPress: () => go.to('Customer', {id: delivery.customerId}),
            },
          ]}
        />
      }
      footer={footer()}>
      {signedAt && (
        <ResultHead
          title={t('deliveries.signed')}
          detail={`${t(photoId ? 'deliveries.photo.byPhoto' : 'deliveries.code.byCode')} · ${format.dateTime(signedAt)}`}
        />
      )}
      <DeliveryNotice {...props} />
      {isDriver && (status === 'signed' || status === 'photo_pending') && (
        <EmptiesOffer customerId={delivery.customerId} />
      )}
      <RowGroup>
        <OutgoingRow order={asTaken} delivery={delivery} />
        {store && <ContactRow customer={store} />}
        {store && hasPlace(store) && <PlaceRow place={store} />}
        {!isDriver && (
          <ListRow icon="truck" tone="quiet" title={driver} detail={t('accounts.roles.driver')} />
        )}
        {role === 'manager' && <LastSeenRow deliveryId={id} />}
      </RowGroup>
      {isDriver && isActive(delivery) && <LocationAccess />}
      <Goods {...props} />
      {isDriver && isToHandOver(delivery) && (
        <Button
          variant="soft"
          icon="package-variant-minus"
          label={t('deliveries.less.open')}
          onPress={() => setTakingLess(true)}
        />
      )}
      {photoId && (
        <>
          <SectionTitle title={t('deliveries.photoSignOff')} />
          <Photo id={photoId} label={t('deliveries.photoSignOff')} />
        </>
      )}
      {isDriver && isActive(delivery) && (
        <Button
          variant="soft"
          icon="truck-remove"
          label={t('deliveries.failure.report')}
          onPress={() => setReportingFailure(true)}
        />
      )}
      {isTakingLess && <NotTakenSheet order={order} onClose={() => setTakingLess(false)} />}
      {isReportingFailure && (
        <ReasonSheet
          title={t('deliveries.failure.report')}
          text={t('deliveries.failure.text')}
          confirmLabel={t('deliveries.failure.confirm')}
          onConfirm={reportFailure}
          onClose={() => setReportingFailure(false)}
        />
      )}
    </Page>
  );
}

export function DeliveryScreen({id}: {id: string}): ReactElement {
  return <WithDelivery id={id} page={DeliveryPage} />;
}
