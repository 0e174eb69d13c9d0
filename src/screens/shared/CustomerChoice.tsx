import {useMemo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useByName} from '../../features/hooks';
import {useGo} from '../../navigation/useGo';
import {NamedChoice} from './NamedChoice';

/** Picks one of the approved customers. One that a form opened with shows whatever its status. */
export function CustomerChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const customers = useByName('customers');
  const offered = useMemo(
    () => customers.filter(({id, status}) => status === 'approved' || id === field.value),
    [customers, field.value],
  );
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
