import type {Customer} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useName} from '../../features/hooks';

export function RejectionNotice({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const name = useName('members', customer.approverId);
  return (
    <Notice tone="bad" title={t('customers.rejectedBy', {name})} detail={customer.rejectReason} />
  );
}
