import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApprovedCustomers} from '../../hooks/useApprovedCustomers';
import {useGo} from '../../hooks/useGo';
import {NamedChoice} from './NamedChoice';

/** Picks one of the approved customers. One that a form opened with shows whatever its status. */
export function CustomerChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const offered = useApprovedCustomers(field.value);
  const signUp = {
    label: t('customers.newCustomer'),
    onPress: (): void => go.to('CustomerForm', {}),
  };
  return (
    <NamedChoice
      label={t('customers.customer')}
      icon="store"
      rows={offered}
      emptyText={t('customers.noneApproved')}
      create={offered.length === 0 ? signUp : undefined}
      {...field}
    />
  );
}
