import type {Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Footer,
  KeyValue,
  ListRow,
  Page,
  RowGroup,
  SectionTitle,
} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useSend} from '../../hooks/useSend';
import {useMay, useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {ProductListPrices} from './priceLists/ProductListPrices';
import {ProductSummary} from './ProductSummary';

function ProductPage({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const send = useSend();
  const format = useFormat();
  const mayEdit = useMay('product');
  const packaging = useName('packagingTypes', product.packagingTypeId);
  const casePackaging = useName('packagingTypes', product.casePackagingTypeId);
  const {archived, itemNumber, category, costCents, caseCostCents, capsPerUnit} = product;

  return (
    <Page
      header={
        <ScreenHeader
          title={t('catalogue.product')}
          menu={[
            mayEdit && {
              icon: 'tag-multiple',
              label: t('catalogue.priceLists.new'),
              detail: t('catalogue.priceLists.newText'),
              onPress: () => go.to('PriceListForm', {}),
            },
            mayEdit && {
              icon: archived ? 'archive-arrow-up' : 'archive',
              label: t(archived ? 'catalogue.restore' : 'catalogue.archive'),
              detail: t(archived ? 'catalogue.restoreText' : 'catalogue.archiveText'),
              onPress: () => send('product', {id: product.id, archived: !archived}),
            },
          ]}
        />
      }
      footer={
        mayEdit && (
          <Footer>
            <Button
              icon="pencil"
              label={t('shell.edit')}
              onPress={() => go.to('ProductForm', {initial: {id: product.id}})}
            />
          </Footer>
        )
      }>
      <ProductSummary product={product} />
      <RowGroup>
        <ListRow
          icon="history"
          title={t('stock.movements')}
          onPress={() => go.to('Movements', {productId: product.id})}
        />
      </RowGroup>
      <ProductListPrices product={product} />
      <SectionTitle title={t('shell.details')} />
      <Card>
        {!!product.barcode && <KeyValue label={t('catalogue.barcode')} value={product.barcode} />}
        {!!itemNumber && <KeyValue label={t('catalogue.itemNumber')} value={itemNumber} />}
        {product.caseBarcodes.map(({barcode, units}) => (
          <KeyValue key={barcode} label={t('catalogue.codeFor', {count: units})} value={barcode} />
        ))}
        {!!category && <KeyValue label={t('catalogue.category')} value={category} />}
        {costCents !== null && (
          <KeyValue label={t('catalogue.cost')} value={format.money(costCents)} />
        )}
        {caseCostCents !== null && (
          <KeyValue label={t('catalogue.caseCost')} value={format.money(caseCostCents)} />
        )}
        {!!packaging && <KeyValue label={t('catalogue.packagingType')} value={packaging} />}
        {!!casePackaging && <KeyValue label={t('catalogue.casePackaging')} value={casePackaging} />}
        {capsPerUnit > 0 && (
          <KeyValue label={t('catalogue.capsPerUnit')} value={format.number(capsPerUnit)} />
        )}
      </Card>
    </Page>
  );
}

export function ProductScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="products" id={id}>
      {product => <ProductPage product={product} />}
    </WithRecord>
  );
}
