import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useMyVan} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useCargo} from './useCargo';

export function VanStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const van = useMyVan();
  const {units, empties, caps} = useCargo(van?.id ?? '').totals;
  const held = {
    label: t('vans.emptiesCount', {count: empties}),
    value: t('vans.capsCount', {count: caps}),
  };
  return (
    <StatCard
      icon="van-utility"
      label={t('vans.onVan')}
      figure={format.number(units)}
      footer={van ? held : {label: t('vans.noVan')}}
      onPress={() => go.toList('Van')}
    />
  );
}
