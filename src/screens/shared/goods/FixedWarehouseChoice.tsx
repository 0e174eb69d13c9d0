import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChooseOnceMade} from '../../../hooks/useChooseOnceMade';
import {useFixedWarehouses} from '../../../hooks/useFixedWarehouses';
import {useGo} from '../../../hooks/useGo';
import {useMay} from '../../../hooks/workspace';
import {NamedChoice} from '../NamedChoice';

export function FixedWarehouseChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const warehouses = useFixedWarehouses();
  const idOfNew = useChooseOnceMade(warehouses, field.onChange);
  const create = {
    label: t('stock.newWarehouse'),
    onPress: (): void => go.to('WarehouseForm', {initial: {id: idOfNew()}}),
  };
  return (
    <NamedChoice
      icon="warehouse"
      rows={warehouses}
      emptyText={t('stock.managerAddsWarehouses')}
      create={useMay('warehouse') ? create : undefined}
      {...field}
    />
  );
}
