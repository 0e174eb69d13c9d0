import {groupBy} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {selectOutgoing, type Outgoing} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useName} from '../../hooks/workspace';
import {DriverSheet} from '../deliveries/DriverSheet';

function OfOneDriver({driverId, held}: {driverId: string; held: Outgoing[]}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const name = useName('members', driverId);
  const [isChoosing, setChoosing] = useState(false);
  const movable = held.filter(({order}) => order.mode === 'normal');
  return (
    <>
      <Notice
        tone="bad"
        icon="account-off"
        title={t('deliveries.stranded.title', {name})}
        detail={t('deliveries.stranded.count', {count: held.length})}
        onPress={
          movable.length > 0 ? undefined : (): void => go.toList('Dispatch', {stage: 'stranded'})
        }>
        {movable.length > 0 && (
          <Button
            compact
            label={t('deliveries.stranded.reassign', {count: movable.length})}
            onPress={() => setChoosing(true)}
          />
        )}
      </Notice>
      {isChoosing && <DriverSheet loads={movable} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** A notice for each former driver who still has deliveries. */
export function StrandedDeliveries(): ReactElement {
  const stranded = useAppSelector(selectOutgoing).filter(({stage}) => stage === 'stranded');
  return (
    <>
      {[...groupBy(stranded, ({order}) => order.driverId ?? '')].map(([driverId, held]) => (
        <OfOneDriver key={driverId} driverId={driverId} held={held} />
      ))}
    </>
  );
}
