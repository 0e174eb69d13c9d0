import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, TextField, useField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../params/recordForm';
import {ArchivedField} from '../shared/archiving';
import {FormPage} from '../shared/FormPage';

export function PackagingTypeForm(params: RecordFormParams<'packagingType'>): ReactElement {
  const {t} = useTranslation();
  const form = useRecordForm('packagingType', params, {}, useSavedAndBack());
  const archived = useField(form.control, 'archived');
  return (
    <FormPage
      title={t(form.isNew ? 'catalogue.newPackagingType' : 'catalogue.packagingType')}
      form={form}>
      <TextField
        label={t('shell.name')}
        placeholder={t('catalogue.packagingExample')}
        {...useField(form.control, 'name')}
      />
      <MoneyField
        label={t('catalogue.deposit')}
        hint={t('catalogue.depositHint')}
        {...useField(form.control, 'depositCents')}
      />
      {!form.isNew && <ArchivedField {...archived} />}
    </FormPage>
  );
}
