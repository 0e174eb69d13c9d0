import type {PackagingType} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoneyField, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {FormPage} from '../shared/FormPage';

export function PackagingTypeForm({initial}: {initial?: Partial<PackagingType>}): ReactElement {
  const {t} = useTranslation();
  const form = useCommandForm('packagingType', initial, useSavedAndBack());
  return (
    <FormPage
      title={t(initial?.name ? 'catalogue.packagingType' : 'catalogue.newPackagingType')}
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
    </FormPage>
  );
}
