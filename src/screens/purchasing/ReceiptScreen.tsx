import {isEnded, returnableOf, type Receipt} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Card, KeyValue, Notice, Page, ReasonSheet} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useRecord} from '../../hooks/useRecord';
import {useSend} from '../../hooks/useSend';
import {useUsesEmpties} from '../../hooks/useUses';
import {useName} from '../../hooks/workspace';
import type {Problem} from '../../services/problems';
import {PackagingCorrectionSheet} from '../empties/PackagingCorrectionSheet';
import {ReceiptExchange} from '../empties/ReceiptExchange';
import {Photo} from '../shared/photos/Photo';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ShareFooter} from '../shared/ShareFooter';
import {WithRecord} from '../shared/WithRecord';
import {CorrectionSheet} from './CorrectionSheet';
import {ReceiptHead} from './ReceiptHead';
import {ReceiptSequel} from './ReceiptSequel';
import {ReceiptValue} from './ReceiptValue';
import {ReceivedLines} from './ReceivedLines';
import {RefusedWork} from './RefusedWork';
import {ShortLines} from './ShortLines';
import {TurnedAwayCodes} from './TurnedAwayCodes';
import {useReceiptNote} from './useReceiptNote';

function ReceiptPage({
  receipt,
  isJustPosted,
}: {
  receipt: Receipt;
  isJustPosted: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const usesEmpties = useUsesEmpties();
  const textOf = useProblemText();
  const {id: receiptId, purchaseOrderId, supplierId, warehouseId, lines, reversalId} = receipt;
  const order = useRecord('purchaseOrders', purchaseOrderId).row;
  const supplier = useName('suppliers', supplierId);
  const keeper = useName('members', receipt.createdBy);
  const shareNote = useReceiptNote(receipt, order);
  const [sheet, setSheet] = useState<'correct' | 'packaging' | 'reverse' | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function reverse(reason: string): Promise<void> {
    setProblem(null);
    await send('receiptReversal', {id: newId(), receiptId, reason}, {onProblem: setProblem});
    setSheet(null);
  }

  // Stock before and after makes sense only for a receipt that nothing has followed.
  const isUntouched = receipt.finishedAt === receipt.createdAt;
  const becomesDue = order && (!isEnded(order) || order.closingReceiptId === receiptId);

  return (
    <Page
      header={
        <ScreenHeader
          leading={isJustPosted ? 'close' : 'back'}
          title={t('purchasing.goodsReceived')}
          subtitle={[order?.number, supplier].filter(Boolean).join(' · ')}
          menu={[
            !!order && {
              icon: 'file-document-outline',
              label: t('purchasing.orderDetails'),
              onPress: () => go.to('PurchaseOrder', {id: order.id}),
            },
            !reversalId &&
              lines.some(line => returnableOf(line) > 0) && {
                icon: 'keyboard-return',
                label: t('purchasing.returnGoods'),
                onPress: () =>
                  go.to('PurchaseReturnForm', {initial: {receiptId, supplierId, warehouseId}}),
              },
            !reversalId &&
              lines.length > 0 && {
                icon: 'pencil',
                label: t('purchasing.correctLine'),
                onPress: () => setSheet('correct'),
              },
            !reversalId &&
              usesEmpties && {
                icon: 'recycle',
                label: t('empties.correct'),
                onPress: () => setSheet('packaging'),
              },
            !reversalId &&
              lines.every(line => line.qtyReturned === 0) && {
                icon: 'undo-variant',
                danger: true,
                label: t('purchasing.reverseReceipt'),
                onPress: () => setSheet('reverse'),
              },
          ]}
        />
      }
      footer={<ShareFooter label={t('purchasing.shareNote')} onShare={shareNote} />}>
      {problem && <Notice tone="bad" {...textOf(problem)} />}
      <RefusedWork recordId={receiptId} />
      <ReceiptHead receipt={receipt} order={order} />
      {reversalId && !receipt.replacementId && (
        <Button
          variant="soft"
          icon="restore"
          label={t('purchasing.enterAgain')}
          onPress={() =>
            go.instead('ArrivalCount', {
              purchaseOrderId,
              supplierId,
              warehouseId,
              replacesId: receiptId,
            })
          }
        />
      )}
      {/* The server's stock comes with the number, and may hold a colleague's receipt too. */}
      <ReceivedLines
        key={receipt.number}
        receipt={receipt}
        showsStock={isJustPosted && isUntouched}
      />
      <ShortLines lines={lines} />
      <TurnedAwayCodes codes={receipt.turnedAway} />
      <ReceiptExchange receipt={receipt} />
      <ReceiptValue receipt={receipt} />
      <ReceiptSequel receipt={receipt} />
      <Card>
        <KeyValue label={t('purchasing.receivedBy')} value={keeper} />
        {!!receipt.deliveryNote && (
          <KeyValue label={t('purchasing.deliveryNote')} value={receipt.deliveryNote} />
        )}
      </Card>
      {receipt.photoId && <Photo id={receipt.photoId} label={t('purchasing.notePhoto')} />}
      {sheet === 'correct' && (
        <CorrectionSheet receipt={receipt} order={order} onClose={() => setSheet(null)} />
      )}
      {sheet === 'packaging' && (
        <PackagingCorrectionSheet receipt={receipt} onClose={() => setSheet(null)} />
      )}
      {sheet === 'reverse' && (
        <ReasonSheet
          danger
          title={t('purchasing.reverseReceipt')}
          text={t(becomesDue ? 'purchasing.reverseText' : 'purchasing.reverseNoOrderText')}
          confirmLabel={t('purchasing.reverse')}
          onConfirm={reverse}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}

export function ReceiptScreen({
  id,
  isJustPosted = false,
}: {
  id: string;
  isJustPosted?: boolean;
}): ReactElement {
  return (
    <WithRecord table="receipts" id={id}>
      {receipt => <ReceiptPage receipt={receipt} isJustPosted={isJustPosted} />}
    </WithRecord>
  );
}
