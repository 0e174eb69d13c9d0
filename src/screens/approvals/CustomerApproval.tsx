import type {Customer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, MoneyField, Notice, RowGroup} from '../../components';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ContactRow} from '../customers/ContactRow';
import {PlaceRow} from '../customers/PlaceRow';
import {DecisionPage} from '../shared/decisions/DecisionPage';
import {LookAlikeNotice} from '../shared/LookAlikeNotice';

export function CustomerApproval({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, name, phone, routeId, creditLimitCents, status} = customer;
  const route = useName('routes', routeId);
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
      {isWaiting && <LookAlikeNotice table="customers" id={id} name={name} phone={phone} />}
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
        <PlaceRow place={customer} />
        {!!route && (
          <ListRow icon="routes" tone="quiet" title={route} detail={t('customers.route')} />
        )}
      </RowGroup>
    </DecisionPage>
  );
}
