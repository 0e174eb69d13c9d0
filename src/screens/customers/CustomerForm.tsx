import {mayChangeTerms, type CustomerPayload} from '@draybook/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName, useRole, useRow} from '../../hooks/workspace';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {LocationField} from './LocationField';

const blank = {contact: '', lat: null, lng: null, routeId: null, creditLimitCents: 0};

export function CustomerForm({initial}: {initial?: Partial<CustomerPayload>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const role = useRole();
  const savedAndBack = useSavedAndBack();
  const routes = useByName('routes');
  const stored = useRow('customers', initial?.id);
  const start = {...blank, routeIdShown: stored?.routeId, ...initial};
  const form = useCommandForm('customer', start, ({id}) =>
    stored ? savedAndBack() : go.instead('Customer', {id}),
  );
  const {control, resetField} = form;
  const route = useField(control, 'routeId');
  const isLocked = !!stored && !mayChangeTerms(stored, role);
  const isRejected = stored?.status === 'rejected';

  // Locked fields follow the manager's changes. A stale value would get the whole edit refused.
  useEffect(() => {
    if (!isLocked) return;
    resetField('phone', {defaultValue: stored.phone});
    resetField('creditLimitCents', {defaultValue: stored.creditLimitCents});
  }, [isLocked, stored, resetField]);

  return (
    <FormPage
      title={t(stored ? 'customers.editCustomer' : 'customers.newCustomer')}
      form={form}
      saveLabel={!stored || isRejected ? t('approvals.send') : undefined}>
      {isRejected && <DecisionNotice decision={stored} />}
      <TextField
        label={t('customers.storeName')}
        icon="store"
        autoCapitalize="words"
        {...useField(control, 'name')}
      />
      <TextField
        label={t('customers.contact')}
        placeholder={t('shell.optional')}
        icon="account"
        autoCapitalize="words"
        {...useField(control, 'contact')}
      />
      <TextField
        label={t('shell.phone')}
        hint={t(isLocked ? 'customers.phoneLocked' : 'customers.phoneHint')}
        icon="phone"
        inputMode="tel"
        disabled={isLocked}
        {...useField(control, 'phone')}
      />
      <LocationField control={control} />
      <NamedChoice
        label={t('customers.route')}
        icon="routes"
        rows={[{id: '', name: t('customers.noRoute')}, ...routes]}
        value={route.value ?? ''}
        onChange={id => route.onChange(id || null)}
      />
      <MoneyField
        label={t('money.creditLimit')}
        hint={t(isLocked ? 'customers.limitLocked' : 'customers.limitHint')}
        disabled={isLocked}
        {...useField(control, 'creditLimitCents')}
      />
    </FormPage>
  );
}
