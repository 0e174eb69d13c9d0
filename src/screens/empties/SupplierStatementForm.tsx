import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useByName, useName} from '../../hooks/workspace';
import type {EmptiesParams} from '../../params/empties';
import {FormPage} from '../shared/FormPage';
import {CountFields} from './CountFields';

export function SupplierStatementForm({
  initial,
}: EmptiesParams['SupplierStatementForm']): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const form = useCommandForm('supplierStatement', {lines: [], note: '', ...initial}, ({id}) =>
    go.instead('EmptiesCount', {id}),
  );
  return (
    <FormPage
      title={t('empties.statement')}
      subtitle={useName('suppliers', initial.supplierId)}
      form={form}
      saveLabel={t('empties.postStatement')}>
      <Text tone="quiet">{t('empties.statementHint')}</Text>
      <CountFields
        holderId={initial.supplierId}
        types={useByName('packagingTypes')}
        {...useField(form.control, 'lines')}
      />
      <TextField
        label={t('empties.note')}
        placeholder={t('shell.optional')}
        {...useField(form.control, 'note')}
      />
    </FormPage>
  );
}
