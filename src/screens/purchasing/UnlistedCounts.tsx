import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Notice} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useGo} from '../../hooks/useGo';
import {useAppSelector} from '../../hooks/workspace';
import type {Truck} from '../../params/purchasing';
import {arrivalKeyOf, selectTrucksInHand} from './arrivalDraft';
import {useArrival} from './useArrival';

function CountNotice({truck}: {truck: Truck}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {name, supplier} = useArrival(truck);
  return (
    <Notice
      icon="barcode-scan"
      title={t('stock.counts.goOn')}
      detail={`${supplier} · ${name}`}
      onPress={() => go.to('ArrivalCount', truck)}
    />
  );
}

/** Leads back to the counts that no awaited order does: they have none, it has ended, or they enter a receipt again. */
export function UnlistedCounts(): ReactElement {
  const awaited = useAppSelector(selectAwaitedOrders);
  const trucks = useAppSelector(selectTrucksInHand, shallowEqual).filter(
    truck => truck.replacesId || !awaited.some(order => order.id === truck.purchaseOrderId),
  );
  return (
    <>
      {trucks.map(truck => (
        <CountNotice key={arrivalKeyOf(truck)} truck={truck} />
      ))}
    </>
  );
}
