import {forSaleOf, type VanLoad} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice, SectionTitle} from '../../components';
import {comparedLinesOf, linesCounted, withEverything} from '../../features/count';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useTable} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {DecisionFooter} from '../shared/decisions/DecisionFooter';
import {StraysNotice} from '../shared/StraysNotice';
import {useLoadCount} from './useLoadCount';
import {VanLoadFrame} from './VanLoadFrame';

/** A pending load as its approver sees it: the count beside the request, and the decision. */
export function VanLoadCheck({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const textOf = useProblemText();
  const stock = useTable('stock');
  const {draft, expected} = useLoadCount(load);
  const count = useDraftValue(draft, whole => whole);

  const isCounted = linesCounted(count) > 0;
  // Until it is counted the request stands in, so that a shortfall shows before anyone scans.
  const lines = comparedLinesOf(isCounted ? count : withEverything(count, expected), expected);
  const {warehouseId} = load;
  const shortfalls = lines
    .map(({productId, qty: requested}) => {
      const available = forSaleOf(stock, warehouseId, productId);
      return {warehouseId, productId, requested, available, shortfall: requested - available};
    })
    .filter(line => line.shortfall > 0);
  const scan = (): void => go.to('VanLoadCount', {id: load.id});

  function obstacle(): string | null {
    if (!isCounted) return t('vans.countFirst');
    if (shortfalls.length > 0) return t('vans.lowerOrReject');
    return lines.some(line => line.qty > 0) ? null : t('kit.errors.nothingCounted');
  }

  return (
    <VanLoadFrame
      load={load}
      footer={
        <DecisionFooter
          kind="vanLoads"
          id={load.id}
          approval={{lines}}
          obstacle={obstacle()}
          onDecided={() => {
            draft.discard();
            go.back();
          }}
        />
      }>
      {shortfalls.length > 0 && (
        <Notice tone="bad" {...textOf({code: 'stockShort', lines: shortfalls})} />
      )}
      <StraysNotice strays={count.strays} onPress={scan} />
      {!isCounted && (
        <ButtonRow>
          <Button
            variant="soft"
            label={t('vans.countsMatch')}
            onPress={() => draft.update(before => withEverything(before, expected))}
          />
          <Button icon="barcode-scan" label={t('vans.scan')} onPress={scan} />
        </ButtonRow>
      )}
      {lines.some(line => line.qty !== line.qtyExpected) && (
        <Notice tone="warning" title={t('vans.scannedMoves')} detail={t('vans.scannedMovesText')} />
      )}
      <SectionTitle
        title={t('stock.goods')}
        action={isCounted ? {label: t('vans.changeCount'), onPress: scan} : undefined}
      />
      <ComparedLines lines={isCounted ? lines : lines.map(line => ({...line, qty: null}))} />
    </VanLoadFrame>
  );
}
