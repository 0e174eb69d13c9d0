import {USUAL_COVER_DAYS} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NumberField, TextField, useField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';
import {LookAlikeNotice} from '../shared/LookAlikeNotice';

export function SupplierForm(params: RecordFormParams<'supplier'>): ReactElement {
  const {t} = useTranslation();
  const form = useRecordForm('supplier', params, {}, useSavedAndBack());
  const name = useField(form.control, 'name');
  const phone = useField(form.control, 'phone');
  return (
    <FormPage
      title={t(form.isNew ? 'purchasing.newSupplier' : 'purchasing.editSupplier')}
      form={form}>
      <TextField label={t('shell.name')} autoCapitalize="words" {...name} />
      <TextField
        label={t('shell.phone')}
        placeholder={t('shell.optional')}
        icon="phone"
        inputMode="tel"
        {...phone}
      />
      <NumberField
        label={t('buying.coverDays')}
        hint={t('buying.coverDaysHint')}
        placeholder={String(USUAL_COVER_DAYS)}
        {...useField(form.control, 'coverDays')}
      />
      {form.isNew && (
        <LookAlikeNotice
          table="suppliers"
          id={form.getValues('id')}
          name={name.value}
          phone={phone.value}
        />
      )}
    </FormPage>
  );
}
