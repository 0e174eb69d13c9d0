import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import type {Truck} from '../../params/purchasing';
import {CountingPage} from '../shared/counting/CountingPage';
import {ArrivalLineSheet} from './ArrivalLineSheet';
import {useArrival} from './useArrival';
import {useDock} from './useDock';
import {useRefusedWork} from './useRefusedWork';

export function ArrivalCountScreen(truck: Truck): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {draft, order, expected, name, supplier, warehouseId} = useArrival(truck);
  const dock = useDock({...truck, warehouseId}, draft);
  const needsFixing = useRefusedWork(order?.id ?? '').length > 0 && !truck.refused;
  const hasTurnedAway = useDraftValue(draft, count => count.turnedAway.length > 0);
  const warehouse = useName('warehouses', warehouseId);

  return (
    <CountingPage
      title={name}
      subtitle={`${supplier} · ${warehouse}`}
      draft={draft}
      expected={expected}
      unlisted={order ? 'ask' : 'add'}
      dock={dock}
      notice={
        order &&
        needsFixing && (
          <Notice
            tone="bad"
            title={t('purchasing.workRefused')}
            onPress={() => go.instead('PurchaseOrder', {id: order.id})}
          />
        )
      }
      mayBeEmpty={hasTurnedAway}
      fillLabel={order && t('purchasing.everythingArrived')}
      next={{label: t('counting.review'), onPress: () => go.to('ArrivalReview', truck)}}
      menuAction={
        order && {
          icon: 'file-document-outline',
          label: t('purchasing.orderDetails'),
          detail: t('purchasing.orderDetailsText'),
          onPress: () => go.instead('PurchaseOrder', {id: order.id}),
        }
      }
      renderSheet={(line, close) => <ArrivalLineSheet draft={draft} line={line} onClose={close} />}
    />
  );
}
