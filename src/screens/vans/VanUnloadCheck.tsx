import type {Approval, CheckedQty, VanLoad} from '@draybook/domain';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, SectionTitle} from '../../components';
import {linesCounted, withEverything} from '../../features/count';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {DecisionFooter} from '../shared/decisions/DecisionFooter';
import {DeliveriesApart} from '../shared/goods/DeliveriesApart';
import {StraysNotice} from '../shared/StraysNotice';
import {UnloadLineCard} from './UnloadLineCard';
import {useCashOffer} from './useCashOffer';
import {useLoadCount} from './useLoadCount';
import {restKeyOf, unloadSections, useUnloadLines, type UnloadLine} from './useUnloadLines';
import {VanLoadFrame} from './VanLoadFrame';

function approvalOf(all: UnloadLine[]): Approval {
  const said = ({qty, rest, qtyLeft}: UnloadLine): CheckedQty => ({qty, rest, qtyLeft});
  const of = (section: UnloadLine['section']): UnloadLine[] =>
    all.filter(line => line.section === section);
  return {
    lines: of('lines').map(line => ({productId: line.id, ...said(line)})),
    damaged: of('damaged').map(line => ({productId: line.id, ...said(line)})),
    empties: of('empties').map(line => ({typeId: line.id, ...said(line)})),
  };
}

/** A pending unload as its approver sees it: what the van should hold, and what came off. */
export function VanUnloadCheck({load}: {load: VanLoad}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const leaveDecided = useCashOffer(load);
  const {draft, expected} = useLoadCount(load);
  const count = useDraftValue(draft, whole => whole);
  const lines = useUnloadLines(load, count, expected);
  const isCounted = linesCounted(count) > 0 || expected.every(line => line.qtyExpected === 0);
  const unanswered = lines.filter(line => line.qty < line.held && !line.rest);
  const scan = (): void => go.to('VanLoadCount', {id: load.id});

  function keepTheOthers(): void {
    const stays = unanswered.map(line => [restKeyOf(line), {rest: 'onVan', qtyLeft: 0}]);
    draft.update(before => ({...before, rests: {...before.rests, ...Object.fromEntries(stays)}}));
  }

  function obstacle(): string | null {
    if (!isCounted) return t('vans.countFirst');
    if (lines.some(line => line.qty > line.held)) return t('vans.lowerOrReject');
    if (unanswered.length > 0) return t('problems.restUnexplained');
    const changesAny = lines.some(line => line.qty > 0 || line.rest === 'missing');
    return changesAny ? null : t('kit.errors.nothingCounted');
  }

  function renderSection(section: UnloadLine['section']): ReactElement | null {
    const own = lines.filter(line => line.section === section);
    const action = isCounted && section === 'lines' && {label: t('vans.scan'), onPress: scan};
    if (own.length === 0) return null;
    return (
      <Fragment key={section}>
        <SectionTitle title={t(`vans.cameOff.${section}`)} action={action || undefined} />
        {own.map(line => (
          <UnloadLineCard key={line.id} draft={draft} line={line} asksForRest={isCounted} />
        ))}
      </Fragment>
    );
  }

  return (
    <VanLoadFrame
      load={load}
      footer={
        <DecisionFooter
          kind="vanLoads"
          id={load.id}
          approval={approvalOf(lines)}
          obstacle={obstacle()}
          onDecided={isApproved => {
            draft.discard();
            leaveDecided(isApproved);
          }}
        />
      }>
      <StraysNotice strays={count.strays} onPress={scan} />
      <DeliveriesApart placeId={load.vanId} />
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
      {unloadSections.map(renderSection)}
      {isCounted && unanswered.length > 1 && (
        <Button variant="soft" label={t('vans.othersStay')} onPress={keepTheOthers} />
      )}
    </VanLoadFrame>
  );
}
