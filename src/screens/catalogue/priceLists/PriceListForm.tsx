import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, TextField, Toggle, useField} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {useSavedAndBack} from '../../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../../params/recordForm';
import {FormPage} from '../../shared/FormPage';

export function PriceListForm(params: RecordFormParams<'priceList'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const savedAndBack = useSavedAndBack();
  const form = useRecordForm('priceList', params, {}, ({id}) =>
    params.initial ? savedAndBack() : go.instead('PriceList', {id}),
  );
  const archived = useField(form.control, 'archived');
  return (
    <FormPage title={t(`catalogue.priceLists.${form.isNew ? 'new' : 'edit'}`)} form={form}>
      <TextField
        label={t('shell.name')}
        placeholder={t('catalogue.priceLists.example')}
        {...useField(form.control, 'name')}
      />
      {!form.isNew && (
        <RowGroup>
          <Toggle
            icon="archive"
            label={t('catalogue.archive')}
            hint={t('catalogue.priceLists.archiveText')}
            {...archived}
          />
        </RowGroup>
      )}
    </FormPage>
  );
}
