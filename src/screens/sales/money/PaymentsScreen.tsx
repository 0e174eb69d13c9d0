import {sumOf, type Payment, type PaymentMethod} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Figures, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useHistory} from '../../../hooks/useHistory';
import {useRole, useTable, useToday, useWorkspace} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';
import {useCustomerText} from '../../shared/useCustomerText';
import {PaymentRow} from './PaymentRow';
import {useTodayOrEarlier} from './useTodayOrEarlier';

type Filter = 'mine' | 'all';

function OwnTakings(): ReactElement | null {
  const {t} = useTranslation();
  const {money, dayOf} = useFormat();
  const {userId} = useWorkspace();
  const today = useToday();
  const taken = Object.values(useTable('payments')).filter(
    each => each.handledBy === userId && !each.voidedAt && dayOf(each.createdAt) === today,
  );
  if (taken.length === 0) return null;

  const totalOf = (method: PaymentMethod): string =>
    money(sumOf(taken, each => (each.method === method ? each.amountCents : 0)));
  return (
    <Figures
      figures={[
        {label: t('money.cashToday'), value: totalOf('cash'), tone: 'good'},
        {label: t('money.transfersToday'), value: totalOf('transfer'), tone: 'accent'},
      ]}
    />
  );
}

function renderPayment(payment: Payment): ReactElement {
  return (
    <RowGroup>
      <PaymentRow payment={payment} />
    </RowGroup>
  );
}

export function PaymentsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {userId} = useWorkspace();
  const [query, setQuery] = useState('');
  const isManager = useRole() === 'manager';
  const [filter, setFilter] = useState<Filter>(isManager ? 'all' : 'mine');
  const {rows, paging} = useHistory('payments', {
    where: filter === 'mine' ? {handledBy: userId} : {},
    search: {query, textOf: useCustomerText()},
  });
  return (
    <ListPage<Payment>
      header={<ListHeader title={t('money.payments')} />}
      search={{value: query, onChange: setQuery, placeholder: t('orders.search')}}
      above={
        <>
          {isManager && (
            <Chips<Filter>
              value={filter}
              onChange={setFilter}
              options={[
                {value: 'mine', label: t('orders.mine')},
                {value: 'all', label: t('shell.all')},
              ]}
            />
          )}
          {filter === 'mine' && <OwnTakings />}
        </>
      }
      data={rows}
      paging={paging}
      sectionOf={useTodayOrEarlier()}
      renderItem={renderPayment}
      empty={{icon: 'cash', title: t('money.noPayments'), text: t('money.noPaymentsText')}}
      create={{label: t('money.takePayment'), onPress: () => go.to('PaymentForm', {})}}
    />
  );
}
