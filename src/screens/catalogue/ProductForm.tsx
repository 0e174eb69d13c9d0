import {knownUnits, productDefaults} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MoneyField,
  NumberField,
  Row,
  SectionTitle,
  Select,
  TextField,
  useField,
} from '../../components';
import {useInUse} from '../../hooks/useInUse';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import {useUses} from '../../hooks/useUses';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {useProductWords} from '../shared/useProductWords';
import {BarcodeField} from './BarcodeField';
import {CaseFields} from './CaseFields';
import {PackagingChoice} from './PackagingChoice';
import {useResizeQuestion} from './useResizeQuestion';

const blank = {...productDefaults, name: '', unit: 'bottle'};

export function ProductForm(params: RecordFormParams<'product'>): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const form = useRecordForm('product', params, blank, useSavedAndBack());
  const {control, problem} = form;
  const {save, sheet} = useResizeQuestion(form);
  const supplier = useField(control, 'supplierId');
  const suppliers = useInUse('suppliers', supplier.value);
  const itemNumber = useField(control, 'itemNumber');
  const [usesPackaging, usesCaps] = [useUses('packagingTypes'), useUses('capTypes')];
  const packaging = useField(control, 'packagingTypeId');
  const caps = useField(control, 'capsPerUnit');
  const units = [...new Set([...knownUnits, form.formState.defaultValues?.unit ?? blank.unit])];

  return (
    <FormPage
      title={t(form.isNew ? 'catalogue.newProduct' : 'catalogue.editProduct')}
      form={{...form, save}}>
      <TextField label={t('shell.name')} {...useField(control, 'name')} />
      <BarcodeField
        label={t('catalogue.barcode')}
        problem={problem}
        {...useField(control, 'barcode')}
      />
      <Row even align="flex-start">
        <MoneyField label={t('catalogue.price')} {...useField(control, 'priceCents')} />
        <Select
          label={t('catalogue.unit')}
          options={units.map(value => ({value, label: words.unit(value)}))}
          {...useField(control, 'unit')}
        />
      </Row>

      <SectionTitle title={t('shell.optional')} />
      <TextField
        label={t('catalogue.itemNumber')}
        hint={t('catalogue.itemNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...itemNumber}
        error={
          problem?.code === 'numberTaken' ? t('problems.numberTaken', problem) : itemNumber.error
        }
      />
      <Row even align="flex-start">
        <MoneyField label={t('catalogue.cost')} {...useField(control, 'costCents')} />
        <TextField label={t('catalogue.category')} {...useField(control, 'category')} />
      </Row>
      {suppliers.length > 0 && (
        <NamedChoice
          label={t('catalogue.usualSupplier')}
          rows={[{id: '', name: t('catalogue.noSupplier')}, ...suppliers]}
          value={supplier.value ?? ''}
          onChange={id => supplier.onChange(id || null)}
        />
      )}
      {usesPackaging && <PackagingChoice label={t('catalogue.packagingType')} {...packaging} />}
      <Row even align="flex-start">
        {usesCaps && (
          <NumberField
            label={t('catalogue.capsPerUnit')}
            {...caps}
            onChange={qty => caps.onChange(qty ?? 0)}
            value={caps.value || null}
            placeholder="0"
          />
        )}
        <NumberField label={t('catalogue.lowStockQty')} {...useField(control, 'lowStockQty')} />
      </Row>
      <CaseFields form={form} />
      {sheet}
    </FormPage>
  );
}
