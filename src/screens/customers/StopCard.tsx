import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, IconButton, ListRow, Row} from '../../components';
import {useCall} from '../../hooks/useCall';
import {useGo} from '../../hooks/useGo';
import type {Stop} from '../../hooks/useTodaysRoute';
import {useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {statusTones} from './statusTones';
import {StopNumber} from './StopNumber';
import {useDebtText} from './useDebtText';
import {VisitButton} from './VisitButton';

/** What came of a stop or, before the visit, what is worth knowing at the door. */
function useStopText({id, status, orderedCents, collectedCents, emptiesBack}: Stop): string {
  const {t} = useTranslation();
  const format = useFormat();
  const debt = useDebtText(id);
  const lastOrder = useRow('customerPurchases', id)?.lastOrder;
  const takings = [
    orderedCents > 0 && t('customers.orderOf', {amount: format.money(orderedCents)}),
    collectedCents > 0 && t('customers.paid', {amount: format.money(collectedCents)}),
    emptiesBack > 0 && t('customers.emptiesBack', {count: emptiesBack}),
  ]
    .filter(Boolean)
    .join(' · ');

  if (status === 'pending') return t('customers.waitingForApproval');
  if (status === 'rejected') return t('customers.needsCorrecting');
  if (takings) return takings.charAt(0).toUpperCase() + takings.slice(1);
  if (status === 'done') return t('customers.noOrder');
  if (status !== 'toVisit' || !lastOrder) return debt;
  return t('customers.lastOrder', {day: format.day(format.dayOf(lastOrder.at))});
}

export function StopCard({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const call = useCall();
  const {id, number, status, customer} = stop;
  const tone = statusTones[status];
  return (
    <Card tone={status === 'open' ? tone : undefined}>
      <ListRow
        leading={<StopNumber number={number} tone={tone} />}
        title={customer.name}
        detail={useStopText(stop)}
        trailing={<Badge tone={tone} label={t(`customers.statuses.${status}`)} />}
        onPress={() => go.to('Customer', {id})}
      />
      {(status === 'next' || status === 'open') && (
        <Row>
          <VisitButton customerId={id} />
          {!!customer.phone && (
            <IconButton
              variant="soft"
              icon="phone"
              label={t('customers.callStore', {name: customer.name})}
              onPress={() => call(customer.phone)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
