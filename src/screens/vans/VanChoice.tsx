import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMay} from '../../features/hooks';
import {useGo} from '../../navigation/useGo';
import {NamedChoice} from '../shared/NamedChoice';
import {useChooseOnceMade} from '../shared/useChooseOnceMade';
import {useVans} from '../stock/useVans';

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
