import {useMemo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components';
import {useApprovedCustomers} from '../../hooks/useApprovedCustomers';
import {useGo} from '../../hooks/useGo';
import {customerText} from './useCustomerText';

/** Picks one of the approved customers. One that a form opened with shows whatever its status. */
export function CustomerChoice(
  field: Omit<ComponentProps<typeof ChoiceField>, 'options' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const offered = useApprovedCustomers(field.value);
  const options = useMemo(
    () => offered.map(store => ({id: store.id, title: store.name, keywords: customerText(store)})),
    [offered],
  );
  const signUp = {
    label: t('customers.newCustomer'),
    onPress: (): void => go.to('CustomerForm', {}),
  };
  return (
    <ChoiceField
      label={t('customers.customer')}
      icon="store"
      options={options}
      emptyText={t('customers.noneApproved')}
      create={offered.length === 0 ? signUp : undefined}
      {...field}
    />
  );
}
