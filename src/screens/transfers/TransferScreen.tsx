import {lostInTransit, type Transfer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Footer,
  Notice,
  Page,
  SectionTitle,
  Timeline,
  type TimelineEvent,
} from '../../components';
import {selectUnsent} from '../../features/outboxSelectors';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {TransferCard} from './TransferCard';

type PageProps = {transfer: Transfer; isJustSent: boolean};

function TransferPage({transfer, isJustSent}: PageProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id: transferId, finishedAt, lossReason} = transfer;
  const sender = useName('members', transfer.createdBy);
  const receiver = useName('members', transfer.receivedBy);
  // "Receive" would lie where the sender's thumb has just pressed "Send".
  const offersReceiving = transfer.status === 'sent' && !isJustSent;
  const isUnsent = useAppSelector(state =>
    selectUnsent(state).some(
      ({payload}) => ('transferId' in payload ? payload.transferId : payload.id) === transferId,
    ),
  );

  const events: TimelineEvent[] = [
    {
      icon: 'tray-arrow-up',
      title: t('transfers.sentBy', {name: sender}),
      detail: format.dateTime(transfer.createdAt),
    },
    finishedAt
      ? {
          icon: 'check',
          tone: 'good',
          title: t('transfers.receivedBy', {name: receiver}),
          detail: format.dateTime(finishedAt),
        }
      : {
          icon: 'truck-fast',
          tone: 'quiet',
          title: t('transfers.notReceived'),
          detail: t('transfers.notReceivedText'),
        },
  ];

  return (
    <Page
      header={<ScreenHeader title={t('transfers.transfer')} />}
      footer={
        <Footer>
          <Button
            variant={offersReceiving ? 'soft' : 'primary'}
            label={t('kit.done')}
            onPress={go.back}
          />
          {offersReceiving && (
            <Button
              icon="barcode-scan"
              label={t('transfers.receive')}
              onPress={() => go.instead('TransferCount', {transferId})}
            />
          )}
        </Footer>
      }>
      <TransferCard transfer={transfer} />
      {isUnsent && <Notice icon="cloud-upload" title={t('sync.goesWithSignal')} />}
      {lossReason !== null && (
        <Notice
          tone="bad"
          title={t('transfers.lostOnTheWay', {count: lostInTransit(transfer)})}
          detail={lossReason}
        />
      )}
      <SectionTitle title={t('stock.goods')} />
      <ComparedLines
        lines={transfer.lines.map(line => ({
          ...line,
          qty: line.qtyReceived,
          qtyExpected: line.qty,
        }))}
      />
      <SectionTitle title={t('shell.history')} />
      <Card>
        <Timeline events={events} />
      </Card>
    </Page>
  );
}

export function TransferScreen({
  id,
  isJustSent = false,
}: {
  id: string;
  isJustSent?: boolean;
}): ReactElement {
  return (
    <WithRecord table="transfers" id={id}>
      {transfer => <TransferPage transfer={transfer} isJustSent={isJustSent} />}
    </WithRecord>
  );
}
