import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useUses} from '../../hooks/useUses';
import {useMyVan} from '../../hooks/workspace';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {useCargo} from './useCargo';

export function VanStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const van = useMyVan();
  const {lines, totals} = useCargo(van?.id ?? '');
  const {empties, caps} = totals;
  const [first, second] = [
    useUses('packagingTypes') && t('vans.emptiesCount', {count: empties}),
    useUses('capTypes') && t('vans.capsCount', {count: caps}),
  ].filter(text => text !== false);
  return (
    <StatCard
      hasLongFigure
      icon="van-utility"
      label={t('vans.onVan')}
      figure={useGoodsSummary(lines).brief}
      footer={van ? {label: first ?? van.name, value: second} : {label: t('vans.noVan')}}
      onPress={() => go.toList('Van')}
    />
  );
}
