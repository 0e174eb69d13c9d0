import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useAppSelector} from '../../hooks/workspace';
import {PurchaseOrderCard} from '../purchasing/PurchaseOrderCard';

export function NextAtDock(): ReactElement | null {
  const {t} = useTranslation();
  const next = useAppSelector(selectAwaitedOrders).slice(0, 3);
  if (next.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('home.nextAtDock')} />
      {next.map(order => (
        <PurchaseOrderCard key={order.id} order={order} opens="count" />
      ))}
    </>
  );
}
