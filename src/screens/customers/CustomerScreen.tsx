import type {Customer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup, SectionTitle, type Action, type HeaderAction} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useUsesEmpties} from '../../hooks/useUses';
import {useMay, useRole} from '../../hooks/workspace';
import {useAccountActions} from '../sales/useAccountActions';
import {useArchiveAction} from '../shared/archiving';
import {ListPage} from '../shared/ListPage';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {CustomerFooter} from './CustomerFooter';
import {CustomerSummary} from './CustomerSummary';
import {isOfferedTo, storeActions, type StoreTable} from './storeActions';
import {StoreRecordRow} from './StoreRecordRow';

const tables: StoreTable[] = [
  'orders',
  'visits',
  'payments',
  'salesReturns',
  'ious',
  'recoveries',
  'refunds',
  'adjustments',
];

function CustomerPage({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const usesEmpties = useUsesEmpties();
  const go = useGo();
  // A keeper comes here from an order, and may read nothing of the customer's but orders.
  const isInTheField = useMay('visit');
  const isManager = useRole() === 'manager';
  const archive = useArchiveAction('customer', customer);
  const [table, setTable] = useState<StoreTable>('orders');
  const accountActions = useAccountActions(customer.id);
  const mayCreate = table === 'adjustments' ? isManager : isInTheField;
  const {rows, paging} = useHistory(table, {where: {customerId: customer.id}});
  const edit: HeaderAction = {
    icon: 'pencil',
    label: t('shell.edit'),
    onPress: () => go.to('CustomerForm', {initial: {id: customer.id}}),
  };
  const createFirst: Action = {
    icon: 'plus',
    label: t(`customers.records.${table}.create`),
    onPress: () => storeActions[table].start(customer.id, go),
  };

  return (
    <ListPage
      header={
        <ScreenHeader
          title={t('customers.customer')}
          subtitle={customer.name}
          actions={isInTheField ? [edit] : []}
          menu={[...accountActions, isManager && archive]}
        />
      }
      above={
        <>
          <CustomerSummary customer={customer} />
          <SectionTitle title={t('shell.history')} />
          {isInTheField && (
            <Chips
              label={t('shell.history')}
              options={tables
                .filter(value => value !== 'recoveries' || usesEmpties)
                .map(value => ({value, label: t(`customers.records.${value}.tab`)}))}
              value={table}
              onChange={setTable}
            />
          )}
        </>
      }
      data={rows}
      paging={paging}
      renderItem={row => (
        <RowGroup>
          <StoreRecordRow table={table} row={row} />
        </RowGroup>
      )}
      empty={{
        icon: storeActions[table].icon,
        title: t(`customers.records.${table}.none`),
        text: t('customers.noRecordsText'),
        action: mayCreate && isOfferedTo(customer, table) ? createFirst : undefined,
      }}
      footer={isInTheField && <CustomerFooter customer={customer} />}
    />
  );
}

export function CustomerScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="customers" id={id}>
      {customer => <CustomerPage customer={customer} />}
    </WithRecord>
  );
}
