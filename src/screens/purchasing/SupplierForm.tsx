import type {SupplierPayload} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {FormPage} from '../shared/FormPage';

export function SupplierForm({initial}: {initial?: Partial<SupplierPayload>}): ReactElement {
  const {t} = useTranslation();
  const form = useCommandForm('supplier', initial, useSavedAndBack());
  return (
    <FormPage
      title={t(initial?.name ? 'purchasing.editSupplier' : 'purchasing.newSupplier')}
      form={form}>
      <TextField
        label={t('shell.name')}
        autoCapitalize="words"
        {...useField(form.control, 'name')}
      />
      <TextField
        label={t('shell.phone')}
        placeholder={t('shell.optional')}
        icon="phone"
        inputMode="tel"
        {...useField(form.control, 'phone')}
      />
    </FormPage>
  );
}
