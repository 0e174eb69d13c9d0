import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, RowGroup, SectionTitle} from '../../components';
import {selectActiveDeliveries} from '../../features/deliveries';
import {useAppSelector, useWorkspace} from '../../hooks/workspace';
import {OpenVisitNotice} from '../customers/OpenVisitNotice';
import {CancelledOnTheRoad} from '../deliveries/CancelledOnTheRoad';
import {DeliveryRow} from '../deliveries/DeliveryRow';
import {VanStat} from '../vans/VanStat';
import {CashStat} from './CashStat';
import {Rejections} from './Rejections';
import {StoreTiles} from './StoreTiles';
import {UnsentNotice} from './UnsentNotice';

const DELIVERIES_SHOWN = 3;

export function DriverHome(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useWorkspace();
  const deliveries = useAppSelector(state => selectActiveDeliveries(state, userId));
  return (
    <>
      <Row even>
        <VanStat />
        <CashStat />
      </Row>
      <UnsentNotice />
      <Rejections />
      <CancelledOnTheRoad />
      <OpenVisitNotice />
      {deliveries.length > 0 && (
        <SectionTitle title={t('home.toDeliver', {count: deliveries.length})} />
      )}
      <RowGroup>
        {deliveries.slice(0, DELIVERIES_SHOWN).map(delivery => (
          <DeliveryRow key={delivery.id} delivery={delivery} />
        ))}
      </RowGroup>
      <StoreTiles />
    </>
  );
}
