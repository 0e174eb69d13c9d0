import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useCargo} from '../../vans/useCargo';

export function EmptyVanNotice({vanId}: {vanId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  if (useCargo(vanId).totals.products > 0) return null;

  return (
    <Notice
      tone="warning"
      icon="truck-alert"
      title={t('vans.empty')}
      detail={t('vans.emptyText')}
      onPress={() => go.toList('Van')}
    />
  );
}
