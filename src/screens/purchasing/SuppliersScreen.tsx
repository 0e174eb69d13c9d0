import type {Supplier} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, useSearch} from '../../components';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useByName} from '../../hooks/workspace';
import {useArchiveFilter} from '../shared/archiving';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {nameOf} from '../shared/nameOf';

export function SuppliersScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const awaited = useAppSelector(selectAwaitedOrders);
  const {shown, chips} = useArchiveFilter(useByName('suppliers'));
  const [query, setQuery] = useState('');

  function renderSupplier({id, name, phone}: Supplier): ReactElement {
    const count = awaited.filter(order => order.supplierId === id).length;
    return (
      <RowGroup>
        <ListRow
          icon="factory"
          title={name}
          detail={phone}
          trailing={
            count > 0 ? (
              <Badge tone="accent" label={t('purchasing.openCount', {count})} />
            ) : undefined
          }
          onPress={() => go.to('Supplier', {id})}
        />
      </RowGroup>
    );
  }

  return (
    <ListPage
      header={<ListHeader title={t('purchasing.suppliers')} />}
      search={{value: query, onChange: setQuery, placeholder: t('shell.searchByName')}}
      above={chips}
      data={useSearch(shown, query, nameOf)}
      renderItem={renderSupplier}
      empty={{
        icon: 'factory',
        title: t('purchasing.noSuppliers'),
        text: t('purchasing.noSuppliersText'),
      }}
      create={{label: t('purchasing.newSupplier'), onPress: () => go.to('SupplierForm', {})}}
    />
  );
}
