import type {Transfer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Timeline, type TimelineEvent} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function TransferHistory({transfer}: {transfer: Transfer}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, cancellation, finishedAt} = transfer;
  const sender = useName('members', transfer.createdBy);
  const canceller = useName('members', cancellation?.by);
  const receiver = useName('members', transfer.receivedBy);

  const events: TimelineEvent[] = [
    {
      icon: 'tray-arrow-up',
      title: t('transfers.sentBy', {name: sender}),
      detail: format.dateTime(transfer.createdAt),
    },
  ];
  if (cancellation) {
    events.push({
      icon: 'cancel',
      tone: 'bad',
      title: t('transfers.cancelledBy', {name: canceller}),
      detail: `${format.dateTime(cancellation.at)} · ${cancellation.reason}`,
    });
  }
  if (status === 'received' && finishedAt) {
    events.push({
      icon: 'check',
      tone: 'good',
      title: t('transfers.receivedBy', {name: receiver}),
      detail: format.dateTime(finishedAt),
    });
  }
  if (status === 'sent') {
    events.push({
      icon: 'truck-fast',
      tone: 'quiet',
      title: t('transfers.notReceived'),
      detail: t('transfers.notReceivedText'),
    });
  }

  return (
    <Card>
      <Timeline events={events} />
    </Card>
  );
}
