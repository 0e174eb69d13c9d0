import {mayChangeTerms} from '@draybook/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, TextField, useField} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useByName, useRole, useRow} from '../../hooks/workspace';
import type {RecordFormParams} from '../../params/recordForm';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {LocationField} from './LocationField';

const blank = {contact: '', lat: null, lng: null, routeId: null, creditLimitCents: 0};

export function CustomerForm(params: RecordFormParams<'customer'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const role = useRole();
  const savedAndBack = useSavedAndBack();
  const routes = useByName('routes');
  const stored = useRow('customers', (params.refused ?? params.initial)?.id);
  const form = useRecordForm('customer', params, blank, ({id}) =>
    stored ? savedAndBack() : go.instead('Customer', {id}),
  );
  const {control, resetField} = form;
  const route = useField(control, 'routeId');
  const isLocked = !!stored && !mayChangeTerms(stored, role);
  const isRejected = stored?.status === 'rejected';

  // A change of a locked field would get the whole edit refused.
  const [shown] = useState(stored);
  useEffect(() => {
    if (!isLocked || !shown) return;
    resetField('phone', {defaultValue: shown.phone});
    resetField('creditLimitCents', {defaultValue: shown.creditLimitCents});
  }, [isLocked, shown, resetField]);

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
        {...(isLocked && {value: stored.phone})}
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
        {...(isLocked && {value: stored.creditLimitCents})}
      />
    </FormPage>
  );
}
