import type {Customer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, MoneyField, Notice, RowGroup} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ContactRow} from '../customers/ContactRow';
import {coordinatesOf} from '../customers/coordinatesOf';
import {DecisionPage} from '../shared/decisions/DecisionPage';

export function CustomerApproval({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, phone, lat, lng, routeId, creditLimitCents, status} = customer;
  const route = useName('routes', routeId);
  const place = coordinatesOf(lat, lng);
  // Always sent along, so that a limit which the rep raises meanwhile is never granted unseen.
  const [grantedCents, setGrantedCents] = useState<number | null>(creditLimitCents);
  const [firstPhone] = useState(phone);
  const isWaiting = status === 'pending';

  return (
    <DecisionPage
      kind="customers"
      row={customer}
      customerId={id}
      title={t('customers.newCustomer')}
      approval={{creditLimitCents: grantedCents ?? 0, phoneShown: phone}}
      obstacle={grantedCents === null ? t('approvals.limitNeeded') : null}>
      {phone !== firstPhone && (
        <Notice
          tone="warning"
          icon="phone-alert"
          title={t('approvals.phoneIsNow', {phone})}
          detail={t('approvals.phoneWas', {phone: firstPhone})}
        />
      )}
      <MoneyField
        label={t('money.creditLimit')}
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
        <ContactRow customer={customer} />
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
