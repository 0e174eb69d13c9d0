import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, useField} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';

export function CapTypeForm(params: RecordFormParams<'capType'>): ReactElement {
  const {t} = useTranslation();
  const form = useRecordForm('capType', params, {}, useSavedAndBack());
  return (
    <FormPage title={t(form.isNew ? 'catalogue.newCapType' : 'catalogue.capType')} form={form}>
      <TextField
        label={t('shell.name')}
        placeholder={t('catalogue.capExample')}
        {...useField(form.control, 'name')}
      />
    </FormPage>
  );
}
