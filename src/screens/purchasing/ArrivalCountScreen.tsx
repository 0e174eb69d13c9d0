import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../../components';
import {withEverything} from '../../features/count';
import {useIsOnline, useName} from '../../features/hooks';
import {useGo} from '../../navigation/useGo';
import {CountFooter} from '../shared/counting/CountFooter';
import {CountingView} from '../shared/counting/CountingView';
import {StartOverSheet} from '../shared/counting/StartOverSheet';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ArrivalLineSheet} from './ArrivalLineSheet';
import type {Truck} from './truck';
import {useArrival} from './useArrival';

export function ArrivalCountScreen(truck: Truck): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const isOnline = useIsOnline();
  const {draft, order, expected, name, supplier} = useArrival(truck);
  const warehouse = useName('warehouses', (order ?? truck).warehouseId);
  const [isStartingOver, setStartingOver] = useState(false);

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={name}
          subtitle={isOnline ? `${supplier} · ${warehouse}` : t('counting.offline')}
          status={isOnline ? undefined : 'warning'}
          menu={[
            !!order && {
              icon: 'check-all',
              label: t('purchasing.everythingArrived'),
              onPress: () => draft.update(count => withEverything(count, expected)),
            },
            !!order && {
              icon: 'file-document-outline',
              label: t('purchasing.orderDetails'),
              detail: t('purchasing.orderDetailsText'),
              onPress: () => go.instead('PurchaseOrder', {id: order.id}),
            },
            {
              icon: 'restart',
              danger: true,
              label: t('counting.startOver'),
              onPress: () => setStartingOver(true),
            },
          ]}
        />
      }
      footer={
        <CountFooter
          draft={draft}
          expected={expected}
          fillLabel={order && t('purchasing.everythingArrived')}
          next={{label: t('counting.review'), onPress: () => go.to('ArrivalReview', truck)}}
        />
      }>
      <CountingView
        draft={draft}
        expected={expected}
        unlisted={order ? 'ask' : 'add'}
        isPaused={isStartingOver}
        renderSheet={(line, close) => (
          <ArrivalLineSheet draft={draft} line={line} onClose={close} />
        )}
      />
      {isStartingOver && <StartOverSheet draft={draft} onClose={() => setStartingOver(false)} />}
    </Page>
  );
}
