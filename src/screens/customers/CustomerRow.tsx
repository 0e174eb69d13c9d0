import {balanceOf, standingOfCustomer, type Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName, useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {statusTones} from './statusTones';

export function CustomerRow({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, name} = customer;
  const status = standingOfCustomer(customer);
  const route = useName('routes', customer.routeId);
  const account = useRow('customerAccounts', id);
  const balanceCents = account ? balanceOf(account) : 0;
  const debt = balanceCents > 0 && t('customers.owes', {amount: format.money(balanceCents)});
  const isApproved = status === 'approved';
  return (
    <ListRow
      icon="store"
      tone={isApproved ? 'accent' : statusTones[status]}
      title={name}
      detail={[route || customer.address, debt].filter(Boolean).join(' · ')}
      trailing={
        isApproved ? undefined : (
          <Badge tone={statusTones[status]} label={t(`customers.statuses.${status}`)} />
        )
      }
      onPress={() => go.to('Customer', {id})}
    />
  );
}
