import {lostGoodsOf, type Transfer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page, SectionTitle} from '../../components';
import {selectUnsent} from '../../features/outboxSelectors';
import {useGo} from '../../hooks/useGo';
import {useAppSelector} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {CancelTransferSheet} from './CancelTransferSheet';
import {TransferCard} from './TransferCard';
import {TransferHistory} from './TransferHistory';

type PageProps = {transfer: Transfer; isJustSent: boolean};

function TransferPage({transfer, isJustSent}: PageProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id: transferId, lossReason} = transfer;
  const lost = useGoodsSummary(lostGoodsOf(transfer)).title;
  const [isCancelling, setCancelling] = useState(false);
  // "Receive" would lie where the sender's thumb has just pressed "Send".
  const offersReceiving = transfer.status === 'sent' && !isJustSent;
  const isUnsent = useAppSelector(state =>
    selectUnsent(state).some(
      ({payload}) => ('transferId' in payload ? payload.transferId : payload.id) === transferId,
    ),
  );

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
        <Notice tone="bad" title={t('transfers.lostOnTheWay', {goods: lost})} detail={lossReason} />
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
      <TransferHistory transfer={transfer} />
      {transfer.status === 'sent' && (
        <Button variant="plain" label={t('transfers.cancel')} onPress={() => setCancelling(true)} />
      )}
      {isCancelling && (
        <CancelTransferSheet transfer={transfer} onClose={() => setCancelling(false)} />
      )}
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
