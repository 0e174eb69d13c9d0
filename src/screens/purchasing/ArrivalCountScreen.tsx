import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import type {Truck} from '../../params/purchasing';
import {CountingPage} from '../shared/counting/CountingPage';
import {ArrivalLineSheet} from './ArrivalLineSheet';
import {useArrival} from './useArrival';

export function ArrivalCountScreen(truck: Truck): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {draft, order, expected, name, supplier} = useArrival(truck);
  const warehouse = useName('warehouses', (order ?? truck).warehouseId);

  return (
    <CountingPage
      title={name}
      subtitle={`${supplier} · ${warehouse}`}
      draft={draft}
      expected={expected}
      unlisted={order ? 'ask' : 'add'}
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
