import {stopsAt, type Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Button, Card, Divider, KeyValue, ListRow, Row, Text, Tile} from '../../components';
import {useByName, useMay, useRow} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {space} from '../../theme';
import {DecisionNotice} from '../approvals/DecisionNotice';
import {nameOf} from '../shared/nameOf';
import {useCall} from '../shared/useCall';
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
  const {id, name, contact, phone, status, creditLimitCents} = customer;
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
        <Row justify="space-between" gap={0} wrap style={styles.contact}>
          <Text tone="quiet">{contact || t('shell.phone')}</Text>
          <Button
            variant="plain"
            label={phone}
            accessibleName={t('customers.callStore', {name: phone})}
            onPress={() => call(phone)}
          />
        </Row>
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

const styles = StyleSheet.create({
  // Takes back the button's padding, so that the number lines up with the card's other text.
  contact: {marginVertical: -space.sm, marginRight: -space.sm},
});
