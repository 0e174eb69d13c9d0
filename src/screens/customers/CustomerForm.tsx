import {customerDefaults, mayChangeTerms, mayTakeStopsOff} from '@draybook/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, RowGroup, TextField, Toggle, useField} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useInUse} from '../../hooks/useInUse';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useRole, useRow, useWorkspace} from '../../hooks/workspace';
import type {RecordFormParams} from '../../params/recordForm';
import {DecisionNotice} from '../shared/decisions/DecisionNotice';
import {FormPage} from '../shared/FormPage';
import {LookAlikeNotice} from '../shared/LookAlikeNotice';
import {NamedChoice} from '../shared/NamedChoice';
import {PriceListChoice} from '../shared/PriceListChoice';
import {LocationField} from './LocationField';

export function CustomerForm(params: RecordFormParams<'customer'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const role = useRole();
  const savedAndBack = useSavedAndBack();
  const stored = useRow('customers', (params.refused ?? params.initial)?.id);
  const form = useRecordForm('customer', params, customerDefaults, ({id}) =>
    stored ? savedAndBack() : go.instead('Customer', {id}),
  );
  const {control, resetField, problem} = form;
  const route = useField(control, 'routeId');
  const routes = useInUse('routes', route.value);
  const name = useField(control, 'name');
  const phone = useField(control, 'phone');
  const number = useField(control, 'customerNumber');
  const approve = useField(control, 'approve');
  const isLocked = !!stored && !mayChangeTerms(stored, role);
  const {userId} = useWorkspace();
  const storedRoute = useRow('routes', stored?.routeId);
  const isRouteLocked = !!storedRoute && !mayTakeStopsOff(storedRoute, {userId, role});
  const isRejected = stored?.status === 'rejected';

  // A change of a locked field would get the whole edit refused.
  const [shown] = useState(stored);
  useEffect(() => {
    if (!isLocked || !shown) return;
    resetField('phone', {defaultValue: shown.phone});
    resetField('creditLimitCents', {defaultValue: shown.creditLimitCents});
  }, [isLocked, shown, resetField]);
  useEffect(() => {
    if (isRouteLocked && shown) resetField('routeId', {defaultValue: shown.routeId});
  }, [isRouteLocked, shown, resetField]);

  return (
    <FormPage
      title={t(stored ? 'customers.editCustomer' : 'customers.newCustomer')}
      form={form}
      saveLabel={
        !stored || isRejected
          ? t(approve.value ? 'customers.saveAndApprove' : 'approvals.send')
          : undefined
      }>
      {isRejected && <DecisionNotice decision={stored} />}
      <TextField label={t('customers.storeName')} icon="store" autoCapitalize="words" {...name} />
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
        {...phone}
        {...(isLocked && {value: stored.phone})}
      />
      {!stored && (
        <LookAlikeNotice
          table="customers"
          id={form.getValues('id')}
          name={name.value}
          phone={phone.value}
        />
      )}
      <TextField
        label={t('customers.address')}
        placeholder={t('shell.optional')}
        icon="map-marker"
        autoCapitalize="words"
        {...useField(control, 'address')}
      />
      <LocationField control={control} />
      <TextField
        label={t('customers.driverNote')}
        placeholder={t('customers.driverNoteExample')}
        {...useField(control, 'driverNote')}
      />
      {isRouteLocked && (
        <TextField
          disabled
          label={t('customers.route')}
          hint={t('customers.routeLocked')}
          icon="routes"
          {...route}
          value={storedRoute.name}
        />
      )}
      {!isRouteLocked && routes.length > 0 && (
        <NamedChoice
          label={t('customers.route')}
          icon="routes"
          rows={[{id: '', name: t('customers.noRoute')}, ...routes]}
          value={route.value ?? ''}
          onChange={id => route.onChange(id || null)}
        />
      )}
      <PriceListChoice
        label={t('catalogue.priceLists.one')}
        {...useField(control, 'priceListId')}
      />
      <MoneyField
        label={t('money.creditLimit')}
        hint={t(isLocked ? 'customers.limitLocked' : 'customers.limitHint')}
        disabled={isLocked}
        {...useField(control, 'creditLimitCents')}
        {...(isLocked && {value: stored.creditLimitCents})}
      />
      <TextField
        label={t('customers.customerNumber')}
        placeholder={t('shell.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...number}
        error={problem?.code === 'numberTaken' ? t('problems.numberTaken', problem) : number.error}
      />
      {!stored && role === 'manager' && (
        <RowGroup>
          <Toggle
            icon="check-decagram"
            label={t('customers.approveNow')}
            hint={t('customers.approveNowHint')}
            {...approve}
          />
        </RowGroup>
      )}
    </FormPage>
  );
}
