import type {Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useOpenVisit} from '../../hooks/useOpenVisit';
import {useName, useRole} from '../../hooks/workspace';
import {useArchiveAction} from '../shared/archiving';
import {VisitButton} from './VisitButton';

/** The customer's next step: a visit, or whatever stands before their approval. */
export function CustomerFooter({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const isManager = useRole() === 'manager';
  const restore = useArchiveAction('customer', customer);
  const visitedId = useOpenVisit()?.customerId;
  const elsewhere = useName('customers', visitedId === customer.id ? null : visitedId);

  if (customer.archived) {
    return (
      <Footer reason={t('customers.archivedText')}>
        <Button
          icon={restore.icon}
          label={restore.label}
          disabled={!isManager}
          onPress={restore.onPress}
        />
      </Footer>
    );
  }
  if (customer.status === 'approved') {
    return (
      <Footer reason={elsewhere && t('customers.checkOutFirst', {name: elsewhere})}>
        <VisitButton customerId={customer.id} />
      </Footer>
    );
  }
  return (
    <Footer reason={t('customers.needsApproval')}>
      {customer.status === 'rejected' ? (
        <Button
          icon="pencil"
          label={t('customers.correct')}
          onPress={() => go.to('CustomerForm', {initial: {id: customer.id}})}
        />
      ) : (
        <Button
          icon="check-decagram"
          label={t(isManager ? 'approvals.decide' : 'customers.waitingForApproval')}
          disabled={!isManager}
          onPress={() => go.to('Approval', {kind: 'customers', id: customer.id})}
        />
      )}
    </Footer>
  );
}
