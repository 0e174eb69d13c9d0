import type {CapType} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {FormPage} from '../shared/FormPage';

export function CapTypeForm({initial}: {initial?: Partial<CapType>}): ReactElement {
  const {t} = useTranslation();
  const form = useCommandForm('capType', initial, useSavedAndBack());
  return (
    <FormPage title={t(initial ? 'catalogue.capType' : 'catalogue.newCapType')} form={form}>
      <TextField
        label={t('shell.name')}
        placeholder={t('catalogue.capExample')}
        {...useField(form.control, 'name')}
      />
    </FormPage>
  );
}
