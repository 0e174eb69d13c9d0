import {recoveryTypeTables, type RecoveryKind} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useMay} from '../../../hooks/workspace';
import {recoveryIcons} from './recoveryLooks';

const adding = {
  packaging: {
    entity: 'packagingType',
    form: 'PackagingTypeForm',
    label: 'catalogue.newPackagingType',
  },
  cap: {entity: 'capType', form: 'CapTypeForm', label: 'catalogue.newCapType'},
} as const;

export function NoTypesYet({kind}: {kind: RecoveryKind}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {entity, form, label} = adding[kind];
  const table = recoveryTypeTables[kind];
  const mayAdd = useMay(entity);
  return (
    <EmptyState
      icon={recoveryIcons[kind]}
      title={t(`catalogue.${table}.none`)}
      text={t(mayAdd ? `catalogue.${table}.noneText` : 'returns.managerAddsTypes')}
      action={mayAdd ? {icon: 'plus', label: t(label), onPress: () => go.to(form, {})} : undefined}
    />
  );
}
