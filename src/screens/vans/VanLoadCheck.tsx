import {forSaleOf, sourceOf, unloadRests, type VanLoad} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice, RadioGroup, SectionTitle} from '../../components';
import {comparedLinesOf, linesCounted, withEverything} from '../../features/count';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useProblemText} from '../../hooks/useProblemText';
import {useRow, useTable} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {DecisionFooter} from '../shared/decisions/DecisionFooter';
import {StraysNotice} from '../shared/StraysNotice';
import {EmptiesSteppers} from './EmptiesSteppers';
import {useCashOffer} from './useCashOffer';
import {useLoadCount} from './useLoadCount';
import {VanLoadFrame} from './VanLoadFrame';

/** A pending load as its approver sees it: the count beside the request, and the decision. */
export function VanLoadCheck({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const leaveDecided = useCashOffer(load);
  const textOf = useProblemText();
  const stock = useTable('stock');
  const held = useRow('vanHoldings', load.vanId)?.counts;
  const {draft, expected} = useLoadCount(load);
  const count = useDraftValue(draft, whole => whole);

  const isCounted = linesCounted(count) > 0 || expected.length === 0;
  // Until it is counted the request stands in, so that a shortfall shows before anyone scans.
  const lines = comparedLinesOf(isCounted ? count : withEverything(count, expected), expected);
  const empties = load.empties.map(({typeId, qtyRequested}) => ({
    typeId,
    qty: count.empties[typeId] ?? qtyRequested,
    qtyExpected: qtyRequested,
    detail: t('vans.requested', {count: qtyRequested}),
  }));
  const all = [...lines, ...empties];
  const hasRest = load.direction === 'unload' && all.some(line => line.qty < line.qtyExpected);
  const rest = hasRest ? count.rest : undefined;
  const warehouseId = sourceOf(load);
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
    if (empties.some(line => line.qty > (held?.[line.typeId] ?? 0)))
      return t('problems.emptiesGone');
    if (hasRest) return rest ? null : t('problems.restUnexplained');
    return all.some(line => line.qty > 0) ? null : t('kit.errors.nothingCounted');
  }

  return (
    <VanLoadFrame
      load={load}
      footer={
        <DecisionFooter
          kind="vanLoads"
          id={load.id}
          approval={{lines, empties, rest}}
          obstacle={obstacle()}
          onDecided={isApproved => {
            draft.discard();
            leaveDecided(isApproved);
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
      {!hasRest && lines.some(line => line.qty !== line.qtyExpected) && (
        <Notice tone="warning" title={t('vans.scannedMoves')} detail={t('vans.scannedMovesText')} />
      )}
      {lines.length > 0 && (
        <SectionTitle
          title={t('stock.goods')}
          action={isCounted ? {label: t('vans.changeCount'), onPress: scan} : undefined}
        />
      )}
      <ComparedLines lines={isCounted ? lines : lines.map(line => ({...line, qty: null}))} />
      <EmptiesSteppers
        vanId={load.vanId}
        lines={empties}
        onChange={(typeId, qty) =>
          draft.update(before => ({...before, empties: {...before.empties, [typeId]: qty}}))
        }
      />
      {hasRest && (
        <RadioGroup
          label={t('vans.whereIsRest')}
          options={unloadRests.map(value => ({
            value,
            title: t(`vans.rests.${value}`),
            detail: t(`vans.rests.${value}Text`),
          }))}
          value={rest}
          onChange={choice => draft.update(before => ({...before, rest: choice}))}
        />
      )}
    </VanLoadFrame>
  );
}
