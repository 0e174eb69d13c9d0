import {useMemo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useByName} from '../../features/hooks';
import {NamedChoice} from './NamedChoice';

/** Picks one of the approved customers. */
export function CustomerChoice(
  field: Omit<ComponentProps<typeof NamedChoice>, 'rows' | 'label'>,
): ReactElement {
  const {t} = useTranslation();
  const customers = useByName('customers');
  const approved = useMemo(() => customers.filter(each => each.status === 'approved'), [customers]);
  return (
    <NamedChoice
      label={t('customers.customer')}
      icon="store"
      rows={approved}
      emptyText={t('customers.noneApproved')}
      {...field}
    />
  );
}
