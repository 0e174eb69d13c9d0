import {differenceOf, MOST_COUNTED_LINES, stockOf} from '@draybook/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, Notice, Page, RadioGroup} from '../../components';
import {withLine} from '../../features/count';
import {uncountedChoices} from '../../features/draftShapes';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useSend, useShowProblem} from '../../hooks/useSend';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useName, useTable, useWorkspace} from '../../hooks/workspace';
import type {StockCountParams} from '../../params/stock';
import {asOnePage} from '../../utils/pages';
import {ScreenHeader} from '../shared/ScreenHeader';
import {StraysNotice} from '../shared/StraysNotice';
import {CountReasonField} from './CountReasonField';
import {Differences} from './Differences';
import {SoldNotice} from './SoldNotice';
import {postedLinesOf, type StockCountDraft} from './stockCountDraft';
import {useStockCount} from './useStockCount';

export function StockCountReviewScreen(params: StockCountParams): ReactElement {
  const {warehouseId} = params;
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const toast = useShowProblem();
  const {outbox, sync} = useWorkspace();
  const stock = useTable('stock');
  const products = useTable('products');
  const {sales, sold} = useSetAsideSales(warehouseId);
  const {draft, expected} = useStockCount(params);
  const {id, reason, uncounted, strays, pages} = useDraftValue(draft, whole => whole);

  const lines = useMemo(
    () => postedLinesOf({pages, uncounted}, expected, sold),
    [pages, uncounted, expected, sold],
  );
  const counted = asOnePage(pages);
  const left = expected.filter(line => line.qtyExpected > 0 && !(line.productId in counted)).length;
  // So much has gone out since these were counted that their difference would take stock below 0.
  const outdated = lines.filter(
    line => stockOf(stock, warehouseId, line.productId) + differenceOf(line) < 0,
  );

  function change(fields: Partial<StockCountDraft>): void {
    draft.update(before => ({...before, ...fields}));
  }

  function withStockNow(count: StockCountDraft, {productId}: {productId: string}): StockCountDraft {
    const qtyExpected = stockOf(stock, warehouseId, productId) - (sold.get(productId) ?? 0);
    return withLine(count, productId, {qtyExpected});
  }

  function obstacle(): string | null {
    if (lines.length === 0) return t('kit.errors.nothingCounted');
    if (lines.length > MOST_COUNTED_LINES) return t('kit.errors.tooManyLines');
    if (outdated.length > 0) return t('stock.counts.settleOutdated');
    return reason.trim() ? null : t('stock.counts.giveReason');
  }

  async function post(): Promise<void> {
    if (!(await send('stockCount', {id, warehouseId, reason, lines}, {draft}))) return;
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
      {outdated.length > 0 && (
        <Notice
          tone="bad"
          title={t('stock.counts.outdated')}
          detail={outdated.map(line => products[line.productId]?.name).join('\n')}>
          <Button
            compact
            variant="soft"
            label={t('stock.counts.compareWithNow')}
            onPress={() => draft.update(count => outdated.reduce(withStockNow, count))}
          />
        </Notice>
      )}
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
