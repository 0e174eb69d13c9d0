import type {Order, OrderStatus} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {useRole, useWorkspace} from '../../../hooks/workspace';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useCustomerText} from '../../shared/useCustomerText';
import {useTodayOrEarlier} from '../money/useTodayOrEarlier';
import {DraftRows} from './DraftRows';
import {OrderRow} from './OrderRow';
import {RefusedOrders} from './RefusedOrders';

type Filter = 'mine' | 'all' | OrderStatus;

const statuses: OrderStatus[] = ['submitted', 'delivering', 'signed', 'cancelled'];

function whereOf(filter: Filter, userId: string): Partial<Order> {
  if (filter === 'all') return {};
  return filter === 'mine' ? {createdBy: userId} : {status: filter};
}

function renderOrder(order: Order): ReactElement {
  return (
    <RowGroup>
      <OrderRow order={order} />
    </RowGroup>
  );
}

export function OrdersScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const role = useRole();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(role === 'manager' ? 'all' : 'mine');
  const where = whereOf(filter, useWorkspace().userId);
  const {rows, paging} = useHistory('orders', {where, search: {query, textOf: useCustomerText()}});
  return (
    <ListPage<Order>
      header={<ListHeader title={t('orders.orders')} />}
      search={{value: query, onChange: setQuery, placeholder: t('orders.search')}}
      above={
        <>
          <Chips<Filter>
            options={[
              {value: 'mine', label: t('orders.mine')},
              ...(role === 'rep' ? [] : [{value: 'all' as const, label: t('shell.all')}]),
              ...statuses.map(value => ({value, label: t(`orders.statuses.${value}`)})),
            ]}
            value={filter}
            onChange={setFilter}
          />
          {!where.status && <RefusedOrders query={query} />}
          {!where.status && <DraftRows query={query} />}
        </>
      }
      data={rows}
      paging={paging}
      sectionOf={useTodayOrEarlier()}
      renderItem={renderOrder}
      empty={{icon: 'receipt-text', title: t('orders.noOrders'), text: t('orders.noOrdersText')}}
      create={{
        label: t(role === 'driver' ? 'orders.newSale' : 'orders.newOrder'),
        onPress: () => go.to('OrderForm', {}),
      }}
    />
  );
}
