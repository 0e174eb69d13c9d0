import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {useMay} from '../../features/hooks';
import {useGo} from '../../navigation/useGo';
import {NamedChoice} from '../shared/NamedChoice';
import {useVans} from '../stock/useVans';

export function VanChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();

  function addVan(): void {
    go.to('WarehouseForm', {initial: {id: newId(), name: '', type: 'van'}});
  }

  return (
    <NamedChoice
      label={t('vans.van')}
      icon="van-utility"
      rows={useVans()}
      emptyText={t('vans.managerAddsVans')}
      create={useMay('warehouse') ? {label: t('vans.newVan'), onPress: addVan} : undefined}
      {...field}
    />
  );
}
