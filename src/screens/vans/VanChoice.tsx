import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChooseOnceMade} from '../../hooks/useChooseOnceMade';
import {useGo} from '../../hooks/useGo';
import {useVans} from '../../hooks/useVans';
import {useMay} from '../../hooks/workspace';
import {NamedChoice} from '../shared/NamedChoice';

export function VanChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const vans = useVans();
  const idOfNew = useChooseOnceMade(vans, field.onChange);

  function addVan(): void {
    go.to('WarehouseForm', {initial: {id: idOfNew(), type: 'van'}});
  }

  return (
    <NamedChoice
      label={t('vans.van')}
      icon="van-utility"
      rows={vans}
      emptyText={t('vans.managerAddsVans')}
      create={useMay('warehouse') ? {label: t('vans.newVan'), onPress: addVan} : undefined}
      {...field}
    />
  );
}
