import type {Customer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, useSearch} from '../../../components';
import {useApprovedCustomers} from '../../../hooks/useApprovedCustomers';
import {useGo} from '../../../hooks/useGo';
import {useAppSelector} from '../../../hooks/workspace';
import {ListPage} from '../../shared/ListPage';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {customerText} from '../../shared/useCustomerText';
import {selectOrderDrafts} from './orderDraft';
import {useCreditText} from './useCreditText';

function BuyerRow({customer: {id, name}}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const hasDraft = useAppSelector(state =>
    selectOrderDrafts(state).some(draft => draft.customerId === id),
  );
  return (
    <RowGroup>
      <ListRow
        icon="store"
        title={name}
        detail={useCreditText(id)}
        trailing={hasDraft ? <Badge tone="warning" label={t('orders.draft')} /> : undefined}
        onPress={() => go.instead('OrderForm', {customerId: id})}
      />
    </RowGroup>
  );
}

function renderBuyer(customer: Customer): ReactElement {
  return <BuyerRow customer={customer} />;
}

export function ChooseBuyer({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const approved = useApprovedCustomers();
  const [query, setQuery] = useState('');
  return (
    <ListPage
      header={<ScreenHeader title={title} subtitle={t('orders.whoFor')} />}
      search={{value: query, onChange: setQuery, placeholder: t('shell.searchByName')}}
      data={useSearch(approved, query, customerText)}
      renderItem={renderBuyer}
      empty={{
        icon: 'store',
        title: t('orders.noCustomers'),
        text: t('customers.noneApproved'),
        action: {
          icon: 'plus',
          label: t('customers.newCustomer'),
          onPress: () => go.instead('CustomerForm', {}),
        },
      }}
    />
  );
}
