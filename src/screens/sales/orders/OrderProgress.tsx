import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, SectionTitle, Timeline, type TimelineEvent} from '../../../components';
import {useName} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {orderTones} from './orderTones';

export function OrderProgress({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useFormat();
  const {status, finishedAt, cancelReason} = order;
  const seller = useName('members', order.createdBy);
  const driver = useName('members', order.driverId);

  const events: TimelineEvent[] = [
    {icon: 'pencil', title: t('orders.taken'), detail: `${dateTime(order.createdAt)} · ${seller}`},
  ];
  if (driver && order.mode === 'normal') {
    events.push({icon: 'truck', title: t('deliveries.givenTo', {name: driver})});
  }
  if (finishedAt) {
    events.push({
      icon: status === 'signed' ? 'check' : 'close',
      tone: orderTones[status],
      title: t(`orders.statuses.${status}`),
      detail: [dateTime(finishedAt), cancelReason].filter(Boolean).join(' · '),
    });
  }
  return (
    <>
      <SectionTitle title={t('shell.history')} />
      <Card>
        <Timeline events={events} />
      </Card>
    </>
  );
}
