import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import type {EmptiesParams} from '../../params/empties';
import {FormPage} from '../shared/FormPage';
import {CountFields} from './CountFields';
import {usePackagingAndCaps} from './useTypes';

export function EmptiesCountForm({initial}: EmptiesParams['EmptiesCountForm']): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const form = useCommandForm('emptiesCount', {lines: [], note: '', ...initial}, ({id}) =>
    go.instead('EmptiesCount', {id}),
  );
  return (
    <FormPage
      title={t('empties.count')}
      subtitle={useName('warehouses', initial.warehouseId)}
      form={form}
      saveLabel={t('empties.postCount')}>
      <Text tone="quiet">{t('empties.countHint')}</Text>
      <CountFields
        holderId={initial.warehouseId}
        types={usePackagingAndCaps()}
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
