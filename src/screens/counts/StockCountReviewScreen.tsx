import {levelOf, MOST_COUNTED_LINES, type StockCountLine} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Page, RadioGroup} from '../../components';
import {uncountedChoices} from '../../features/draftShapes';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useSend, useShowProblem} from '../../hooks/useSend';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useName, useTable, useWorkspace} from '../../hooks/workspace';
import type {StockCountParams} from '../../params/stock';
import {asOnePage} from '../../utils/pages';
import {DeliveriesApart} from '../shared/goods/DeliveriesApart';
import {ScreenHeader} from '../shared/ScreenHeader';
import {StraysNotice} from '../shared/StraysNotice';
import {CountReasonField} from './CountReasonField';
import {Differences} from './Differences';
import {LineToCheck} from './LineToCheck';
import {SoldNotice} from './SoldNotice';
import {linesOf, needsChecking, type StockCountDraft} from './stockCountDraft';
import {useLoadHoldingUp, useStockCount} from './useStockCount';

const CHECKED_AT_ONCE = 5;

export function StockCountReviewScreen(params: StockCountParams): ReactElement {
  const {warehouseId} = params;
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const toast = useShowProblem();
  const {outbox, sync} = useWorkspace();
  const stock = useTable('stock');
  const {sales, sold} = useSetAsideSales(warehouseId);
  const {draft, expected} = useStockCount(params);
  const {id, reason, uncounted, strays, pages} = useDraftValue(draft, whole => whole);

  const loadHoldingUp = useLoadHoldingUp(warehouseId);

  const counted = useMemo(
    () => linesOf({pages, uncounted}, expected),
    [pages, uncounted, expected],
  );
  const lines = useMemo(
    () =>
      counted.map(({productId, qty, qtyExpected, moment}): StockCountLine => ({
        productId,
        qtyCounted: qty,
        qtyShown: Math.max(0, qtyExpected),
        leftOut: loadHoldingUp(productId, moment?.at) && 'onPendingLoad',
      })),
    [counted, loadHoldingUp],
  );
  const scanned = asOnePage(pages);
  const left = expected.filter(line => line.qtyExpected > 0 && !(line.productId in scanned)).length;
  const toCheck = counted.filter(line =>
    needsChecking(line, levelOf(stock, warehouseId, line.productId)),
  );

  function change(fields: Partial<StockCountDraft>): void {
    draft.update(before => ({...before, ...fields}));
  }

  function obstacle(): string | null {
    if (lines.length === 0) return t('kit.errors.nothingCounted');
    if (lines.length > MOST_COUNTED_LINES) return t('kit.errors.tooManyLines');
    if (toCheck.length > 0) return t('stock.counts.checkFirst');
    return reason.trim() ? null : t('stock.counts.giveReason');
  }

  async function post(): Promise<void> {
    const posted = counted.map(({productId, qty, qtyExpected, moment}) => ({
      productId,
      qtyCounted: qty,
      qtyShown: Math.max(0, qtyExpected + (sold.get(productId) ?? 0)),
      countedAt: moment?.at,
      deliveriesApart: moment?.deliveriesApart,
    }));
    if (!(await send('stockCount', {id, warehouseId, reason, lines: posted}, {draft}))) return;
    go.instead('StockCount', {id}, 2);
    for (const sale of sales.filter(({lastError}) => lastError?.code === 'stockShort'))
      await outbox.sendAgain(sale).then(
        () => sync.soon(),
        () => toast({code: 'notSaved'}),
      );
  }

  const fields = (
    <>
      <StraysNotice strays={strays} onPress={go.back} />
      <SoldNotice sold={sold} />
      <DeliveriesApart placeId={warehouseId} />
      {toCheck.slice(0, CHECKED_AT_ONCE).map(line => (
        <LineToCheck key={line.productId} draft={draft} line={line} />
      ))}
      <CountReasonField value={reason} onChange={typed => change({reason: typed})} />
      {left > 0 && (
        <RadioGroup
          label={t('stock.counts.notCounted', {count: left})}
          options={uncountedChoices.map(value => ({
            value,
            title: t(`stock.counts.uncounted.${value}`),
            detail: t(`stock.counts.uncounted.${value}Text`),
          }))}
          value={uncounted}
          onChange={choice => change({uncounted: choice})}
        />
      )}
    </>
  );

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={t('stock.counts.review')}
          subtitle={useName('warehouses', warehouseId)}
        />
      }
      footer={
        <Footer reason={obstacle()}>
          <Button
            icon="check"
            label={t('stock.counts.post')}
            disabled={obstacle() !== null}
            onPress={post}
          />
        </Footer>
      }>
      <Differences lines={lines} belowFigures={fields} />
    </Page>
  );
}
