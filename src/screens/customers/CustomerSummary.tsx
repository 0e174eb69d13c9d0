import {stopsAt, type Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Divider, KeyValue, ListRow, Tile} from '../../components';
import {useCall} from '../../hooks/useCall';
import {useByName, useMay, useRow} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {nameOf} from '../shared/nameOf';
import {ContactRow} from './ContactRow';
import {CreditFigures} from './CreditFigures';
import {PackagingOwed} from './PackagingOwed';
import {statusTones} from './statusTones';
import {StoreTiles} from './StoreTiles';

/** Who the customer is, what they owe, and what can be done for them. */
export function CustomerSummary({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  const {money} = useFormat();
  const isInTheField = useMay('visit');
  const {id, name, phone, status, creditLimitCents} = customer;
  const isApproved = status === 'approved';
  const account = useRow('customerAccounts', id);
  const routes = useByName('routes').filter(route => stopsAt(route, id));

  return (
    <>
      <Card>
        <ListRow
          icon="store"
          title={name}
          detail={routes.map(nameOf).join(', ')}
          trailing={<Badge tone={statusTones[status]} label={t(`customers.statuses.${status}`)} />}
        />
        <Divider />
        <ContactRow customer={customer} />
        {!isApproved && (
          <KeyValue label={t('customers.limitAskedFor')} value={money(creditLimitCents)} />
        )}
      </Card>
      {status === 'rejected' && <DecisionNotice decision={customer} />}
      {isApproved && <CreditFigures customerId={id} />}
      {isInTheField && (
        <StoreTiles customer={customer}>
          {isApproved && (
            <Tile icon="phone" tone="good" label={t('shell.call')} onPress={() => call(phone)} />
          )}
        </StoreTiles>
      )}
      {isApproved && account && <PackagingOwed account={account} />}
    </>
  );
}
