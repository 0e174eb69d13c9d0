import {isEnded, shortageOf, standingOf, sumOf} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page, RadioGroup} from '../../components';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import type {Truck} from '../../params/purchasing';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {StraysNotice} from '../shared/StraysNotice';
import {arrivingLinesOf, reviewLinesOf} from './arrivalDraft';
import {DeliveryNoteFields} from './DeliveryNoteFields';
import {EndedOrderNotice} from './EndedOrderNotice';
import {ExcessNotices, isConfirmed} from './ExcessNotices';
import {ExpiredNotice} from './ExpiredNotice';
import {ShortLines} from './ShortLines';
import {useArrival} from './useArrival';

export function ArrivalReviewScreen(truck: Truck): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const {draft, name, supplier, ...arrival} = useArrival(truck);
  const count = useDraftValue(draft, whole => whole);
  // Goods that are already off the truck can still be taken in when their order has been ended.
  const [isOrderDropped, setOrderDropped] = useState(false);
  const order = isOrderDropped ? undefined : arrival.order;
  const {supplierId, warehouseId} = arrival.order ?? truck;

  const lines = reviewLinesOf(count, order ? arrival.expected : []);
  const arriving = arrivingLinesOf(lines);
  const received = sumOf(lines, line => line.qty);
  const {title: units} = useGoodsSummary(arriving);
  const stillDue = sumOf(lines, shortageOf);
  const ended = order && isEnded(order) ? order : null;

  function obstacle(): string | null {
    if (ended) return t(`purchasing.orderIs.${standingOf(ended)}`);
    if (arriving.length === 0) return t('kit.errors.nothingCounted');
    return lines.every(isConfirmed) ? null : t('purchasing.tickFirst');
  }

  async function post(): Promise<void> {
    const {id, deliveryNote, photoId, closeShort} = count;
    const receipt = {
      id,
      purchaseOrderId: order?.id ?? null,
      supplierId,
      warehouseId,
      lines: arriving,
      deliveryNote,
      photoId,
      closeShort,
    };
    if (await send('receipt', receipt, {draft})) go.instead('Receipt', {id, isJustPosted: true}, 2);
  }

  return (
    <Page
      header={
        <ScreenHeader title={t('purchasing.reviewArrival')} subtitle={`${name} · ${supplier}`} />
      }
      footer={
        <Footer reason={obstacle()}>
          <Button
            icon="check"
            label={
              received > 0 ? t('purchasing.postToStock', {units}) : t('purchasing.postRefusal')
            }
            disabled={obstacle() !== null}
            onPress={post}
          />
        </Footer>
      }>
      {ended && <EndedOrderNotice order={ended} onDrop={() => setOrderDropped(true)} />}
      <StraysNotice strays={count.strays} onPress={go.back} />
      <ExcessNotices draft={draft} lines={lines} order={order} />
      <ExpiredNotice lines={lines} />
      {order && !ended && lines.every(line => line.qty === line.qtyDue) && (
        <Notice
          tone="good"
          title={t('purchasing.allMatches')}
          detail={t('purchasing.allMatchesText', {count: arriving.length})}
        />
      )}
      <ShortLines lines={lines} />
      {stillDue > 0 && !ended && (
        <RadioGroup
          options={[
            {
              value: 'keep',
              title: t('purchasing.keepOpen'),
              detail: t('purchasing.stillToCome', {count: stillDue}),
            },
            {
              value: 'close',
              title: t('purchasing.closeShort'),
              detail: t('purchasing.closeShortText'),
            },
          ]}
          value={count.closeShort ? 'close' : 'keep'}
          onChange={choice => draft.update(before => ({...before, closeShort: choice === 'close'}))}
        />
      )}
      <DeliveryNoteFields draft={draft} supplierId={supplierId} />
    </Page>
  );
}
