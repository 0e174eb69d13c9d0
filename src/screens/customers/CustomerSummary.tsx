import {stopsAt, type Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Divider, ListRow, Row, Text, Tile} from '../../components';
import {useByName, useMay, useRow} from '../../features/hooks';
import {nameOf} from '../shared/nameOf';
import {useCall} from '../shared/useCall';
import {CreditFigures} from './CreditFigures';
import {PackagingOwed} from './PackagingOwed';
import {RejectionNotice} from './RejectionNotice';
import {statusTones} from './statusTones';
import {StoreTiles} from './StoreTiles';

/** Who the customer is, what they owe, and what can be done for them. */
export function CustomerSummary({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  const isInTheField = useMay('visit');
  const {id, name, contact, phone, status} = customer;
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
        <Row justify="space-between" gap={2} wrap>
          <Text variant="detail">{contact || t('shell.phone')}</Text>
          <Text variant="detailStrong">{phone}</Text>
        </Row>
      </Card>
      {status === 'rejected' && <RejectionNotice customer={customer} />}
      <CreditFigures customerId={id} />
      {isInTheField && (
        <StoreTiles customer={customer}>
          <Tile icon="phone" tone="good" label={t('shell.call')} onPress={() => call(phone)} />
        </StoreTiles>
      )}
      {account && <PackagingOwed account={account} />}
    </>
  );
}
