import {over30Of, type ReportsOverview, type VanTotals} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup} from '../../components';
import {selectUsesVans} from '../../features/warehouses';
import {useGo} from '../../hooks/useGo';
import {useUses} from '../../hooks/useUses';
import {useAppSelector} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {PeriodChoice} from '../../params/reports';
import {fillRateText} from './fillRateText';
import {useNames} from './frame/useNames';
import {useVanWords} from './vans/useVanWords';

const TYPES_NAMED = 2;

function VansRow({vans, onPress}: {vans: VanTotals; onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const words = useVanWords();
  const vanOf = useNames('warehouses', 'vanId');
  const productOf = useNames('products', 'productId');
  const {first, flaggedVans, open, vanDays} = vans;
  const unflagged = open > 0 ? 'out' : 'balanced';
  const status = words.status({...vans, standing: first ? 'flagged' : unflagged});

  function detail(): string {
    if (flaggedVans > 1) return t('reports.vans.flaggedVans', {count: flaggedVans});
    if (first?.worst[0]) return `${vanOf(first)} · ${productOf(first.worst[0])}`;
    return t(vanDays > 0 ? 'reports.vans.nothingFlagged' : 'reports.vans.none');
  }

  return (
    <ListRow
      icon="truck"
      tone={vanDays > 0 ? status.tone : 'quiet'}
      title={t('reports.vans.title')}
      detail={detail()}
      trailing={vanDays > 0 ? <Badge {...status} /> : undefined}
      onPress={onPress}
    />
  );
}

type Props = {overview: ReportsOverview; period: PeriodChoice};

/** The headline of each report after sales. A row opens its report on the same period. */
export function OverviewRows({overview, period}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const usesVans = useAppSelector(selectUsesVans);
  const usesPackaging = useUses('packagingTypes');
  const typeOf = useNames('packagingTypes', 'typeId');
  const {vans, receivables, packaging, arrivals} = overview;
  const over30 = over30Of(receivables);
  const held = packaging.types
    .filter(type => type.held !== 0)
    .slice(0, TYPES_NAMED)
    .map(type => `${format.number(type.held)} × ${typeOf(type)}`);
  return (
    <RowGroup>
      {usesVans && <VansRow vans={vans} onPress={() => go.to('VansReport', {period})} />}
      <ListRow
        icon="cash-clock"
        tone="warning"
        title={t('reports.debts.title')}
        detail={
          over30 > 0
            ? t('reports.debts.amountOver30', {amount: format.wholeMoney(over30)})
            : t('reports.debts.nothingOver30')
        }
        trailing={format.wholeMoney(receivables.balanceCents)}
        onPress={() => go.to('ReceivablesReport', {period})}
      />
      {usesPackaging && (
        <ListRow
          icon="package-variant"
          title={t('reports.packaging.title')}
          detail={held.join(' · ') || t('reports.packaging.none')}
          trailing={format.wholeMoney(packaging.depositCents)}
          onPress={() => go.to('PackagingReport', {period})}
        />
      )}
      <ListRow
        icon="factory"
        tone="good"
        title={t('reports.arrivals.title')}
        detail={t('reports.arrivals.count', {count: arrivals.arrivals})}
        trailing={fillRateText(arrivals, format)}
        onPress={() => go.to('ArrivalsReport', {period})}
      />
    </RowGroup>
  );
}
