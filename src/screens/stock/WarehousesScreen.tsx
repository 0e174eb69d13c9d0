import type {Warehouse} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, useSearch} from '../../components';
import {useDrivers} from '../../hooks/useDrivers';
import {useGo} from '../../hooks/useGo';
import {useByName} from '../../hooks/workspace';
import {useArchiveFilter} from '../shared/archiving';
import {warehouseIcons} from '../shared/goods/warehouseIcons';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {nameOf} from '../shared/nameOf';

function WarehouseRow({warehouse}: {warehouse: Warehouse}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const driver =
    useDrivers().find(({id}) => id === warehouse.driverId)?.name ?? t('stock.noDriver');
  return (
    <RowGroup>
      <ListRow
        icon={warehouseIcons[warehouse.type]}
        title={warehouse.name}
        detail={
          warehouse.type === 'van' ? `${t('stock.types.van')} · ${driver}` : t('stock.types.fixed')
        }
        onPress={() => go.to('WarehouseForm', {initial: {id: warehouse.id}})}
      />
    </RowGroup>
  );
}

function renderWarehouse(warehouse: Warehouse): ReactElement {
  return <WarehouseRow warehouse={warehouse} />;
}

export function WarehousesScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {shown, chips} = useArchiveFilter(useByName('warehouses'));
  const [query, setQuery] = useState('');
  return (
    <ListPage
      header={<ListHeader title={t('stock.warehouses')} />}
      search={{value: query, onChange: setQuery, placeholder: t('shell.searchByName')}}
      above={chips}
      data={useSearch(shown, query, nameOf)}
      renderItem={renderWarehouse}
      empty={{icon: 'warehouse', title: t('stock.noWarehouses'), text: t('stock.noWarehousesText')}}
      create={{label: t('stock.newWarehouse'), onPress: () => go.to('WarehouseForm', {})}}
    />
  );
}
