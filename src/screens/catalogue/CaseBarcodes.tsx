import {limits} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Bound, Button, Card, Column, IconButton, NumberField, Row} from '../../components';
import type {RecordForm} from '../../hooks/useRecordForm';
import {BarcodeField} from './BarcodeField';

export function CaseBarcodes({form}: {form: RecordForm<'product'>}): ReactElement {
  const {t} = useTranslation();
  const {control, problem} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'caseBarcodes'});
  return (
    <>
      {fields.map(({id}, index) => (
        <Card key={id}>
          <Bound control={control} name={`caseBarcodes.${index}.barcode`}>
            {field => (
              <BarcodeField label={t('catalogue.caseBarcode')} problem={problem} {...field} />
            )}
          </Bound>
          <Row align="flex-end">
            <Column grow>
              <Bound control={control} name={`caseBarcodes.${index}.units`}>
                {field => <NumberField label={t('catalogue.unitsInCase')} {...field} />}
              </Bound>
            </Column>
            <IconButton
              icon="trash-can-outline"
              tone="bad"
              label={t('shell.remove')}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      {fields.length < limits.caseBarcodes && (
        <Button
          variant="soft"
          icon="plus"
          label={t('catalogue.addCaseBarcode')}
          onPress={() => append({barcode: '', units: form.getValues('caseSize') ?? 12})}
        />
      )}
    </>
  );
}
