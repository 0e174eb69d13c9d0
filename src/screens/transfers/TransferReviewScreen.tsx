import {limits, sumOf} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page, SectionTitle, TextField} from '../../components';
import {comparedLinesOf, withEverything} from '../../features/count';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useSend} from '../../hooks/useSend';
import type {TransferCountParams} from '../../params/stock';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {StraysNotice} from '../shared/StraysNotice';
import {useTransferCount} from './useTransferCount';

export function TransferReviewScreen(params: TransferCountParams): ReactElement {
  const {transferId} = params;
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const textOf = useProblemText();
  const {transfer, way, draft, expected} = useTransferCount(params);
  const count = useDraftValue(draft, whole => whole);
  const [hasTried, setTried] = useState(false);

  const lines = comparedLinesOf(count, expected);
  const {title: units} = useGoodsSummary(lines);
  const over = lines.filter(line => line.qty > line.qtyExpected);
  const missing = lines.map(line => ({...line, qty: Math.max(0, line.qtyExpected - line.qty)}));
  const lost = sumOf(missing, line => line.qty);
  const lostGoods = useGoodsSummary(missing).title;
  const lacksReason = lost > 0 && !count.lossReason.trim();

  function obstacle(): string | null {
    if (transfer?.status === 'received') return t('problems.transferReceived');
    return over.length > 0 ? t('transfers.countTheExtra') : null;
  }

  async function receive(): Promise<void> {
    setTried(lacksReason);
    const receipt = {id: count.id, transferId, lines, lossReason: count.lossReason};
    if (!lacksReason && (await send('transferReceipt', receipt, {draft})))
      go.instead('Transfer', {id: transferId}, 2);
  }

  return (
    <Page
      header={<ScreenHeader title={t('transfers.review')} subtitle={way} />}
      footer={
        <Footer reason={obstacle()}>
          <Button
            icon="check"
            label={t('transfers.receiveUnits', {units})}
            disabled={obstacle() !== null}
            onPress={receive}
          />
        </Footer>
      }>
      <StraysNotice strays={count.strays} onPress={go.back} />
      {over.length > 0 && (
        <Notice
          tone="bad"
          {...textOf({
            code: 'moreThanSent',
            lines: over.map(line => ({...line, sent: line.qtyExpected})),
          })}>
          <Button
            compact
            variant="soft"
            label={t('transfers.takeWhatWasSent')}
            onPress={() => draft.update(before => withEverything(before, over))}
          />
        </Notice>
      )}
      {lost > 0 && (
        <>
          <Notice
            tone="warning"
            title={t('transfers.didNotArrive', {goods: lostGoods})}
            detail={t('transfers.didNotArriveText')}
          />
          <TextField
            label={t('transfers.lossReason')}
            placeholder={t('transfers.lossExample')}
            value={count.lossReason}
            onChange={lossReason => draft.update(before => ({...before, lossReason}))}
            error={hasTried && lacksReason ? t('problems.lossNeedsReason') : null}
            maxLength={limits.noteLength}
          />
        </>
      )}
      {lost === 0 && over.length === 0 && (
        <Notice
          tone="good"
          title={t('transfers.allArrived')}
          detail={t('transfers.allArrivedText')}
        />
      )}
      <SectionTitle title={t('stock.goods')} />
      <ComparedLines lines={lines} />
    </Page>
  );
}
