import type {Customer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, MoneyField, RowGroup} from '../../components';
import {useName} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {coordinatesOf} from '../customers/coordinatesOf';
import {useCall} from '../shared/useCall';
import {DecisionPage} from './DecisionPage';

export function CustomerApproval({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const call = useCall();
  const {id, contact, phone, lat, lng, routeId, creditLimitCents, status} = customer;
  const route = useName('routes', routeId);
  const place = coordinatesOf(lat, lng);
  // Always sent along, so that a limit which the rep raises meanwhile is never granted unseen.
  const [grantedCents, setGrantedCents] = useState<number | null>(creditLimitCents);
  const isWaiting = status === 'pending';

  return (
    <DecisionPage
      kind="customers"
      row={customer}
      customerId={id}
      title={t('approvals.newCustomer')}
      approval={{creditLimitCents: grantedCents ?? 0}}
      obstacle={grantedCents === null ? t('approvals.limitNeeded') : null}>
      <MoneyField
        label={t('customers.creditLimit')}
        hint={
          isWaiting
            ? t('approvals.askedLimit', {amount: format.money(creditLimitCents)})
            : undefined
        }
        value={isWaiting ? grantedCents : creditLimitCents}
        onChange={setGrantedCents}
        disabled={!isWaiting}
      />
      <RowGroup>
        <ListRow
          icon="account"
          title={contact || t('approvals.noContact')}
          detail={phone}
          trailing={
            <IconButton
              variant="soft"
              icon="phone"
              label={t('shell.call')}
              onPress={() => call(phone)}
            />
          }
        />
        <ListRow
          icon={place ? 'map-marker' : 'map-marker-off'}
          tone={place ? 'accent' : 'warning'}
          title={place ?? t('customers.locationUnknown')}
          detail={place && t('customers.location')}
        />
        <ListRow
          icon="routes"
          title={route || t('customers.noRoute')}
          detail={route && t('customers.route')}
        />
      </RowGroup>
    </DecisionPage>
  );
}
