import {standingOfCustomer, stopsAt, type Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Divider, KeyValue, ListRow} from '../../components';
import {useInUse} from '../../hooks/useInUse';
import {useMay, useName, useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {nameOf} from '../shared/nameOf';
import {ContactRow} from './ContactRow';
import {CreditFigures} from './CreditFigures';
import {PackagingOwed} from './PackagingOwed';
import {hasPlace, PlaceRow} from './PlaceRow';
import {StatementRow} from './StatementRow';
import {statusTones} from './statusTones';
import {StoreTiles} from './StoreTiles';

/** Who the customer is, what they owe, and what can be done for them. */
export function CustomerSummary({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const isInTheField = useMay('visit');
  const {id, name, customerNumber, status, creditLimitCents} = customer;
  const standing = standingOfCustomer(customer);
  const isApproved = status === 'approved';
  const account = useRow('customerAccounts', id);
  const routes = useInUse('routes').filter(route => stopsAt(route, id));
  const number = customerNumber && t('customers.numbered', {number: customerNumber});
  const priceList = useName('priceLists', customer.priceListId);

  return (
    <>
      <Card>
        <ListRow
          icon="store"
          title={name}
          detail={[number, ...routes.map(nameOf)].filter(Boolean).join(' · ')}
          trailing={
            standing !== 'approved' && (
              <Badge tone={statusTones[standing]} label={t(`customers.statuses.${standing}`)} />
            )
          }
        />
        <Divider />
        <ContactRow customer={customer} />
        {hasPlace(customer) && <PlaceRow place={customer} />}
        {!!priceList && <KeyValue label={t('catalogue.priceLists.one')} value={priceList} />}
        {!isApproved && (
          <KeyValue label={t('customers.limitAskedFor')} value={money(creditLimitCents)} />
        )}
      </Card>
      {status === 'rejected' && <DecisionNotice decision={customer} />}
      {isApproved && <CreditFigures customerId={id} />}
      {isInTheField && <StoreTiles customer={customer} />}
      {isInTheField && account?.lastEntryAt && (
        <StatementRow customer={customer} account={account} />
      )}
      {isApproved && account && <PackagingOwed account={account} />}
    </>
  );
}
