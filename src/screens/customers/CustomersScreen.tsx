import {
  customerStatuses,
  groupBy,
  standingOfCustomer,
  type Customer,
  type CustomerStatus,
} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup, useSearch} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useInUse} from '../../hooks/useInUse';
import {useByName} from '../../hooks/workspace';
import {ImportInvitation} from '../imports/ImportInvitation';
import {useImportAction} from '../imports/useImportAction';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {customerText} from '../shared/useCustomerText';
import {CustomerRow} from './CustomerRow';
import {OpenVisitNotice} from './OpenVisitNotice';

function renderCustomer(customer: Customer): ReactElement {
  return (
    <RowGroup>
      <CustomerRow customer={customer} />
    </RowGroup>
  );
}

export function CustomersScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const importing = useImportAction('customers');
  const customers = useByName('customers');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerStatus | 'all' | 'archived'>('all');
  const found = useSearch(customers, query, customerText);
  const byStatus = useMemo(() => groupBy(found, standingOfCustomer), [found]);
  const inUse = useMemo(() => found.filter(customer => !customer.archived), [found]);
  const count = useInUse('customers').length;
  const hasAny = customers.length > 0;
  const hasArchived = count < customers.length || filter === 'archived';
  const filters = [
    'all',
    ...customerStatuses,
    ...(hasArchived ? (['archived'] as const) : []),
  ] as const;

  return (
    <ListPage
      header={
        <ListHeader
          title={t('customers.customers')}
          detail={count > 0 ? t('customers.customerCount', {count}) : undefined}
          actions={importing}
        />
      }
      search={
        hasAny ? {value: query, onChange: setQuery, placeholder: t('customers.search')} : undefined
      }
      above={
        hasAny ? (
          <>
            <Chips
              label={t('customers.status')}
              options={filters.map(value => ({
                value,
                label: t(`customers.filters.${value}`),
                count: byStatus.get(value)?.length,
              }))}
              value={filter}
              onChange={setFilter}
            />
            <OpenVisitNotice />
          </>
        ) : (
          importing.length > 0 && <ImportInvitation kind="customers" />
        )
      }
      data={filter === 'all' ? inUse : (byStatus.get(filter) ?? [])}
      renderItem={renderCustomer}
      empty={{
        icon: 'store',
        title: t(`customers.none.${filter}`),
        text: t('customers.noCustomersText'),
      }}
      create={{label: t('customers.newCustomer'), onPress: () => go.to('CustomerForm', {})}}
    />
  );
}
