import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';

export function NoVan(): ReactElement {
  const {t} = useTranslation();
  return <EmptyState icon="van-utility" title={t('vans.noVan')} text={t('vans.noVanText')} />;
}
