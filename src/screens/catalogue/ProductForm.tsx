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
import {useChooseOnceMade} from '../../hooks/useChooseOnceMade';
import {useGo} from '../../hooks/useGo';
import {useInUse} from '../../hooks/useInUse';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useSavedAndBack} from '../../hooks/useSavedAndBack';
import type {RecordFormParams} from '../../params/recordForm';
import {FormPage} from '../shared/FormPage';
import {NamedChoice} from '../shared/NamedChoice';
import {useProductWords} from '../shared/useProductWords';
import {BarcodeField} from './BarcodeField';
import {CaseBarcodes} from './CaseBarcodes';

const blank = {...productDefaults, name: '', unit: 'bottle'};

export function ProductForm(params: RecordFormParams<'product'>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const words = useProductWords();
  const form = useRecordForm('product', params, blank, useSavedAndBack());
  const {control, problem} = form;
  const packaging = useField(control, 'packagingTypeId');
  const packagingTypes = useInUse('packagingTypes', packaging.value);
  const itemNumber = useField(control, 'itemNumber');
  const idOfNewPackaging = useChooseOnceMade(packagingTypes, packaging.onChange);
  const caps = useField(control, 'capsPerUnit');
  const units = [...new Set([...knownUnits, form.formState.defaultValues?.unit ?? blank.unit])];

  return (
    <FormPage title={t(form.isNew ? 'catalogue.newProduct' : 'catalogue.editProduct')} form={form}>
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
      <NamedChoice
        label={t('catalogue.packagingType')}
        rows={[{id: '', name: t('catalogue.noDeposit')}, ...packagingTypes]}
        value={packaging.value ?? ''}
        onChange={id => packaging.onChange(id || null)}
        create={{
          label: t('catalogue.newPackagingType'),
          onPress: () => go.to('PackagingTypeForm', {initial: {id: idOfNewPackaging()}}),
        }}
      />
      <Row even align="flex-start">
        <NumberField
          label={t('catalogue.capsPerUnit')}
          {...caps}
          onChange={qty => caps.onChange(qty ?? 0)}
          value={caps.value || null}
          placeholder="0"
        />
        <NumberField label={t('catalogue.lowStockQty')} {...useField(control, 'lowStockQty')} />
      </Row>
      <NumberField label={t('catalogue.caseSize')} {...useField(control, 'caseSize')} />
      <CaseBarcodes form={form} />
    </FormPage>
  );
}
