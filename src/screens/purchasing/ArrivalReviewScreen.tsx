import {coversShortage, isEnded, shortagesOf, standingOf, sumOf} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page} from '../../components';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import type {Truck} from '../../params/purchasing';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ScreenHeader} from '../shared/ScreenHeader';
import {StraysNotice} from '../shared/StraysNotice';
import {reviewLinesOf} from './arrivalDraft';
import {ArrivalPackaging} from './ArrivalPackaging';
import {CloseShortChoice} from './CloseShortChoice';
import {DateNotices} from './DateNotices';
import {DeliveryNoteFields} from './DeliveryNoteFields';
import {EndedOrderNotice} from './EndedOrderNotice';
import {ExcessNotices, isConfirmed} from './ExcessNotices';
import {OtherWarehouseNotice} from './OtherWarehouseNotice';
import {RepeatNotice} from './RepeatNotice';
import {ShortLines} from './ShortLines';
import {TurnedAwayCodes} from './TurnedAwayCodes';
import {useArrival} from './useArrival';
import {useRepeatedReceipt} from './useRepeatedReceipt';

export function ArrivalReviewScreen(truck: Truck): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const {draft, name, supplier, ...arrival} = useArrival(truck);
  const count = useDraftValue(draft, whole => whole);
  const [warehouseId, setWarehouseId] = useState(arrival.warehouseId);
  // Goods that are already off the truck can still be taken in when their order has been ended.
  const [isOrderDropped, setOrderDropped] = useState(false);
  const order = isOrderDropped ? undefined : arrival.order;
  const ended = order && isEnded(order) ? order : null;

  const lines = reviewLinesOf(count, order ? arrival.expected : []);
  const delivery = {
    id: count.id,
    purchaseOrderId: order?.id ?? null,
    supplierId: (arrival.order ?? truck).supplierId,
    deliveryNote: count.deliveryNote,
    lines: lines.filter(line => line.qty + line.qtyRefused > 0),
  };
  const repeated = useRepeatedReceipt(delivery);
  const received = sumOf(lines, line => line.qty);
  const {title: units} = useGoodsSummary(lines.filter(line => line.qty > 0));
  const isAsOrdered =
    count.turnedAway.length === 0 &&
    lines.every(line => line.qty === line.qtyDue && !line.qtyRefused);

  function obstacle(): string | null {
    if (ended) return t(`purchasing.orderIs.${standingOf(ended)}`);
    if (delivery.lines.length + count.turnedAway.length === 0)
      return t('kit.errors.nothingCounted');
    if (repeated && repeated.id !== count.confirmedRepeatOf)
      return t('purchasing.confirmRepeatFirst');
    return lines.every(isConfirmed) ? null : t('purchasing.tickFirst');
  }

  function removeCode(code: string): void {
    draft.update(before => ({
      ...before,
      turnedAway: before.turnedAway.filter(each => each.code !== code),
    }));
  }

  async function post(): Promise<void> {
    const {id, photoId, turnedAway, packaging, handedBack} = count;
    const confirmedShort = coversShortage(count.confirmedShort, lines) ? shortagesOf(lines) : [];
    const receipt = {
      ...delivery,
      warehouseId,
      photoId,
      turnedAway,
      packaging,
      handedBack,
      closeShort: confirmedShort.length > 0,
      confirmedShort,
      confirmedRepeat: !!repeated,
      replacesId: (truck.refused ?? truck).replacesId,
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
      {order && order.warehouseId !== arrival.warehouseId && (
        <OtherWarehouseNotice order={order} value={warehouseId} onChange={setWarehouseId} />
      )}
      <StraysNotice strays={count.strays} onPress={go.back} />
      <DateNotices draft={draft} />
      <ExcessNotices draft={draft} lines={lines} order={order} />
      {order && !ended && isAsOrdered && (
        <Notice
          tone="good"
          title={t('purchasing.allMatches')}
          detail={t('purchasing.allMatchesText', {count: delivery.lines.length})}
        />
      )}
      <ShortLines lines={lines} />
      <TurnedAwayCodes codes={count.turnedAway} onRemove={removeCode} />
      {!ended && <CloseShortChoice draft={draft} lines={lines} />}
      <DeliveryNoteFields draft={draft}>
        {repeated && <RepeatNotice draft={draft} earlier={repeated} />}
      </DeliveryNoteFields>
      <ArrivalPackaging draft={draft} lines={lines} warehouseId={warehouseId} />
    </Page>
  );
}
