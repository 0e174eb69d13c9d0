import {caseSizeOf, offersOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Bound,
  MoneyField,
  Notice,
  NumberField,
  Row,
  SectionTitle,
  useField,
} from '../../components';
import type {RecordForm} from '../../hooks/useRecordForm';
import {useUses} from '../../hooks/useUses';
import {useRow} from '../../hooks/workspace';
import {CaseBarcodes} from './CaseBarcodes';
import {PackagingChoice} from './PackagingChoice';

/** A product's case. Its prices and packaging show once it has a size. */
export function CaseFields({form}: {form: RecordForm<'product'>}): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const caseSize = useField(control, 'caseSize');
  const caseBarcodes = useWatch({control, name: 'caseBarcodes'}) ?? [];
  const size = caseSizeOf({caseSize: caseSize.value ?? null, caseBarcodes});
  const price = useField(control, 'casePriceCents');
  const cost = useField(control, 'caseCostCents');
  const usesPackaging = useUses('packagingTypes');

  const stored = useRow('products', form.getValues('id'));
  const before = stored ? caseSizeOf(stored) : null;
  const hadCasePrices =
    !!stored &&
    (stored.caseCostCents !== null || offersOf(stored, before).some(({units}) => units > 1));

  return (
    <>
      <SectionTitle title={t('catalogue.byTheCase')} />
      <NumberField label={t('catalogue.caseSize')} {...caseSize} />
      {!!size && (
        <Row even align="flex-start">
          <MoneyField label={t('catalogue.casePrice')} {...price} />
          <MoneyField label={t('catalogue.caseCost')} {...cost} />
        </Row>
      )}
      {!!size && !!before && size !== before && hadCasePrices && (
        <Notice
          tone="warning"
          title={t('catalogue.resized.prices', {size})}
          detail={t('catalogue.resized.pricesText', {before})}
        />
      )}
      {!!size && usesPackaging && (
        <Bound control={control} name="casePackagingTypeId">
          {field => <PackagingChoice label={t('catalogue.casePackaging')} {...field} />}
        </Bound>
      )}
      <CaseBarcodes form={form} />
    </>
  );
}
